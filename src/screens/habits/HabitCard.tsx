import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { HabitTile } from '../../components/HabitTile';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { HABIT_TYPE_LABELS, RECENT_DAY_COUNT } from '../../domain/habits';
import { listDates } from '../../domain/localDate';
import type { DateRange, LocalDate } from '../../domain/localDate';
import type { Habit } from '../../domain/records';
import { useScreenSize } from '../../hooks/useScreenSize';
import { radii, sizes, spacing } from '../../theme';
import { HabitDays } from './HabitDays';
import { useHabitTick } from './useHabitTick';

interface Props {
  habit: Habit;
  /** The recent days; the last is today. */
  range: DateRange;
  doneDates: LocalDate[];
}

/** Compares dates by value, so that a tick renders only its own card. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.habit === next.habit &&
    previous.range.to === next.range.to &&
    previous.doneDates.join() === next.doneDates.join()
  );
}

export const HabitCard = memo(function HabitCard({ habit, range, doneDates }: Props) {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const tickHabit = useHabitTick();
  const isDoneToday = doneDates.includes(range.to);
  const { isNarrow } = useScreenSize();
  const period = `${isNarrow || isLargeText ? '' : 'the last '}${RECENT_DAY_COUNT} days`;
  const typeLabel = HABIT_TYPE_LABELS[habit.type];
  // A count of zero would read as a reproach.
  const summary =
    doneDates.length > 0 ? `${typeLabel} · ${doneDates.length} of ${period}` : typeLabel;

  const toggleDate = (localDate: LocalDate) =>
    tickHabit({ habitId: habit.id, localDate, done: !doneDates.includes(localDate) });

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={`Edit ${habit.name}, ${summary}`}
          onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
          style={[styles.row, styles.flexible]}
        >
          {!isLargeText && <HabitTile type={habit.type} size={sizes.touchTarget} />}
          <View style={styles.flexible}>
            <Text variant="subheading">{habit.name}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isDoneToday}
          aria-label={`${habit.name}, today`}
          onPress={() => toggleDate(range.to)}
          style={[styles.tick, isDoneToday && styles.doneTick]}
        >
          {isDoneToday && <Icon name="check" size={26} color={colors.onAccent} />}
        </Touchable>
      </View>
      <HabitDays
        habit={habit}
        dates={listDates(range)}
        doneDates={doneDates}
        onToggle={toggleDate}
      />
    </Card>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  flexible: { flex: 1 },
  tick: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  doneTick: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
