import type { AreaId } from '../domain/areas';
import type { HabitType } from '../domain/records';

/** `colorArea` names the entry of `Theme.areaColors` whose colours the habit type uses. */
export const habitTypeStyles = {
  build: { icon: 'sprout', colorArea: 'calm' },
  reduce: { icon: 'trending-down', colorArea: 'sleep' },
  observe: { icon: 'eye-outline', colorArea: 'focus' },
} as const satisfies Record<HabitType, { icon: string; colorArea: AreaId }>;
