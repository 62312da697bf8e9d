import { SECOND_MS } from '@noriba/contract';
import type { Api } from './types';

const SWEEP_MS = 50;
const GRACE_MS = 5 * SECOND_MS;

/**
 * Node closes only the connections that are idle when closing begins. One that was busy then would stay
 * open for its whole keep-alive time, and hold up the shutdown.
 */
export function drainOnClose(api: Api): void {
  let sweep: NodeJS.Timeout | undefined;
  let deadline: NodeJS.Timeout | undefined;
  api.addHook('preClose', async () => {
    sweep = setInterval(() => api.server.closeIdleConnections(), SWEEP_MS);
    deadline = setTimeout(() => api.server.closeAllConnections(), GRACE_MS);
  });
  api.addHook('onClose', async () => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
