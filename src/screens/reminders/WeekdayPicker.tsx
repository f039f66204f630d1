import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { addDays, getStartOfWeek, getWeekday, listDates } from '../../domain/localDate';
import type { Weekday } from '../../domain/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useWeekStart } from '../../hooks/useWeekStart';
import { radii, sizes } from '../../theme';

interface Props {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: Props) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const firstDate = getStartOfWeek(useToday(), useWeekStart());
  return (
    <View role="group" aria-label="Days" style={styles.row}>
      {listDates({ from: firstDate, to: addDays(firstDate, 6) }).map(date => {
        const weekday = getWeekday(date);
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekday')}
            onPress={() =>
              onChange(
                isSelected ? weekdays.filter(other => other !== weekday) : [...weekdays, weekday],
              )
            }
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} maxScale={1.4}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4, paddingBottom: 14 },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
