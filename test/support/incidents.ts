import { bodyOf, type TestClient } from './client';

type Operator = Pick<TestClient, 'operator'>;

export async function lineIdsOf(server: Pick<TestClient, 'get'>): Promise<string[]> {
  return bodyOf(await server.get('/status')).map(({ lineId }: { lineId: string }) => lineId);
}

/** Opens an incident. Each other `revision` changes its resumption time, and so sends a notice. */
export async function suspend(server: Operator, id: string, lineIds: string[], revision = 0): Promise<void> {
  const incident = {
    sections: lineIds.map((lineId) => ({ lineId, state: 'suspended' })),
    cause: { en: 'Signal failure', ja: '信号故障' },
    resumeEstimate: revision ? new Date(Date.UTC(2099, 0, 1, 0, revision)).toISOString() : null,
  };
  bodyOf(await server.operator('PUT', `/operator/incidents/${id}`, incident));
}

export async function resolve(server: Operator, id: string): Promise<void> {
  bodyOf(await server.operator('POST', `/operator/incidents/${id}/resolve`));
}
