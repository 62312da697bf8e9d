export { createNotices } from './createNotices';
export type * from './types';
