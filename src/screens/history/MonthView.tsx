import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BelowFold } from '../../components/BelowFold';
import { Card } from '../../components/Card';
import { JournalQuery } from '../../components/JournalQuery';
import { ModalSheet } from '../../components/Sheet';
import { getStartOfMonth, getYear, MIN_YEAR, shiftMonth } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useMonthHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useToday';
import { CalendarSkeleton } from './CalendarSkeleton';
import { MonthDayList } from './MonthDayList';
import { MonthGrid } from './MonthGrid';
import { PeriodHeader } from './PeriodHeader';
import { MonthPicker } from './PeriodPickers';

interface Props {
  month: Month;
  onMonthChange: (month: Month) => void;
}

export function MonthView({ month, onMonthChange }: Props) {
  const { formatDate } = useFormatter();
  const currentMonth = getStartOfMonth(useToday());
  const historyQuery = useMonthHistory(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const history = historyQuery.data;
  // The list lies below the calendar, so it is drawn a frame later.
  const listedHistory = useDeferredValue(history);
  return (
    <>
      <Card style={styles.card}>
        <PeriodHeader
          title={formatDate(history?.month ?? month, 'monthYear')}
          unit="month"
          hasPrevious={getYear(shiftMonth(month, -1)) >= MIN_YEAR}
          hasNext={month < currentMonth}
          onStep={direction => onMonthChange(shiftMonth(month, direction))}
          onTitlePress={() => setIsPickerOpen(true)}
        />
        {historyQuery.isPending && (
          <CalendarSkeleton rowCount={5} columnCount={7} cellHeight={38} />
        )}
        {history && <MonthGrid {...history} />}
      </Card>
      <JournalQuery queries={[historyQuery]} skeletonHeights={[68, 68, 68]}>
        {loadedHistory => (
          <BelowFold>
            <MonthDayList {...(listedHistory ?? loadedHistory)} />
          </BelowFold>
        )}
      </JournalQuery>
      <ModalSheet
        isVisible={isPickerOpen}
        title="Go to a month"
        onClose={() => setIsPickerOpen(false)}
      >
        <MonthPicker
          value={month}
          onSelect={selectedMonth => {
            setIsPickerOpen(false);
            onMonthChange(selectedMonth);
          }}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 8, gap: 0 },
});
