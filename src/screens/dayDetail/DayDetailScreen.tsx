import { Button } from '../../components/Button';
import { FirstSyncCard } from '../../components/FirstSyncCard';
import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useCheckIns, useHabitLogs, useHabits, useNotes } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../routes';
import { CheckInMenu } from './CheckInMenu';
import { CheckInSummary } from './CheckInSummary';
import { DayHabits } from './DayHabits';
import { DayNotes } from './DayNotes';
import { MissedDayCard } from './MissedDayCard';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>) {
  const { localDate } = route.params;
  const today = useToday();
  const { formatDate } = useFormatter();
  const syncNow = useSyncNow();
  const range = { from: localDate, to: localDate };
  const checkInsQuery = useCheckIns(range);
  const notesQuery = useNotes(range);
  const habitsQuery = useHabits();
  const logsQuery = useHabitLogs(range);

  const checkIn = checkInsQuery.data?.[0];
  const isFuture = localDate > today;
  const header = (
    <StackHeader
      overline={formatDate(localDate, 'weekday')}
      title={formatDate(localDate, 'medium')}
      actions={checkIn && <CheckInMenu checkIn={checkIn} />}
    />
  );
  const editButton = checkIn && (
    <Button
      label="Edit check-in"
      icon="pencil-outline"
      variant="tonal"
      onPress={() => navigation.navigate('CheckIn', { kind: 'quick', localDate })}
    />
  );
  return (
    <Screen header={header} footer={editButton} onRefresh={syncNow}>
      <FirstSyncCard />
      <JournalQuery
        queries={[checkInsQuery, notesQuery, habitsQuery, logsQuery]}
        skeletonHeights={[108, 370, 110]}
      >
        {(_checkIns, notes, habits, logs) => (
          <>
            {checkIn && <CheckInSummary checkIn={checkIn} />}
            {!checkIn && !isFuture && <MissedDayCard localDate={localDate} />}
            <DayNotes localDate={localDate} notes={notes} canAddNote={!isFuture} />
            {!isFuture && <DayHabits localDate={localDate} habits={habits} logs={logs} />}
          </>
        )}
      </JournalQuery>
    </Screen>
  );
}
