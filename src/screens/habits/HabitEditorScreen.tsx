import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { LIMITS } from '../../domain/limits';
import type { Habit } from '../../domain/records';
import { useHabits } from '../../hooks/useRecords';
import type { ScreenProps } from '../routes';
import { HabitForm } from './HabitForm';

const LIMIT_REACHED = {
  title: `You have ${LIMITS.habitCount} habits`,
  message: 'That’s the most a journal can hold, archived ones included. Delete one to add another.',
};

const HABIT_MISSING = {
  title: 'This habit isn’t here',
  message: 'It may have been deleted on another device.',
};

/** Decides from `habits` as they were on opening, so that a save or a sync never closes the form. */
function HabitEditor({ habits, habitId }: { habits: Habit[]; habitId?: string }) {
  const navigation = useNavigation();
  const [openedHabits] = useState(habits);
  const habit = [...habits, ...openedHabits].find(({ id }) => id === habitId);
  if (habit || (!habitId && openedHabits.length < LIMITS.habitCount)) {
    return <HabitForm habit={habit} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="sprout"
        {...(habitId ? HABIT_MISSING : LIMIT_REACHED)}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function HabitEditorScreen({ route: { params } }: ScreenProps<'HabitEditor'>) {
  const habitsQuery = useHabits();
  if (habitsQuery.data) return <HabitEditor habits={habitsQuery.data} habitId={params?.habitId} />;
  return (
    <Screen header={<StackHeader />}>
      <JournalQuery queries={[habitsQuery]} skeletonHeights={[104, 190]}>
        {() => null}
      </JournalQuery>
    </Screen>
  );
}
