import type { CollectionName } from '../../src/domain/records';
import type { KeyValueStorage } from '../../src/platform';
import { getPartitionPrefix } from '../../src/services/store/partitions';
import { createIndexedDbStorage } from './indexedDbStorage';

export interface ReadFault {
  /** A `pending` read never settles. */
  kind: 'pending' | 'rejected';
  collection: CollectionName;
}

declare global {
  interface Window {
    /** Set before the app starts, to show its loading and read-error states. */
    readFault?: ReadFault;
  }
}

export function openStorage(name: string): KeyValueStorage {
  const storage = createIndexedDbStorage(name);
  return {
    ...storage,
    async getMany(keys) {
      const fault = window.readFault;
      if (!fault || !keys.some(key => key.startsWith(getPartitionPrefix(fault.collection)))) {
        return storage.getMany(keys);
      }
      if (fault.kind === 'rejected') throw new Error(`Simulated read failure: ${fault.collection}`);
      return new Promise(() => {});
    },
  };
}
