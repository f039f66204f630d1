import type { KeyValueStorage } from '../../src/platform';
import { openDatabase } from './openDatabase';

const STORE_NAME = 'entries';
const REQUESTS_PER_TASK = 100;

/** Runs one request per item in one transaction, `REQUESTS_PER_TASK` in a task. */
function runRequests<Item, Result>(
  transaction: IDBTransaction,
  items: readonly Item[],
  createRequest: (store: IDBObjectStore, item: Item) => IDBRequest<Result>,
): Promise<Result[]> {
  const store = transaction.objectStore(STORE_NAME);
  const requests: IDBRequest<Result>[] = [];
  return new Promise((resolve, reject) => {
    function createNextRequests(): void {
      const startIndex = requests.length;
      try {
        for (const item of items.slice(startIndex, startIndex + REQUESTS_PER_TASK)) {
          requests.push(createRequest(store, item));
        }
      } catch (error) {
        reject(error);
        transaction.abort();
      }
      // A transaction accepts further requests only in the event of an earlier one.
      requests[startIndex]?.addEventListener('success', createNextRequests);
    }
    transaction.oncomplete = () => resolve(requests.map(request => request.result));
    transaction.onabort = () => reject(transaction.error);
    createNextRequests();
  });
}

/**
 * A phone hands a batch to SQLite in one native call. AsyncStorage's browser version would instead
 * block the page while it creates a request and a promise for each key of the batch.
 */
export function createIndexedDbStorage(name: string): KeyValueStorage {
  let connection: Promise<IDBDatabase> | undefined;

  async function runTransaction<Item, Result>(
    mode: IDBTransactionMode,
    items: readonly Item[],
    createRequest: (store: IDBObjectStore, item: Item) => IDBRequest<Result>,
  ): Promise<Result[]> {
    connection ??= openDatabase(name, STORE_NAME);
    return runRequests((await connection).transaction(STORE_NAME, mode), items, createRequest);
  }

  return {
    async getMany(keys) {
      const values = await runTransaction('readonly', keys, (store, key) => store.get(key));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async setMany(entries) {
      const keys = Object.keys(entries);
      await runTransaction('readwrite', keys, (store, key) => store.put(entries[key], key));
    },
    async removeMany(keys) {
      await runTransaction('readwrite', keys, (store, key) => store.delete(key));
    },
    async getAllKeys() {
      const [keys] = await runTransaction('readonly', [null], store => store.getAllKeys());
      return keys as string[];
    },
    async clear() {
      await runTransaction('readwrite', [null], store => store.clear());
    },
  };
}
