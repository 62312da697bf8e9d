import type { TestClient } from './client';
import { eventually } from './eventually';

export async function healthOf(server: TestClient) {
  return (await server.operator('GET', '/operator/health')).body;
}

/** Waits until nothing is left for the gateway, after which it is safe to say that something was not sent. */
export async function untilDispatched(server: TestClient, timeout?: number): Promise<void> {
  await eventually(async () => (await healthOf(server)).dispatch?.backlog, timeout).toBe(0);
}
