import { z } from 'zod';

import type { LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { parseDateColumn } from './dateColumn';
import type { MoodEntry, MoodLogSource } from './importSource';
import { cleanText, normalizeLabel } from './importText';
import { parseItems, parseValue } from './jsonValidation';

const RATING_LEVELS = new Map<string, Level>([
  ['extremely_bad', 1],
  ['very_bad', 1],
  ['bad', 2],
  ['neutral', 3],
  ['good', 4],
  ['very_good', 5],
  ['extremely_good', 5],
]);

const ratingSchema = z
  .string()
  .transform(normalizeLabel)
  .refine(rating => RATING_LEVELS.has(rating));
// Older files repeat a tag's title in each item.
const tagsSchema = z.array(z.object({ id: z.string(), title: z.string().nullish() })).nullish();

const fileSchema = z.object({
  // Older files key their items by date.
  items: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
  tags: tagsSchema,
  settings: z.object({ tags: tagsSchema }).nullish(),
});

const itemSchema = z.object({
  date: z.string(),
  dateTime: z.string().nullish(),
  rating: ratingSchema,
  message: z.string().nullish(),
  tags: tagsSchema,
  sleep: z.object({ quality: ratingSchema.nullish() }).nullish(),
  emotions: z.array(z.unknown()).nullish(),
});

/** Parses the decoded JSON of a Pixy export. */
export async function parsePixyJson(json: unknown, today: LocalDate): Promise<MoodLogSource> {
  const file = parseValue(fileSchema, json, 'This Pixy file');
  const items = await parseItems(itemSchema, Object.values(file.items), 'Entry');
  const dates = await parseDateColumn(
    items.map(item => item.date),
    today,
    index => `Entry ${index + 1}`,
  );
  const tags = [...(file.settings?.tags ?? []), ...(file.tags ?? [])];
  const tagTitles = new Map(tags.map(tag => [tag.id, tag.title]));

  const entries = await mapInChunks(items, (item, index): MoodEntry => {
    const timestamp = Date.parse(item.dateTime?.replace(' ', 'T') ?? '');
    return {
      localDate: dates[index] as LocalDate,
      timestamp: Number.isNaN(timestamp) ? null : timestamp,
      moodLabel: item.rating,
      sleepQuality: RATING_LEVELS.get(item.sleep?.quality ?? '') ?? null,
      activities: (item.tags ?? []).map(tag => cleanText(tagTitles.get(tag.id) ?? tag.title ?? '')),
      title: '',
      text: cleanText(item.message ?? ''),
    };
  });

  const ignoredFields: string[] = [];
  if (items.some(item => item.emotions?.length)) ignoredFields.push('emotions');
  if (entries.some(entry => entry.activities.includes('')))
    ignoredFields.push('tags without a name');

  return { format: 'pixy', entries, knownMoodLevels: RATING_LEVELS, ignoredFields };
}
