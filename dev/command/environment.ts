import type { HttpSettings } from '@noriba/server/http';
import { readSettings } from '../../server/src/settings';

export const DEV_OPERATOR_TOKEN = 'noriba-development-operator-token';

export interface DevSettings {
  http: HttpSettings;
  port: number;
  /** Whether PORT was set, so that no other will do. */
  portIsFixed: boolean;
  logLevel: string;
}

/** Reads only the settings named here, so that no real feed or push gateway can reach a development run. */
export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const { PORT, OPERATOR_TOKEN, RATE_LIMIT_PER_MINUTE, TRUST_PROXY, CORS_ORIGINS, LOG_LEVEL } = environment;
  const { http, listen, logLevel } = readSettings({
    PORT,
    RATE_LIMIT_PER_MINUTE,
    TRUST_PROXY,
    CORS_ORIGINS,
    OPERATOR_TOKEN: OPERATOR_TOKEN || DEV_OPERATOR_TOKEN,
    LOG_LEVEL: LOG_LEVEL || 'warn',
    // The reader insists on these two, which dev finds by other means.
    DATABASE_URL: 'postgres://',
    NETWORK_DIR: '.',
  });
  return { http, logLevel, port: listen.port, portIsFixed: Boolean(PORT?.trim()) };
}
