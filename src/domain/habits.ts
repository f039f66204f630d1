import { z } from 'zod';

import { LIMITS } from './limits';
import type { LocalDate } from './localDate';
import type { HabitLogContent, HabitType } from './records';
import { describeExcessLength } from './text';

export const HABIT_TYPES = ['build', 'reduce', 'observe'] as const satisfies HabitType[];

export const HABIT_TYPE_LABELS: Record<HabitType, string> = {
  build: 'Build',
  reduce: 'Reduce',
  observe: 'Observe',
};

/** The number of days, ending today, that the Habits tab shows. */
export const RECENT_DAY_COUNT = 7;

export const habitFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your habit a name.')
    .superRefine((name, context) => {
      const message = describeExcessLength(name, LIMITS.habitNameLength);
      if (message) context.addIssue(message);
    }),
  type: z.enum(HABIT_TYPES),
});

export type HabitFormValues = z.infer<typeof habitFormSchema>;

/** Returns the dates on which each habit happened, by habit id. */
export function groupDoneDates(logs: HabitLogContent[]): Map<string, LocalDate[]> {
  const doneDates = new Map<string, LocalDate[]>();
  for (const { habitId, localDate, done } of logs) {
    if (done) doneDates.set(habitId, [...(doneDates.get(habitId) ?? []), localDate]);
  }
  return doneDates;
}
