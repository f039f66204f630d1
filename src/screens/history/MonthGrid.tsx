import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { DAYS_PER_WEEK, getDayOfMonth, listWeeks } from '../../domain/calendar';
import { describeDayMarker } from '../../domain/journalDays';
import { addDays, getStartOfWeek } from '../../domain/localDate';
import type { LocalDate } from '../../domain/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import type { MonthHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useToday';
import { useWeekStart } from '../../hooks/useWeekStart';
import { applyOpacity, sizes } from '../../theme';
import { DayMarker } from './DayMarker';

const MARKER_SIZE = 28;

/** Cells are keyed by position, so that a month change updates their views in place. */
export const MonthGrid = memo(function MonthGrid({ month, days }: MonthHistory) {
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatter();
  const weekStart = useWeekStart();
  const weeks = listWeeks(month, weekStart);
  const startOfNextWeek = addDays(getStartOfWeek(today, weekStart), DAYS_PER_WEEK);
  const daysByDate = new Map(days.map(day => [day.date, day]));

  function renderCell(date: LocalDate | null, column: number) {
    if (date === null) return <View key={column} style={styles.cell} />;
    const day = daysByDate.get(date);
    const isToday = date === today;
    // After travel westward, a record can be dated later than today.
    const isDisabled = date > today && !day;
    const isInFutureWeek = date >= startOfNextWeek;
    const name = `${isToday ? 'Today, ' : ''}${formatDate(date, 'long')}`;
    return (
      <Touchable
        key={column}
        aria-label={isDisabled ? name : `${name}, ${describeDayMarker(day)}`}
        disabled={isDisabled}
        onPress={() => navigation.navigate('DayDetail', { localDate: date })}
        style={[styles.cell, isToday && styles.today, isInFutureWeek && styles.futureCell]}
      >
        <Text
          variant={isToday ? 'captionStrong' : 'caption'}
          color={isToday ? 'accentText' : 'text'}
          maxScale={1.4}
        >
          {getDayOfMonth(date)}
        </Text>
        {day && <DayMarker day={day} size={MARKER_SIZE} />}
        {!day && !isDisabled && <View style={styles.emptyMarker} />}
        {day?.checkIn && day.notes.length > 0 && <View style={styles.noteDot} />}
      </Touchable>
    );
  }

  // The second week always lies inside the month.
  const weekdayDates = weeks[1]?.flatMap(date => date ?? []) ?? [];
  return (
    <>
      <View aria-hidden style={styles.week}>
        {weekdayDates.map((date, column) => (
          <Text
            key={column}
            variant="small"
            color="textSecondary"
            maxScale={1.4}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4, textAlign: 'center' },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingTop: 3,
    paddingBottom: 5,
  },
  futureCell: { paddingTop: 13 },
  today: { borderRadius: 14, backgroundColor: colors.panel },
  emptyMarker: {
    width: MARKER_SIZE - 2,
    height: MARKER_SIZE - 2,
    margin: 1,
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.inputBorder, 0.6),
  },
  noteDot: {
    position: 'absolute',
    left: '50%',
    bottom: 3,
    width: 10,
    height: 10,
    marginLeft: 6,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
