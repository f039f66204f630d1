import { z } from 'zod';

import type { Database, Entries } from './database';
import { parseJson } from './parseJson';
import { getAudioKey, getLocalDate, type StoredRecord } from './storedRecord';

const UPLOAD_PREFIX = 'uploads/';
const SUSPENDED_PREFIX = 'suspendedUploads/';

const detailsSchema = z.object({
  localDate: z.string().nullable(),
  /** The server's message if it refused the file. */
  refusal: z.string().nullable(),
});

export type Upload = z.infer<typeof detailsSchema> & { audioKey: string };

function toEntry({ audioKey, ...details }: Upload): Entries {
  return { [UPLOAD_PREFIX + audioKey]: JSON.stringify(details) };
}

/** Returns the entry that queues the recording of `record`, or no entry if it has none. */
export function createUploadEntry(record: StoredRecord): Entries {
  const audioKey = getAudioKey(record);
  return audioKey ? toEntry({ audioKey, localDate: getLocalDate(record), refusal: null }) : {};
}

/** Returns the entries that take a recording out of the queue and remember that it is unsent. */
export function createSuspensionEntries(audioKey: string, now: number): Entries {
  return { [UPLOAD_PREFIX + audioKey]: null, [SUSPENDED_PREFIX + audioKey]: String(now) };
}

/** Returns the entries that end a suspension, and queue the recording if `note` refers to it. */
export function createSuspensionEndEntries(
  audioKey: string,
  note?: { localDate: string },
): Entries {
  const upload = note && toEntry({ audioKey, localDate: note.localDate, refusal: null });
  return { ...upload, [SUSPENDED_PREFIX + audioKey]: null };
}

/** The recordings that the server does not have yet. */
export class UploadQueue {
  constructor(private readonly database: Database) {}

  async list(): Promise<Upload[]> {
    const texts = await this.database.readMany(this.database.listKeys(UPLOAD_PREFIX));
    return [...texts].map(([key, text]) => ({
      audioKey: key.slice(UPLOAD_PREFIX.length),
      // The key alone is enough to upload the file.
      ...(parseJson(text, detailsSchema) ?? { localDate: null, refusal: null }),
    }));
  }

  /** Does nothing if `audioKey` has left the queue. */
  setRefusal(audioKey: string, refusal: string | null): Promise<void> {
    return this.database.runExclusive(async () => {
      const upload = (await this.list()).find(item => item.audioKey === audioKey);
      if (upload) await this.database.write(toEntry({ ...upload, refusal }));
    });
  }

  remove(audioKey: string): Promise<void> {
    return this.database.runExclusive(() =>
      this.database.write({ [UPLOAD_PREFIX + audioKey]: null }),
    );
  }

  /** Returns the time of each suspension, in epoch milliseconds, by audio key. */
  async readSuspensions(): Promise<Map<string, number>> {
    const texts = await this.database.readMany(this.database.listKeys(SUSPENDED_PREFIX));
    return new Map(
      [...texts].map(([key, text]) => [key.slice(SUSPENDED_PREFIX.length), Number(text)]),
    );
  }
}
