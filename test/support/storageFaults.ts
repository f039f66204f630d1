import type { Locator, Page } from '@playwright/test';

import type { ReadFault } from '../../dev/standIns/storage';

interface ReadState {
  stateName: string;
  kind: ReadFault['kind'];
  /** Returns the element that shows that the screen is in this state. */
  getIndicator(page: Page): Locator;
}

/** The state of a screen under each kind of read fault. */
export const READ_STATES: ReadState[] = [
  {
    stateName: 'loading',
    kind: 'pending',
    getIndicator: page => page.getByRole('progressbar', { name: 'Loading' }).last(),
  },
  {
    stateName: 'error',
    kind: 'rejected',
    getIndicator: page => page.getByRole('button', { name: 'Try again' }).last(),
  },
];

/**
 * Restarts the app with `readFault` applied to every local read of its collection. The device must
 * already hold a record of that collection: an empty one is never read.
 */
export async function restartWithReadFault(page: Page, readFault: ReadFault): Promise<void> {
  await page.addInitScript(fault => {
    window.readFault = fault;
  }, readFault);
  await page.reload();
}

/** Applies `readFault` to the records that the running app has not read yet. */
export async function setReadFault(page: Page, readFault: ReadFault): Promise<void> {
  await page.evaluate(fault => {
    window.readFault = fault;
  }, readFault);
}

/** Lets later reads succeed, until the next restart. */
export async function clearReadFault(page: Page): Promise<void> {
  await page.evaluate(() => delete window.readFault);
}

/** While `isFull`, every IndexedDB write fails as it does on a full disk. */
export async function setStorageFull(page: Page, isFull: boolean): Promise<void> {
  await page.evaluate(isFull => {
    const { dataset } = document.body;
    if (dataset.isStorageFull === undefined) {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...parameters) {
        if (dataset.isStorageFull === 'true') throw new DOMException('Full', 'QuotaExceededError');
        return put.apply(this, parameters);
      };
    }
    dataset.isStorageFull = String(isFull);
  }, isFull);
}

/** Until the next restart, IndexedDB fails as on a full disk once `keyCount` keys are written. */
export async function fillStorageAfter(page: Page, keyCount: number): Promise<void> {
  await page.evaluate(remainingCount => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...parameters) {
      remainingCount -= 1;
      if (remainingCount < 0) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, parameters);
    };
  }, keyCount);
}
