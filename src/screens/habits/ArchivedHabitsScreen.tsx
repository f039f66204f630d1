import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HabitTile } from '../../components/HabitTile';
import { JournalQuery } from '../../components/JournalQuery';
import { ListRow } from '../../components/List';
import { ListScreen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useLocalTime } from '../../contexts/LocalTimeContext';
import { HABIT_TYPE_LABELS } from '../../domain/habits';
import { getLocalTime } from '../../domain/localDate';
import type { Habit } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { useHabits } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { DeleteHabitDialog } from './DeleteHabitDialog';
import { useHabitActions } from './useHabitActions';

type ArchivedHabit = Habit & { archivedAt: string };

function isArchived(habit: Habit): habit is ArchivedHabit {
  return habit.archivedAt !== null;
}

function ArchivedHabitCard({ habit, onDelete }: { habit: ArchivedHabit; onDelete: () => void }) {
  const { timeZone } = useLocalTime();
  const { formatDate } = useFormatter();
  const { restoreHabit } = useHabitActions();
  const archivedDate = getLocalTime(Date.parse(habit.archivedAt), timeZone).date;
  return (
    <Card style={styles.card}>
      <ListRow
        label={habit.name}
        description={`${HABIT_TYPE_LABELS[habit.type]} · Archived ${formatDate(archivedDate, 'medium')}`}
        leading={<HabitTile type={habit.type} size={40} />}
      />
      <ButtonRow
        actions={[
          {
            label: 'Restore',
            accessibilityLabel: `Restore ${habit.name}`,
            variant: 'tonal',
            onPress: () => void restoreHabit(habit),
          },
          {
            label: 'Delete',
            accessibilityLabel: `Delete ${habit.name}`,
            variant: 'plainDanger',
            onPress: onDelete,
          },
        ]}
      />
    </Card>
  );
}

export function ArchivedHabitsScreen({ navigation }: ScreenProps<'ArchivedHabits'>) {
  const habitsQuery = useHabits();
  const [habitToDelete, setHabitToDelete] = useState<Habit | null>(null);
  return (
    <>
      <ListScreen
        header={<StackHeader title="Archived habits" />}
        data={habitsQuery.data?.filter(isArchived) ?? []}
        keyExtractor={habit => habit.id}
        renderItem={({ item: habit }) => (
          <ArchivedHabitCard habit={habit} onDelete={() => setHabitToDelete(habit)} />
        )}
        ListEmptyComponent={
          <JournalQuery queries={[habitsQuery]} skeletonHeights={[120, 120]}>
            {() => (
              <EmptyState
                icon="archive-outline"
                title="Nothing archived"
                message="A habit that you archive rests here, with its history, until you want it back."
                action={{ label: 'Back to habits', onPress: navigation.goBack }}
              />
            )}
          </JournalQuery>
        }
      />
      <DeleteHabitDialog habit={habitToDelete} onClose={() => setHabitToDelete(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: spacing.gap, gap: 2 },
});
