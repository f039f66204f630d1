import type { Page } from '@playwright/test';

type ReadFault = 'pending' | 'failing';

/**
 * From the next launch on, IndexedDB reads of keys that start with `keyPrefix` never finish, or
 * fail. A later call replaces an earlier one. The store keeps in memory what it has read or written,
 * so open the app once to store the journal, call this, and open the app again.
 */
export async function injectReadFault(
  page: Page,
  keyPrefix: string,
  fault: ReadFault,
): Promise<void> {
  await page.addInitScript(
    ({ keyPrefix, fault }) => {
      const originalGet = Symbol.for('originalGet');
      const get: IDBObjectStore['get'] =
        Reflect.get(window, originalGet) ?? IDBObjectStore.prototype.get;
      Reflect.set(window, originalGet, get);
      IDBObjectStore.prototype.get = function (key) {
        if (!String(key).startsWith(keyPrefix)) return get.call(this, key);
        if (fault === 'failing') throw new DOMException('Read failed', 'UnknownError');
        return Object.assign(get.call(this, key), { addEventListener() {} });
      };
    },
    { keyPrefix, fault },
  );
}
