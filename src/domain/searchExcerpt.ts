import { foldText } from './foldText';

// In code points. The lead is short enough for the match to fall on the first two lines.
const LEAD_LENGTH = 28;
const TAIL_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Maps an offset in `foldText(text)` to the last offset in `text` at or before it. Folding changes
 * lengths, but a longer prefix never folds to a shorter text, so a binary search applies.
 */
function findOriginalOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Splits `text` around each occurrence of the folded `terms`. Overlapping matches are merged. */
export function highlightTerms(text: string, terms: readonly string[]): TextSegment[] {
  const foldedText = foldText(text);
  const isMatchAt = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    for (; offset >= 0; offset = foldedText.indexOf(term, offset + 1)) {
      isMatchAt.fill(true, offset, offset + term.length);
    }
  }
  const segments: TextSegment[] = [];
  let start = 0;
  isMatchAt.forEach((isMatch, offset) => {
    if (isMatch === isMatchAt[offset + 1]) return;
    const end = findOriginalOffset(text, offset + 1);
    if (end > start) segments.push({ text: text.slice(start, end), isMatch });
    start = end;
  });
  if (start < text.length) segments.push({ text: text.slice(start), isMatch: false });
  return segments;
}

/** Returns `text` on one line, from shortly before the first of the folded `terms`. */
export function createExcerpt(text: string, terms: readonly string[]): string {
  const line = text.replace(/\s+/g, ' ');
  const foldedLine = foldText(line);
  const offsets = terms.map(term => foldedLine.indexOf(term)).filter(offset => offset >= 0);
  const matchOffset = offsets.length > 0 ? findOriginalOffset(line, Math.min(...offsets)) : 0;
  const before = Array.from(line.slice(0, matchOffset));
  const after = Array.from(line.slice(matchOffset));
  const lead = before.slice(-LEAD_LENGTH).join('');
  const tail = after.slice(0, TAIL_LENGTH).join('');
  return [
    before.length > LEAD_LENGTH ? `…${lead.replace(/^\S* /, '')}` : lead,
    after.length > TAIL_LENGTH ? `${tail}…` : tail,
  ].join('');
}
