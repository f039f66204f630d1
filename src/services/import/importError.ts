/** A refused import. `message` is shown to the user and names the cause and the remedy. */
export class ImportError extends Error {
  override name = 'ImportError';
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for use in a message, shortened if it is long. */
export function quoteValue(value: string): string {
  return `“${value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}
