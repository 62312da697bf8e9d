export { createApi } from './createApi';
export { languageOf } from './language';
export { bearerOf } from './operator';
export { prepareJson, sendPrepared, type PreparedJson } from './prepared';
export { createRateLimiter } from './rateLimit';
export { Refusal, unauthorized } from './refusal';
export type * from './types';
