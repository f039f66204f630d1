import type { Level } from './records';

export const SCALE_FIELDS = [
  'mood',
  'sleepQuality',
  'energyBalance',
  'calm',
  'focus',
  'connection',
] as const;

/** A check-in field answered on the five-point scale. */
export type ScaleField = (typeof SCALE_FIELDS)[number];
export type NumericField = ScaleField | 'sleepHours';

export const AREA_IDS = [
  'sleep',
  'mood',
  'energyBalance',
  'calm',
  'focus',
  'connection',
  'positiveMoments',
] as const;

export type AreaId = (typeof AREA_IDS)[number];

export const MOOD_FIRST_AREA_IDS: readonly AreaId[] = [
  'mood',
  ...AREA_IDS.filter(area => area !== 'mood'),
];

export interface Area {
  name: string;
  shortName: string;
  /** Empty for positive moments, whose answer is a boolean. */
  fields: readonly NumericField[];
}

export const AREAS: Record<AreaId, Area> = {
  sleep: { name: 'Sleep', shortName: 'Sleep', fields: ['sleepHours', 'sleepQuality'] },
  mood: { name: 'Mood', shortName: 'Mood', fields: ['mood'] },
  energyBalance: { name: 'Energy balance', shortName: 'Energy', fields: ['energyBalance'] },
  calm: { name: 'Calm', shortName: 'Calm', fields: ['calm'] },
  focus: { name: 'Focus', shortName: 'Focus', fields: ['focus'] },
  connection: { name: 'Connection', shortName: 'Connection', fields: ['connection'] },
  positiveMoments: { name: 'Positive moments', shortName: 'Moments', fields: [] },
};

export const LEVEL_LABELS: Record<ScaleField, Record<Level, string>> = {
  mood: { 1: 'Very low', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' },
  sleepQuality: {
    1: 'Slept very poorly',
    2: 'Slept poorly',
    3: 'Slept okay',
    4: 'Slept well',
    5: 'Slept very well',
  },
  energyBalance: { 1: 'Drained', 2: 'Running low', 3: 'Getting by', 4: 'Steady', 5: 'Balanced' },
  calm: { 1: 'Very tense', 2: 'Tense', 3: 'In between', 4: 'Calm', 5: 'Very calm' },
  focus: { 1: 'Scattered', 2: 'Distracted', 3: 'Okay', 4: 'Focused', 5: 'Very focused' },
  connection: { 1: 'Very distant', 2: 'Distant', 3: 'In between', 4: 'Close', 5: 'Very close' },
};

export function getFieldArea(field: NumericField): AreaId {
  return field === 'sleepHours' || field === 'sleepQuality' ? 'sleep' : field;
}

/** Formats 7.5 as "7 h 30 min" and 6 as "6 h", with no-break spaces. */
export function formatSleepHours(hours: number): string {
  const totalMinutes = Math.round(hours * 60);
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}\u00A0h${minutes === 0 ? '' : `\u00A0${minutes}\u00A0min`}`;
}

/** Formats a stored answer: a duration for `sleepHours`, otherwise the level's label. */
export function formatAnswer(field: NumericField, value: number): string {
  return field === 'sleepHours' ? formatSleepHours(value) : LEVEL_LABELS[field][value as Level];
}

export function formatPositiveMoment(positiveMoment: boolean, { isToday = false } = {}): string {
  if (positiveMoment) return 'Yes';
  return isToday ? 'Not today' : 'No';
}
