import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** Expo must run from here: NativeWind resolves its paths from the working directory. */
export const DEV_APP_DIR: string = fileURLToPath(new URL('../mobile', import.meta.url));

export const EXPO_CLI: string = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Lets Expo start without the internet, a browser or a desktop. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
  EXPO_UNSTABLE_HEADLESS: '1',
};
