import type { station as english } from '../en/station';

export const station: typeof english = {};
