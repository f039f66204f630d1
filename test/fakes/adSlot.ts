import type { AdCreative, AdSlot } from '../../src/platform/adSlot';

export interface FakeAdSlot extends AdSlot {
  requestCount: number;
}

/** Every request resolves to `result`, or rejects with it if it is an error. */
export function createFakeAdSlot(result: AdCreative | Error | null): FakeAdSlot {
  return {
    requestCount: 0,
    async loadCreative() {
      this.requestCount += 1;
      if (result instanceof Error) throw result;
      return result;
    },
  };
}
