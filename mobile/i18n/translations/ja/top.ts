import type { top as english } from '../en/top';

export const top: typeof english = {};
