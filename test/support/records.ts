import { randomUUID } from 'node:crypto';

import type { LocalDate } from '../../src/domain/localDate';
import type { CheckInContent, HabitContent, NoteContent } from '../../src/domain/records';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';

/** Returns a quick check-in with every scale at 3 and 7 hours of sleep. */
export function buildCheckIn(
  localDate: LocalDate,
  overrides: Partial<CheckInContent> = {},
): CheckInContent {
  return buildDailyCheckIns(localDate, [overrides])[0]!;
}

/** Returns an imported check-in whose only answer is a mood of 3. */
export function buildImportedCheckIn(localDate: LocalDate): CheckInContent {
  return buildCheckIn(localDate, {
    kind: 'imported',
    sleepHours: null,
    sleepQuality: null,
    energyBalance: null,
    calm: null,
    focus: null,
    connection: null,
    positiveMoment: null,
  });
}

export function buildNote(localDate: LocalDate, overrides: Partial<NoteContent> = {}): NoteContent {
  const defaults = { title: null, body: 'A quiet evening.', audioKey: null, audioSeconds: null };
  return { id: randomUUID(), localDate, ...defaults, ...overrides };
}

export function buildHabit(overrides: Partial<HabitContent> = {}): HabitContent {
  return { id: randomUUID(), name: 'Evening walk', type: 'build', archivedAt: null, ...overrides };
}
