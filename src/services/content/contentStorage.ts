import type { z } from 'zod';

import type { Platform } from '../../platform';

// Holds no account's data, so it is readable while signed out and outlives sign-out.
const STORAGE_NAME = 'content';

export interface ContentEntry<Value> {
  /** Includes the format version. */
  key: string;
  schema: z.ZodType<Value>;
}

/** Returns null for a missing or unreadable entry; every entry has a fallback or can be refetched. */
export async function readContent<Value>(
  platform: Platform,
  { key, schema }: ContentEntry<Value>,
): Promise<Value | null> {
  try {
    const storedValues = await platform.openStorage(STORAGE_NAME).getMany([key]);
    return schema.nullable().parse(JSON.parse(storedValues[key] ?? 'null'));
  } catch {
    return null;
  }
}

/** Never rejects: full storage must not keep support or reading from the screen. */
export async function writeContent<Value>(
  platform: Platform,
  { key }: ContentEntry<Value>,
  value: Value,
): Promise<void> {
  await platform
    .openStorage(STORAGE_NAME)
    .setMany({ [key]: JSON.stringify(value) })
    .catch(() => undefined);
}
