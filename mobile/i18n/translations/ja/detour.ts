import type { detour as english } from '../en/detour';

export const detour: typeof english = {};
