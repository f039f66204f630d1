import type { LocalDate } from '../../domain/localDate';
import type { CollectionName } from '../../domain/records';
import type { PendingRecord } from '../store/replica';
import { COLLECTION_NAMES, getLocalDate } from '../store/storedRecord';
import type { UserStore } from '../store/userStore';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  checkIns: 'Check-in',
  notes: 'Note',
  habits: 'Habit',
  habitLogs: 'Habit tick',
};

/** A record or recording that the server refused as invalid. It stays on the device. */
export interface Refusal {
  /** The record's `writeId`, or the recording's `audioKey`. */
  id: string;
  /** Null for a recording. */
  record: { collection: CollectionName; key: string } | null;
  label: string;
  localDate: LocalDate | null;
  message: string;
}

/** What the server does not have yet. The counts include refusals. */
export interface Backlog {
  recordCount: number;
  queuedAudioKeys: string[];
  refusals: Refusal[];
}

function getLabel(collection: CollectionName, { content }: PendingRecord): string {
  if (content && 'name' in content) return content.name;
  return (content && 'title' in content && content.title) || COLLECTION_LABELS[collection];
}

export async function readBacklog(store: UserStore): Promise<Backlog> {
  const backlog: Backlog = { recordCount: 0, queuedAudioKeys: [], refusals: [] };
  for (const collection of COLLECTION_NAMES) {
    for (const record of await store.replica.readPending(collection)) {
      backlog.recordCount += 1;
      if (!record.pending.refusal) continue;
      backlog.refusals.push({
        id: record.pending.writeId,
        record: { collection, key: record.key },
        label: getLabel(collection, record),
        localDate: getLocalDate(record),
        message: record.pending.refusal,
      });
    }
    backlog.recordCount += store.tables.get(collection).countUnreadablePending();
  }
  for (const { audioKey, localDate, refusal } of await store.uploads.list()) {
    backlog.queuedAudioKeys.push(audioKey);
    if (!refusal) continue;
    const label = 'Voice note';
    backlog.refusals.push({ id: audioKey, record: null, label, localDate, message: refusal });
  }
  return backlog;
}
