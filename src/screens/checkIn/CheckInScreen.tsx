import { StyleSheet, View } from 'react-native';

import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useOpenedCheckIn } from '../../hooks/useOpenedCheckIn';
import { useHabits } from '../../hooks/useRecords';
import { sizes } from '../../theme';
import type { ScreenProps } from '../routes';
import { CheckInFlow } from './CheckInFlow';

const ANSWER_SKELETON_HEIGHTS = [56, 56, 56, 56, 56];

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
      <View style={styles.page}>
        <JournalQuery queries={[openedQuery]} skeletonHeights={ANSWER_SKELETON_HEIGHTS}>
          {() => null}
        </JournalQuery>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The skeleton lies where the answers will, above the Support link.
  page: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: sizes.touchTarget },
});
