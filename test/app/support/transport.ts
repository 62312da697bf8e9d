import { AxiosError, AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export function networkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Answers as one of axios's own adapters would. */
export function respond(config: InternalAxiosRequestConfig, status: number, body?: unknown, headers = {}) {
  const data = JSON.stringify(body) ?? '';
  const response: AxiosResponse = {
    status,
    statusText: '',
    data,
    headers: new AxiosHeaders(headers),
    config,
  };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`The server answered ${status}`, undefined, config, undefined, response);
}
