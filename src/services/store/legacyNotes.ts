import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import type { LocalDate } from '../../domain/localDate';
import type { KeyValueStorage } from '../../platform';
import { parseJson } from './parseJson';
import type { UserStore } from './userStore';

export const LEGACY_NOTES_KEY = 'legacyNotes';

const ownedNoteSchema = z.object({ id: z.string(), body: z.string(), ownerId: z.string() });

/**
 * Moves the device-only notes that name this user as owner into their journal, dated `today`.
 * Every other row, with no owner or another owner, stays in `deviceStorage` and is never shown.
 */
export async function adoptOwnedLegacyNotes(
  deviceStorage: KeyValueStorage,
  store: UserStore,
  today: LocalDate,
): Promise<void> {
  const text = (await deviceStorage.getMany([LEGACY_NOTES_KEY]))[LEGACY_NOTES_KEY];
  const notes = [];
  const remainingRows = [];
  for (const row of parseJson(text, z.array(z.unknown())) ?? []) {
    const legacyNote = ownedNoteSchema.safeParse(row).data;
    if (legacyNote?.ownerId === store.userId) {
      notes.push({
        id: deriveUuid(`evenday:legacy-note:${legacyNote.id}`, deriveUuid.URL),
        localDate: today,
        title: null,
        body: legacyNote.body,
        audioKey: null,
        audioSeconds: null,
      });
    } else {
      remainingRows.push(row);
    }
  }
  if (notes.length === 0) return;
  await store.writer.importMissing({ notes });
  await deviceStorage.setMany({ [LEGACY_NOTES_KEY]: JSON.stringify(remainingRows) });
}
