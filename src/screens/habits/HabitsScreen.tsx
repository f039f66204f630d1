import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { IconButton } from '../../components/IconButton';
import { JournalQuery } from '../../components/JournalQuery';
import { ListScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { groupDoneDates, RECENT_DAY_COUNT } from '../../domain/habits';
import { getTrailingRange } from '../../domain/localDate';
import { useHabitLogs, useHabits } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { HabitCard } from './HabitCard';
import { NoHabits } from './NoHabits';

export function HabitsScreen() {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const range = getTrailingRange(useToday(), RECENT_DAY_COUNT);
  const habitsQuery = useHabits();
  const logsQuery = useHabitLogs(range);
  const habits = habitsQuery.isSuccess && logsQuery.isSuccess ? habitsQuery.data : [];
  const activeHabits = habits.filter(habit => habit.archivedAt === null);
  const archivedHabits = habits.filter(habit => habit.archivedAt !== null);
  const doneDates = groupDoneDates(logsQuery.data ?? []);

  const createHabit = () => navigation.navigate('HabitEditor');
  const addButton = (
    <IconButton icon="plus" accessibilityLabel="Add a habit" onPress={createHabit} />
  );

  return (
    <ListScreen
      header={<TabHeader title="Habits" actions={addButton} />}
      onRefresh={syncNow}
      data={activeHabits}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={habit => habit.id}
      renderItem={({ item: habit }) => (
        <HabitCard habit={habit} range={range} doneDates={doneDates.get(habit.id) ?? []} />
      )}
      ListHeaderComponent={
        activeHabits.length > 0 ? <HelperText>Tick what happened today.</HelperText> : undefined
      }
      ListEmptyComponent={
        <JournalQuery queries={[habitsQuery, logsQuery]} skeletonHeights={[134, 134, 134]}>
          {() => <NoHabits archivedHabits={archivedHabits} onCreate={createHabit} />}
        </JournalQuery>
      }
      ListFooterComponent={
        archivedHabits.length > 0 ? (
          <Button
            label={`Archived habits (${archivedHabits.length})`}
            variant="plain"
            onPress={() => navigation.navigate('ArchivedHabits')}
          />
        ) : undefined
      }
    />
  );
}
