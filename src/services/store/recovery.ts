import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import { LIMITS } from '../../domain/limits';
import type { NoteContent } from '../../domain/records';
import { getCurrentDate } from '../../platform/device';
import type { Entries } from './database';
import { parseJson } from './parseJson';
import { getPartitionMonth } from './partitions';
import type { UserStore } from './userStore';

const RECOVERY_PREFIX = 'recovery/';

const RECOVERED_NOTE_TITLE = 'Recovered by Evenday';

/** Captures the escaped value of a free-text field, also if the JSON is cut off inside it. */
const TEXT_FIELD_PATTERN =
  /"(?:title|body|note|positiveText|name)":"((?:[^"\\]|\\u[0-9a-f]{4}|\\[^u])*)/g;
const RECORDING_PATTERN = /"audioKey":"([0-9a-f-]{36})","audioSeconds":([\d.]+)\}/;
const BODY_CHUNK_PATTERN = new RegExp(`[^]{1,${LIMITS.noteBodyLength}}`, 'gu');

/** Returns the entry that queues `text`, a corrupt partition with a pending write, for recovery. */
export function createRecoveryEntry(partitionKey: string, text: string): Entries {
  return { [`${RECOVERY_PREFIX}${partitionKey}/${createUuid()}`]: text };
}

function buildRecoveredNotes(key: string, text: string, localDate: string): NoteContent[] {
  const month = getPartitionMonth(key);
  const userTexts = [...text.matchAll(TEXT_FIELD_PATTERN)].flatMap(
    ([, escapedText]) => parseJson(`"${escapedText}"`, z.string()) || [],
  );
  const paragraphs = [
    `A change to your journal${month ? ` for ${month}` : ''} was damaged on this phone before it was backed up, so it may be missing.`,
    ...(userTexts.length > 0 ? ['These words could still be read:', ...userTexts] : []),
  ];
  const [, audioKey = null, audioSeconds] = RECORDING_PATTERN.exec(text) ?? [];
  return [...paragraphs.join('\n\n').matchAll(BODY_CHUNK_PATTERN)].map(([body], index) => ({
    id: deriveUuid(`evenday:${key}:${index}`, deriveUuid.URL),
    localDate,
    title: RECOVERED_NOTE_TITLE,
    body,
    audioKey: index === 0 ? audioKey : null,
    audioSeconds: index === 0 && audioKey ? Number(audioSeconds) : null,
  }));
}

/** Saves each queued partition as a note of today that explains the loss and holds its words. */
export async function saveRecoveredNotes({ database, writer, clock }: UserStore): Promise<void> {
  const today = getCurrentDate(clock.deviceClock);
  for (const [key, text] of await database.readMany(database.listKeys(RECOVERY_PREFIX))) {
    // The ids derive from `key`, so a repeat after a crash adds no second note.
    await writer.importMissing({ notes: buildRecoveredNotes(key, text, today) });
    await database.runExclusive(() => database.write({ [key]: null }));
  }
}
