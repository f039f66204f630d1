import { v5 as deriveUuid } from 'uuid';

import { LIMITS } from './limits';
import type { CheckIn, CheckInContent, NoteContent } from './records';

const REPLACED_TEXT_TITLE = 'From an earlier check-in';

function listTexts({ note, positiveText, stressors }: CheckInContent): string[] {
  return [note, positiveText, ...stressors].flatMap(text => text || []);
}

/** Returns notes with the texts that `replaced` has and `replacement` lacks; usually one or none. */
export function buildReplacedTextNotes(
  replaced: CheckIn,
  replacement: CheckInContent,
): NoteContent[] {
  const keptTexts = listTexts(replacement);
  const lostTexts = listTexts(replaced).filter(text => !keptTexts.includes(text));
  if (lostTexts.length === 0) return [];
  const joinedText = lostTexts.join('\n\n');
  const bodies = joinedText.length <= LIMITS.noteBodyLength ? [joinedText] : lostTexts;
  const { localDate, updatedAt } = replaced;
  return bodies.map((body, index) => ({
    id: deriveUuid(`evenday:replaced-check-in:${localDate}:${updatedAt}:${index}`, deriveUuid.URL),
    localDate,
    title: REPLACED_TEXT_TITLE,
    body,
    audioKey: null,
    audioSeconds: null,
  }));
}
