import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstSyncCard } from '../../components/FirstSyncCard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { AreaId } from '../../domain/areas';
import { getStartOfMonth, getYear, setYear } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { MonthView } from './MonthView';
import { NoteList } from './NoteList';
import { YearView } from './YearView';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'notes', label: 'Notes' },
] as const;

type ViewName = (typeof VIEW_OPTIONS)[number]['value'];

export function HistoryScreen() {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const currentMonth = getStartOfMonth(useToday());
  const [view, setView] = useState<ViewName>('month');
  const [area, setArea] = useState<AreaId>('mood');
  // Null follows the current month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const month = selectedMonth ?? currentMonth;

  function selectMonth(nextMonth: Month): void {
    setSelectedMonth(nextMonth < currentMonth ? nextMonth : null);
  }

  const searchButton = (
    <IconButton
      icon="magnify"
      accessibilityLabel="Search"
      onPress={() => navigation.navigate('Search')}
    />
  );
  const header = (
    <>
      <TabHeader title="History" actions={searchButton} />
      <View style={styles.views}>
        <SegmentedControl
          accessibilityLabel="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        <FirstSyncCard />
      </View>
    </>
  );

  const calendarView =
    view === 'month' ? (
      <MonthView month={month} onMonthChange={selectMonth} />
    ) : (
      <YearView
        year={getYear(month)}
        area={area}
        onYearChange={year => selectMonth(setYear(month, year))}
        onAreaChange={setArea}
        onMonthPress={pressedMonth => {
          selectMonth(pressedMonth);
          setView('month');
        }}
      />
    );

  if (view === 'notes') return <NoteList header={header} onRefresh={syncNow} />;
  return (
    <Screen header={header} onRefresh={syncNow} scrollKey={view}>
      {calendarView}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.tight },
});
