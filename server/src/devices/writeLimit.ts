import { createRateLimiter } from '../http';

/** Room for an app that resends all its watches several times over. */
const WRITES_PER_MINUTE = 300;

/** Counts one write for `installId`, and throws a 429 `Refusal` above WRITES_PER_MINUTE. */
export type WriteLimit = (installId: string) => void;

export function createWriteLimit(): WriteLimit {
  const countRequest = createRateLimiter(WRITES_PER_MINUTE);
  return (installId) => countRequest(installId.toLowerCase());
}
