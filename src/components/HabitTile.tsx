import { useTheme } from '../contexts/ThemeContext';
import type { HabitType } from '../domain/records';
import { habitTypeStyles } from '../theme';
import { IconTile } from './IconTile';

export function HabitTile({ type, size }: { type: HabitType; size?: number }) {
  const { areaColors } = useTheme();
  const { icon, colorArea } = habitTypeStyles[type];
  return <IconTile icon={icon} size={size} {...areaColors[colorArea]} />;
}
