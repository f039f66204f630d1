export interface SeededRandom {
  /** Returns a uniform value in [0, 1). */
  nextFloat(): number;
  /** Returns a uniform integer; both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  /** Returns true with the given `probability`. */
  nextBoolean(probability?: number): boolean;
  nextGaussian(mean?: number, standardDeviation?: number): number;
  /** Returns a version 4 UUID. */
  nextUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Mulberry32 generator. Equal values of `seed` give equal sequences. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function nextFloat(): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    nextGaussian(mean = 0, standardDeviation = 1) {
      // Box-Muller transform.
      const radius = Math.sqrt(-2 * Math.log(1 - nextFloat()));
      return mean + standardDeviation * radius * Math.cos(2 * Math.PI * nextFloat());
    },
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty.');
      return item;
    },
  };
}
