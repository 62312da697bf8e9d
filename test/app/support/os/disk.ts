import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

type Records = Record<string, string>;

function blankDisk() {
  return {
    records: {} as Records,
    /** The disk after each write: every state in which a kill could have left it. */
    history: [] as Records[],
    fails: (_operation: 'read' | 'write', _key: string): boolean => false,
  };
}

export const disk = blankDisk();
export const resetDisk = () => Object.assign(disk, blankDisk());

function commit(key: string, records: Records) {
  if (disk.fails('write', key)) throw new Error('The disk is full');
  disk.history.push((disk.records = records));
}

export const asyncStorage = {
  async getItem(key) {
    if (disk.fails('read', key)) throw new Error('The record cannot be read');
    return disk.records[key] ?? null;
  },
  setItem: async (key, text) => commit(key, { ...disk.records, [key]: text }),
  async removeItem(key) {
    const { [key]: _, ...others } = disk.records;
    commit(key, others);
  },
} satisfies Partial<AsyncStorageStatic>;
