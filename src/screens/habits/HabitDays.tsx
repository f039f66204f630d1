import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { LocalDate } from '../../domain/localDate';
import type { Habit } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, habitTypeStyles, sizes } from '../../theme';

interface Props {
  habit: Habit;
  dates: LocalDate[];
  doneDates: LocalDate[];
  onToggle: (localDate: LocalDate) => void;
}

/** One checkbox per date, in the colour of the habit's type. */
export function HabitDays({ habit, dates, doneDates, onToggle }: Props) {
  const { areaColors, colors } = useTheme();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { color, tintSource } = areaColors[habitTypeStyles[habit.type].colorArea];
  return (
    <View style={styles.row}>
      {dates.map(date => {
        const isDone = doneDates.includes(date);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isDone}
            aria-label={`${habit.name}, ${formatDate(date, 'long')}`}
            onPress={() => onToggle(date)}
            style={[styles.day, isDone && { backgroundColor: applyOpacity(tintSource, 0.24) }]}
          >
            <Text variant="captionStrong" color={isDone ? 'text' : 'textSecondary'} maxScale={1.4}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <Icon
              name={isDone ? 'check-bold' : 'circle-small'}
              size={13}
              color={isDone ? color : colors.inputBorder}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 5 },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
}));
