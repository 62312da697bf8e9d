export { createApi } from './createApi';
export { languageOf } from './language';
export { bearerOf } from './operator';
export { prepareJson, sendPrepared, type PreparedJson } from './prepared';
export { Refusal, tooOften, unauthorized } from './refusal';
export type * from './types';
