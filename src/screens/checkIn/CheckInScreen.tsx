import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useOpenedCheckIn } from '../../hooks/useOpenedCheckIn';
import { useHabits } from '../../hooks/useRecords';
import type { ScreenProps } from '../routes';
import { CheckInFlow } from './CheckInFlow';

/** Loads the saved check-in and any draft, then starts the flow. */
export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>) {
  const openedQuery = useOpenedCheckIn(params);
  const habitsQuery = useHabits();
  // Unreadable habits leave out the habits page, and do not prevent a check-in.
  if (openedQuery.data && habitsQuery.isFetched) {
    const habits = habitsQuery.data?.filter(habit => habit.archivedAt === null) ?? [];
    return <CheckInFlow openedCheckIn={openedQuery.data} habits={habits} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <JournalQuery queries={[openedQuery]} skeletonHeights={[]}>
        {() => null}
      </JournalQuery>
    </Screen>
  );
}
