const CHUNK_SIZE = 250;

/** Resolves in a later task, so that touches and rendering are handled in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Maps `items` like `Array.map`, but yields to the event loop between chunks. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % CHUNK_SIZE === 0) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
    }
  }
  return results;
}
