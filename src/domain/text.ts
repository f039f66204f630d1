export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and lone surrogates, which pasted text can hold and PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  if (!/[\0\uD800-\uDFFF]/.test(text)) return text;
  // Babel rewrites the `u` flag to a pattern that also consumes the preceding character, so
  // surrogate pairs are matched and kept explicitly.
  return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g, '$1');
}

/** Returns the trimmed text, or null when it is blank. */
export function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}

/** Formats an integer with thousands separators: "10,000". */
export function formatInteger(value: number): string {
  // Cheaper than `toLocaleString`, which the year view would call for each of its labels.
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 day", "3,650 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the message for `text` whose trimmed length exceeds `maxLength`, otherwise undefined. */
export function describeExcessLength(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(text.trim()) - maxLength;
  if (excessCount <= 0) return undefined;
  return `That’s ${formatInteger(excessCount)} over the limit of ${formatInteger(maxLength)} characters.`;
}
