import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { SectionHeader } from '../../components/SectionHeader';
import { getMonthRange, getStartOfMonth } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import { formatDayName, getDayPreview } from '../../domain/journalDays';
import { useFormatter } from '../../hooks/useFormatter';
import type { MonthHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useToday';
import { DayMarker } from './DayMarker';

const COLLAPSED_DAY_COUNT = 4;
const MARKER_SIZE = 40;

export const MonthDayList = memo(function MonthDayList({ month, days }: MonthHistory) {
  const navigation = useNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const [expandedMonth, setExpandedMonth] = useState<Month | null>(null);
  const isCurrentMonth = month === getStartOfMonth(today);
  const monthName = formatter.formatDate(month, 'month');

  if (days.length === 0) {
    const localDate = isCurrentMonth ? today : getMonthRange(month).to;
    return (
      <LinkCard
        leading={<IconTile icon="calendar-plus" size={MARKER_SIZE} />}
        title={isCurrentMonth ? 'Your days will gather here' : `Nothing from ${monthName} yet`}
        subtitle="Tap a day to add a check-in or a note."
        onPress={() => navigation.navigate('DayDetail', { localDate })}
      />
    );
  }

  const visibleDays = month === expandedMonth ? days : days.slice(0, COLLAPSED_DAY_COUNT);
  const showAllAction = { label: 'Show all', onPress: () => setExpandedMonth(month) };
  return (
    <>
      <SectionHeader
        title={isCurrentMonth ? 'Recent days' : `Days in ${monthName}`}
        action={visibleDays.length < days.length ? showAllAction : undefined}
      />
      {visibleDays.map((day, index) => (
        <LinkCard
          key={index}
          leading={<DayMarker day={day} size={MARKER_SIZE} />}
          title={formatDayName(day.date, today, formatter)}
          subtitle={getDayPreview(day)}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('DayDetail', { localDate: day.date })}
        />
      ))}
    </>
  );
});
