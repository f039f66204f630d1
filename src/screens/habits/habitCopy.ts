import type { HabitFormValues } from '../../domain/habits';
import type { HabitType } from '../../domain/records';

export const HABIT_TYPE_DESCRIPTIONS: Record<HabitType, string> = {
  build: 'Something to do more of',
  reduce: 'Something to do less of',
  observe: 'Something to simply notice',
};

export const SUGGESTED_HABITS: HabitFormValues[] = [
  { name: 'Time outside', type: 'build' },
  { name: 'Late scrolling', type: 'reduce' },
  { name: 'Afternoon coffee', type: 'observe' },
];
