import type {
  IncidentInput,
  Language,
  OperatorIncident,
  RefusalBody,
  RunPatch,
  RunReport,
} from '@noriba/contract';
import type { Server } from '@noriba/server';
import { dateOfDay, type Day } from '@noriba/server/network';

type Method = 'GET' | 'PUT' | 'POST' | 'PATCH';

/** The server's refusal, with its own message. */
export class OperatorRefusal extends Error {}

/** The real operator API, as the operator's systems would call it. */
export interface OperatorClient {
  incidents(language?: Language): Promise<OperatorIncident[]>;
  putIncident(id: string, incident: IncidentInput): Promise<void>;
  resolveIncident(id: string, options?: { mistaken?: boolean }): Promise<void>;
  runs(from: Day, to: Day, options?: { watched?: boolean }): Promise<RunReport[]>;
  patchRuns(patches: RunPatch[]): Promise<void>;
}

/** Calls are injected, so that they work before the server listens, and wait until it exists. */
export function createOperatorClient(server: Promise<Server>, token: string): OperatorClient {
  async function call<T>(method: Method, url: string, body?: object, language: Language = 'en'): Promise<T> {
    const headers = { authorization: `Bearer ${token}`, 'accept-language': language };
    const response = await (await server).api.inject({ method, url, headers, body });
    if (response.statusCode >= 400) throw new OperatorRefusal(response.json<RefusalBody>().message);
    return (response.body ? response.json() : undefined) as T;
  }

  const incidentUrl = (id: string): string => `/operator/incidents/${encodeURIComponent(id)}`;

  return {
    incidents: (language) => call('GET', '/operator/incidents', undefined, language),
    putIncident: (id, incident) => call('PUT', incidentUrl(id), incident),
    resolveIncident: (id, options = {}) => call('POST', `${incidentUrl(id)}/resolve`, options),
    runs: (from, to, { watched = false } = {}) =>
      call('GET', `/operator/runs?from=${dateOfDay(from)}&to=${dateOfDay(to)}&watched=${watched}`),
    patchRuns: (patches) => call('PATCH', '/operator/runs', patches),
  };
}
