import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import type { AreaId } from '../../domain/areas';
import { DAYS_PER_WEEK, listWeeks } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import type { LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { describeLevels } from '../../domain/yearLevels';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useWeekStart } from '../../hooks/useWeekStart';
import { levelColors } from '../../theme';

const CELL_PITCH = 14;
const CELL_OUTLINE = 'h4q4 0 4 4v4q0 4-4 4h-4q-4 0-4-4v-4q0-4 4-4z';
const WIDTH = DAYS_PER_WEEK * CELL_PITCH;
const HEIGHT = 6 * CELL_PITCH;

interface Props {
  month: Month;
  area: AreaId;
  levelsByDate: Map<LocalDate, Level>;
  onPress: (month: Month) => void;
}

/** Draws all days of one colour as a single path, so that a year needs few native views. */
export const YearMonth = memo(function YearMonth({ month, area, levelsByDate, onPress }: Props) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  // Among coloured days, the stronger tone would pass for level 1.
  const emptyColor = levelsByDate.size === 0 ? colors.border : colors.inset;
  const levels: Level[] = [];
  const pathsByColor = new Map<string, string>();
  listWeeks(month, useWeekStart()).forEach((week, row) =>
    week.forEach((date, column) => {
      if (date === null) return;
      const level = levelsByDate.get(date);
      if (level) levels.push(level);
      const color = level ? levelColors[level] : emptyColor;
      const cellPath = `M${column * CELL_PITCH + 5} ${row * CELL_PITCH + 1}${CELL_OUTLINE}`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
    }),
  );
  return (
    <Touchable
      aria-label={`${formatDate(month, 'monthYear')}, ${describeLevels(levels, area)}`}
      disabled={month > today}
      onPress={() => onPress(month)}
      style={styles.month}
    >
      <Text variant="small" color="textSecondary" maxScale={1.2}>
        {formatDate(month, 'month')}
      </Text>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[...pathsByColor].map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  month: { width: '33.3%', paddingHorizontal: 7, paddingTop: 5, gap: 1 },
  drawing: { aspectRatio: WIDTH / HEIGHT },
});
