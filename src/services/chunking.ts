/** The longest that a chunk keeps the JavaScript thread, give or take one item. */
const CHUNK_DURATION_MS = 40;

/** Resolves in a later task, so that touches and rendering are handled in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Maps `items` like `Array.map`, but yields to the event loop between chunks. Work of several
 * chunks also yields at its end, so that the caller's next step does not extend the last chunk.
 */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let hasYielded = false;
  let chunkEndTime = Date.now() + CHUNK_DURATION_MS;
  for (const item of items) {
    results.push(transform(item, results.length));
    if (Date.now() >= chunkEndTime) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      hasYielded = true;
      chunkEndTime = Date.now() + CHUNK_DURATION_MS;
    }
  }
  if (hasYielded) await yieldToEventLoop();
  return results;
}
