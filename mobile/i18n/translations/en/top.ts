export const top = {};
