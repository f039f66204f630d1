import { foldText } from './foldText';
import type { LocalDate } from './localDate';
import type { CheckInContent, NoteContent } from './records';

export interface SearchEntry {
  /** The note's id, or a key derived from the check-in's date and field. */
  id: string;
  source: 'note' | 'checkInNote' | 'positiveMoment';
  date: LocalDate;
  title: string | null;
  text: string;
  /** `title` and `text`, folded. */
  foldedText: string;
}

function createEntry(
  source: SearchEntry['source'],
  date: LocalDate,
  text: string,
  title: string | null = null,
  id = `${source}/${date}`,
): SearchEntry {
  return {
    id,
    source,
    date,
    title,
    text,
    foldedText: foldText(title ? `${title}\n${text}` : text),
  };
}

/** Returns every searchable text, newest date first. Folding happens here, once for all queries. */
export function buildSearchIndex(
  checkIns: readonly CheckInContent[],
  notes: readonly NoteContent[],
): SearchEntry[] {
  const entries: SearchEntry[] = [];
  for (const { localDate, positiveText, note } of checkIns) {
    if (positiveText) entries.push(createEntry('positiveMoment', localDate, positiveText));
    if (note) entries.push(createEntry('checkInNote', localDate, note));
  }
  for (const { id, localDate, title, body } of notes) {
    entries.push(createEntry('note', localDate, body, title, id));
  }
  return entries
    .sort((first, second) => (first.date < second.date ? -1 : Number(first.date > second.date)))
    .reverse();
}

/** Returns the folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns the entries that contain all of `terms`, in any order; none when `terms` is empty. */
export function searchJournal(
  index: readonly SearchEntry[],
  terms: readonly string[],
): SearchEntry[] {
  if (terms.length === 0) return [];
  return index.filter(({ foldedText }) => terms.every(term => foldedText.includes(term)));
}
