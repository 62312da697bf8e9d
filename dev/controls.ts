import type { Network } from '@noriba/server/network';
import type { SettableClock } from './clock';
import type { Switchboard } from './feeds/switchboard';
import type { Gateway } from './gateway';
import type { OperatorClient } from './operatorClient';
import type { Railway } from './railway/railway';

/** The levers that the control room and the tests pull. */
export interface Controls {
  network: Network;
  clock: SettableClock;
  operator: OperatorClient;
  /** Null during a replay. */
  railway: Railway | null;
  feeds: Switchboard;
  gateway: Gateway;
  /** Resolves once the server's answers show every lever that has been pulled. */
  settle(): Promise<void>;
}
