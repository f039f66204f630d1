import { z } from 'zod';

import type { Database, Entries } from './database';
import { parseJson } from './parseJson';
import { getAudioKey, getLocalDate, type StoredRecord } from './storedRecord';

const UPLOAD_PREFIX = 'uploads/';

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
    return this.database.runExclusive(() => this.database.write(this.createRemovalEntry(audioKey)));
  }

  createRemovalEntry(audioKey: string): Entries {
    return { [UPLOAD_PREFIX + audioKey]: null };
  }
}
