// Only marks that writers treat as optional: removing every combining mark would merge different
// words in kana, Devanagari and Thai.
const IGNORED_RANGES = [
  '\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff', // Latin, Greek and Cyrillic diacritics
  '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7', // Hebrew points
  '\u064b-\u065f\u0670', // Arabic harakat
  '\ufe00-\ufe0f', // Variation selectors
  '\u0640', // Arabic tatweel
  '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff', // Format characters
];
const IGNORED_PATTERN = new RegExp(IGNORED_RANGES.map(range => `[${range}]`).join('|'), 'g');

/** Characters that neither `toLowerCase` nor normalisation reduces to their plain form. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}\u30a1-\u30f6]`, 'g');
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

function replaceCharacter(character: string): string {
  return (
    REPLACEMENTS[character] ??
    String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET)
  );
}

/** Returns the form in which texts and queries are compared: without case or optional accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACED_PATTERN, replaceCharacter);
}
