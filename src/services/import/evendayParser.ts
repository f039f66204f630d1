import { z } from 'zod';

import { SCALE_FIELDS } from '../../domain/areas';
import { HABIT_TYPES } from '../../domain/habits';
import { LIMITS } from '../../domain/limits';
import { isLocalDate } from '../../domain/localDate';
import { LEVELS } from '../../domain/records';
import { countCodePoints, removeUnstorableCharacters } from '../../domain/text';
import { EARLIEST_IMPORT_DATE } from './dateColumn';
import { ImportError } from './importError';
import type { EvendaySource, ImportRecords } from './importSource';
import { parseItems, parseValue } from './jsonValidation';

const FORMAT_VERSION = 1;
const ANSWER_FIELDS = [...SCALE_FIELDS, 'sleepHours', 'positiveMoment'] as const;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .transform(removeUnstorableCharacters)
    .refine(text => text.length <= maxLength || countCodePoints(text) <= maxLength);
}

function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).refine(text => text.trim() !== '');
}

const idSchema = z.guid().toLowerCase();
const dateSchema = z.string().refine(date => isLocalDate(date) && date >= EARLIEST_IMPORT_DATE);
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(instant => new Date(instant).toISOString());
const levelSchema = z.literal(LEVELS).nullable();

const checkInSchema = z
  .object({
    localDate: dateSchema,
    kind: z.enum(['quick', 'full', 'imported']),
    mood: levelSchema,
    sleepHours: z.number().min(0).max(24).multipleOf(0.5).nullable(),
    sleepQuality: levelSchema,
    energyBalance: levelSchema,
    calm: levelSchema,
    focus: levelSchema,
    connection: levelSchema,
    positiveMoment: z.boolean().nullable(),
    positiveText: createTextSchema(LIMITS.positiveTextLength).nullable(),
    stressors: z.array(createRequiredTextSchema(LIMITS.stressorLength)).max(LIMITS.stressorCount),
    note: createTextSchema(LIMITS.noteBodyLength).nullable(),
    supportRequested: z.boolean(),
    createdAt: instantSchema,
  })
  .superRefine((checkIn, context) => {
    const missingField = ANSWER_FIELDS.find(field => checkIn[field] === null);
    if (missingField && checkIn.kind !== 'imported') {
      context.addIssue({ code: 'custom', path: [missingField] });
    }
  });

const noteSchema = z.object({
  id: idSchema,
  localDate: dateSchema,
  title: createTextSchema(LIMITS.noteTitleLength).nullable(),
  body: createRequiredTextSchema(LIMITS.noteBodyLength),
  audioKey: idSchema.nullable(),
  audioSeconds: z.int().min(0).max(LIMITS.recordingSeconds).nullable(),
  createdAt: instantSchema,
});

const habitSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(LIMITS.habitNameLength),
  type: z.enum(HABIT_TYPES),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const habitLogSchema = z.object({
  habitId: idSchema,
  localDate: dateSchema,
  done: z.boolean(),
  createdAt: instantSchema,
});

const recordingSchema = z.object({ audioKey: idSchema, url: z.string(), expiresAt: instantSchema });

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const listSchema = z.array(z.unknown());
const fileSchema = z.object({
  checkIns: listSchema,
  notes: listSchema,
  habits: listSchema,
  habitLogs: listSchema,
  recordings: listSchema,
});

function checkUniqueKeys(keys: string[], itemName: string): void {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) {
      throw new ImportError(`${itemName} ${index + 1} repeats an earlier one. Remove one of them.`);
    }
    seenKeys.add(key);
  }
}

function checkIntegrity({ checkIns, notes, habits, habitLogs }: ImportRecords): void {
  const habitIds = habits.map(habit => habit.id);
  const checkInKeys = checkIns.map(checkIn => checkIn.localDate);
  const noteIds = notes.map(note => note.id);
  const habitLogKeys = habitLogs.map(log => `${log.habitId}/${log.localDate}`);
  checkUniqueKeys(checkInKeys, 'Check-in');
  checkUniqueKeys(noteIds, 'Note');
  checkUniqueKeys(habitIds, 'Habit');
  checkUniqueKeys(habitLogKeys, 'Habit tick');

  const habitIdSet = new Set(habitIds);
  const orphanIndex = habitLogs.findIndex(log => !habitIdSet.has(log.habitId));
  if (orphanIndex !== -1) {
    throw new ImportError(
      `Habit tick ${orphanIndex + 1} belongs to a habit that is not in the file. Export the file again and choose the new copy.`,
    );
  }
}

/** Parses the decoded JSON of an Evenday data export (docs/export-format.md). */
export async function parseEvendayJson(json: unknown): Promise<EvendaySource> {
  if (parseValue(versionSchema, json, 'This Evenday file').formatVersion > FORMAT_VERSION) {
    throw new ImportError(
      'This file is from a newer version of Evenday. Update the app, then import it again.',
    );
  }
  const file = parseValue(fileSchema, json, 'This Evenday file');
  const records: ImportRecords = {
    checkIns: await parseItems(checkInSchema, file.checkIns, 'Check-in'),
    notes: await parseItems(noteSchema, file.notes, 'Note'),
    habits: await parseItems(habitSchema, file.habits, 'Habit'),
    habitLogs: await parseItems(habitLogSchema, file.habitLogs, 'Habit tick'),
  };
  checkIntegrity(records);
  const recordings = await parseItems(recordingSchema, file.recordings, 'Recording');
  return { format: 'evenday', records, recordings };
}
