import { Linking } from 'react-native';
import type { AppThunk } from '../store';

// React Native's URL class misreads hosts, such as where a path holds an `@`. This admits a plain host and port
// only, with no user name before it.
const WEB_ADDRESS = /^(https?):\/\/([^\s/?#@:\\[\]]+|\[[\da-f:]+\])(:\d+)?([/?#].*)?$/i;

/** The address as it is handed to the system, or null if it is not one that the app opens. */
function openable(url: string, apiUrl: string): string | null {
  const [, scheme, host, port = '', rest = ''] = WEB_ADDRESS.exec(url) ?? [];
  if (!scheme) return null;
  const ownHost = WEB_ADDRESS.exec(apiUrl)?.[2];
  if (scheme.toLowerCase() === 'http' && host.toLowerCase() !== ownHost?.toLowerCase()) return null;
  // What is encoded already stays as it is.
  const encoded = encodeURI(rest).replace(/%25([\da-f]{2})/gi, '%$1');
  return `${scheme.toLowerCase()}://${host}${port}${encoded}`;
}

/** Opens a link in the system's browser. Resolves to whether it did. */
export function openLink(url: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { apiUrl }) => {
    try {
      const address = openable(url, apiUrl);
      if (address) await Linking.openURL(address);
      return address !== null;
    } catch {
      return false;
    }
  };
}
