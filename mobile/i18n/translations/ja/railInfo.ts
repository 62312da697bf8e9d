import type { railInfo as english } from '../en/railInfo';

export const railInfo: typeof english = {};
