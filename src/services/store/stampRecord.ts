import { v4 as createUuid } from 'uuid';

import type { CollectionName } from '../../domain/records';
import type { Content, PendingWrite, StoredRecord } from './storedRecord';

export interface Edit {
  collection: CollectionName;
  key: string;
  /** Null deletes the record. */
  content: Content | null;
  /** The `updatedAt` that the editor opened, or null if it opened no record. */
  openedVersion?: string | null;
}

/** The first four groups of a random UUID, drawn once per launch. */
let writeIdPrefix: string | undefined;
let writeCount = 0;

/** Ends in a counter: on a phone, each random UUID is a native call, and an import needs 30,000. */
function createWriteId(): string {
  writeIdPrefix ??= createUuid().slice(0, -12);
  writeCount += 1;
  return writeIdPrefix + writeCount.toString(16).padStart(12, '0');
}

function getBaseRevision({ openedVersion }: Edit, previous?: StoredRecord): number | null {
  const isEditorStale = openedVersion !== undefined && openedVersion !== previous?.updatedAt;
  if (!previous || isEditorStale) return null;
  return previous.pending ? previous.pending.baseRevision : previous.revision;
}

function getPriorDeletion(edit: Edit, previous?: StoredRecord): PendingWrite['priorDeletion'] {
  if (edit.collection !== 'checkIns' || !edit.content || !previous?.pending) return undefined;
  const { writeId, baseRevision, priorDeletion } = previous.pending;
  return previous.content
    ? priorDeletion
    : { writeId, baseRevision, deletedAt: previous.updatedAt };
}

function getUpdatedAt(previous: StoredRecord | undefined, now: string): string {
  if (!previous) return now;
  return new Date(Math.max(Date.parse(now), Date.parse(previous.updatedAt) + 1)).toISOString();
}

/** Returns the pending record for `edit`, stamped at the instant `now` but later than `previous`. */
export function stampRecord(
  edit: Edit,
  previous: StoredRecord | undefined,
  now: string,
): StoredRecord {
  const updatedAt = getUpdatedAt(previous, now);
  return {
    key: edit.key,
    content: edit.content,
    createdAt: previous?.content ? previous.createdAt : updatedAt,
    updatedAt,
    revision: previous?.revision ?? null,
    pending: {
      writeId: createWriteId(),
      baseRevision: getBaseRevision(edit, previous),
      priorDeletion: getPriorDeletion(edit, previous),
      refusal: null,
    },
  };
}
