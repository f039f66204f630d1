import { countCodePoints, removeUnstorableCharacters } from '../../domain/text';

/** Returns text from another app in the form that the journal stores. */
export function cleanText(text: string): string {
  return removeUnstorableCharacters(text).normalize('NFC').trim();
}

/** Returns the comparison key of a mood label, activity or column name. */
export function normalizeLabel(label: string): string {
  return removeUnstorableCharacters(label)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Converts Daylio's formatting tags to plain text. Any other `<`, `>` or `&` is the user's text. */
export function convertMarkupToText(markup: string): string {
  if (!markup.includes('<')) return markup;
  return markup
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<\/?[biu]>|<[ou]l>|<\/li>/gi, '')
    .replace(/\n?<li>/gi, '\n• ')
    .replace(/<\/[ou]l>\n?/gi, '\n');
}

/** Splits `text` into parts of at most `maxLength` code points, after whitespace where possible. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // A code point takes at most two UTF-16 units.
    const candidateText = text.slice(startIndex, startIndex + 2 * maxLength);
    let part = Array.from(candidateText).slice(0, maxLength).join('');
    if (startIndex + part.length < text.length) {
      const breakIndex = Math.max(part.lastIndexOf('\n'), part.lastIndexOf(' '));
      if (breakIndex > part.length / 2) part = part.slice(0, breakIndex + 1);
    }
    parts.push(part.trim());
    startIndex += part.length;
  }
  return parts.filter(part => part !== '');
}

/** Shortens `text` to `maxLength` code points, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  return `${Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength - 1)
    .join('')}…`;
}
