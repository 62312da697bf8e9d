import { readApiUrl } from '@/environment/environment';

export interface Addresses {
  apiUrl: string;
  standInUrl: string;
}

declare global {
  /** A browser test sets this, so that one build serves every test's own server. */
  var noribaAddresses: Addresses | undefined;
}

export function readAddresses(): Addresses {
  if (globalThis.noribaAddresses) return globalThis.noribaAddresses;
  const standInUrl = process.env.EXPO_PUBLIC_STAND_IN_URL;
  if (!standInUrl) throw new Error('EXPO_PUBLIC_STAND_IN_URL is not set. Start the app with `npm run dev`.');
  return { apiUrl: readApiUrl(), standInUrl };
}
