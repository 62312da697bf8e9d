import { SECOND_MS } from '@noriba/contract';
import { create, type AxiosInstance } from 'axios';

/** A call that takes longer counts as offline. */
export const TIMEOUT_MS = 10 * SECOND_MS;

export function createHttp(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
}
