import type { RefusalBody } from '@noriba/contract';
import { isAxiosError } from 'axios';

export interface Refused extends RefusalBody {
  kind: 'refused';
  status: number;
}

export type ApiFailure = { kind: 'offline' } | Refused | { kind: 'failed' };

export function failureOf(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) return { kind: 'failed' };
  if (!error.response) return { kind: 'offline' };
  const { status, data } = error.response;
  // A 4xx without the server's own body comes from a proxy or a Wi-Fi portal, and refuses nothing.
  if (status >= 500 || typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return { kind: 'failed' };
  }
  return { kind: 'refused', status, code: data.code, message: data.message };
}
