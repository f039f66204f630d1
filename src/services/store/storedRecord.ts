import { z } from 'zod';

import {
  type CheckInContent,
  type CollectionName,
  type HabitContent,
  type HabitLogContent,
  LEVELS,
  type NoteContent,
} from '../../domain/records';

export interface ContentByCollection {
  checkIns: CheckInContent;
  notes: NoteContent;
  habits: HabitContent;
  habitLogs: HabitLogContent;
}

export interface IdentityByCollection {
  checkIns: Pick<CheckInContent, 'localDate'>;
  notes: Pick<NoteContent, 'id'>;
  habits: Pick<HabitContent, 'id'>;
  habitLogs: Pick<HabitLogContent, 'habitId' | 'localDate'>;
}

export type Content<Name extends CollectionName = CollectionName> = ContentByCollection[Name];
export type Identity<Name extends CollectionName = CollectionName> = IdentityByCollection[Name];

/** In push order: the server needs a habit before its logs. */
export const COLLECTION_NAMES = ['checkIns', 'notes', 'habits', 'habitLogs'] as const;

export interface Write {
  writeId: string;
  /** The server revision that the edit was made from; null if it was made from none. */
  baseRevision: number | null;
}

export interface PendingWrite extends Write {
  /**
   * The unsent deletion of a check-in that this write makes again. It is sent first; otherwise the
   * server would merge the deleted note and stressors into a new quick check-in.
   */
  priorDeletion?: Write & { deletedAt: string };
  /** The server's message if it refused this write as invalid. */
  refusal: string | null;
}

export interface StoredRecord<Name extends CollectionName = CollectionName> {
  /** Unique within the collection; see `getRecordKey`. */
  key: string;
  /** Null in a tombstone, whose `updatedAt` is the time of deletion. */
  content: Content<Name> | null;
  createdAt: string;
  updatedAt: string;
  /** Null until the server has acknowledged the record. */
  revision: number | null;
  pending: PendingWrite | null;
}

const localDate = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);
const level = z.literal(LEVELS).nullable();
const optionalText = z.string().nullable();

/** Shapes only. Length limits are left out, so that text the server refuses is still kept. */
export const CONTENT_SCHEMAS: { [Name in CollectionName]: z.ZodType<Content<Name>> } = {
  checkIns: z.object({
    localDate,
    kind: z.enum(['quick', 'full', 'imported']),
    mood: level,
    sleepHours: z.number().nullable(),
    sleepQuality: level,
    energyBalance: level,
    calm: level,
    focus: level,
    connection: level,
    positiveMoment: z.boolean().nullable(),
    positiveText: optionalText,
    stressors: z.array(z.string()),
    note: optionalText,
    supportRequested: z.boolean(),
  }),
  notes: z.object({
    id: z.string(),
    localDate,
    title: optionalText,
    body: z.string(),
    audioKey: optionalText,
    audioSeconds: z.number().nullable(),
  }),
  habits: z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(['build', 'reduce', 'observe']),
    archivedAt: optionalText,
  }),
  habitLogs: z.object({ habitId: z.string(), localDate, done: z.boolean() }),
};

const writeSchema = z.object({ writeId: z.string(), baseRevision: z.number().nullable() });

const pendingWriteSchema = writeSchema.extend({
  priorDeletion: writeSchema.extend({ deletedAt: z.string() }).optional(),
  refusal: optionalText,
});

function createRecordSchema(content: z.ZodType<Content>): z.ZodType<StoredRecord> {
  return z.object({
    key: z.string(),
    content: content.nullable(),
    createdAt: z.string(),
    updatedAt: z.string().refine(text => !Number.isNaN(Date.parse(text))),
    revision: z.number().nullable(),
    pending: pendingWriteSchema.nullable(),
  });
}

export const RECORD_SCHEMAS: Record<CollectionName, z.ZodType<StoredRecord>> = {
  checkIns: createRecordSchema(CONTENT_SCHEMAS.checkIns),
  notes: createRecordSchema(CONTENT_SCHEMAS.notes),
  habits: createRecordSchema(CONTENT_SCHEMAS.habits),
  habitLogs: createRecordSchema(CONTENT_SCHEMAS.habitLogs),
};

const KEY_CODECS: {
  [Name in CollectionName]: {
    encode(identity: Identity<Name>): string;
    decode(key: string): Identity<Name>;
  };
} = {
  checkIns: { encode: identity => identity.localDate, decode: key => ({ localDate: key }) },
  notes: { encode: identity => identity.id, decode: key => ({ id: key }) },
  habits: { encode: identity => identity.id, decode: key => ({ id: key }) },
  habitLogs: {
    encode: identity => `${identity.localDate}/${identity.habitId}`,
    decode: key => ({ localDate: key.slice(0, 10), habitId: key.slice(11) }),
  },
};

export function getRecordKey<Name extends CollectionName>(
  collection: Name,
  identity: Identity<Name> | Content<Name>,
): string {
  // Content holds its identity fields, which the compiler cannot derive for a generic `Name`.
  return KEY_CODECS[collection].encode(identity as Identity<Name>);
}

export function getIdentity<Name extends CollectionName>(
  collection: Name,
  key: string,
): Identity<Name> {
  return KEY_CODECS[collection].decode(key);
}

/** Returns null for a habit and for a tombstone. */
export function getLocalDate({ content }: Pick<StoredRecord, 'content'>): string | null {
  return content && 'localDate' in content ? content.localDate : null;
}

export function getAudioKey(record: StoredRecord | undefined): string | null {
  return record?.content && 'audioKey' in record.content ? record.content.audioKey : null;
}
