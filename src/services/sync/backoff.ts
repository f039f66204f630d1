const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns a capped exponential delay; the jitter keeps devices from retrying in step. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
