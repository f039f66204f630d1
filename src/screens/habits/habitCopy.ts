import type { HabitFormValues } from '../../domain/habits';
import type { HabitType } from '../../domain/records';

export const HABIT_TYPE_DESCRIPTIONS: Record<HabitType, string> = {
  build: 'Something you’d like more of',
  reduce: 'Something you’d like less of',
  observe: 'Something you’re curious about',
};

export const SUGGESTED_HABITS: HabitFormValues[] = [
  { name: 'Time outside', type: 'build' },
  { name: 'Late scrolling', type: 'reduce' },
  { name: 'Afternoon coffee', type: 'observe' },
];
