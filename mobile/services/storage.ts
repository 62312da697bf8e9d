import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Driver } from 'redux-remember';

/** A release that changes a record's form raises this, and converts the records under the earlier prefix. */
const FORMAT = 1;
export const STORAGE_PREFIX = `noriba/${FORMAT}/`;
const RIDER_KEY = `${STORAGE_PREFIX}rider`;

/** Android cannot read back a record over 2 MB, and gives all records 6 MB between them. */
const LONGEST_CACHE_RECORD = 1_500_000;

export interface Storage extends Driver {
  /** Resolves once the rider's record, as it stands, has been written or has failed again. */
  flush(): Promise<void>;
}

/** AsyncStorage, with the failures of one record kept away from the others. */
export function createStorage(onRiderUnsaved: () => void): Storage {
  const latest = new Map<string, string | null>();
  let riderUnread = false;
  let riderWrite = Promise.resolve(true);

  async function write(key: string, text: string): Promise<boolean> {
    // A record that could not be read may be whole, and must not be replaced by an empty one.
    if (key === RIDER_KEY ? riderUnread : text.length > LONGEST_CACHE_RECORD) return false;
    try {
      await AsyncStorage.setItem(key, text);
      return true;
    } catch {
      return false;
    }
  }

  async function writeRider(text: string): Promise<void> {
    const earlier = riderWrite;
    riderWrite = write(RIDER_KEY, text);
    if (!(await riderWrite) && (await earlier)) onRiderUnsaved();
  }

  return {
    async getItem(key) {
      try {
        latest.set(key, await AsyncStorage.getItem(key));
      } catch {
        riderUnread ||= key === RIDER_KEY;
      }
      return latest.get(key);
    },
    // Returning at once keeps redux-remember from writing every change again while this one is under way.
    // AsyncStorage itself writes in the order of the calls.
    setItem(key, text: string) {
      if (latest.get(key) === text) return;
      latest.set(key, text);
      void (key === RIDER_KEY ? writeRider(text) : write(key, text));
    },
    async flush() {
      if (await riderWrite) return;
      const text = latest.get(RIDER_KEY);
      if (text) await writeRider(text);
    },
  };
}
