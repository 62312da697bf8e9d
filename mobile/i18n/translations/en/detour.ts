export const detour = {};
