import { useNavigation } from '@react-navigation/native';

import { FirstSyncCard } from '../../components/FirstSyncCard';
import { IconButton } from '../../components/IconButton';
import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import type { LocalDate } from '../../domain/localDate';
import { getSignalRange } from '../../domain/usualRange';
import { useFormatter } from '../../hooks/useFormatter';
import { useCheckIns } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { AdBanner } from '../ads/AdBanner';
import { UnfinishedDrafts } from '../drafts/UnfinishedDrafts';
import { InsightsEntry } from '../insights/InsightsEntry';
import { YourWeekEntry } from '../yourWeek/YourWeekEntry';
import { AreaCards } from './AreaCards';
import { CheckInPrompt } from './CheckInPrompt';
import { ScoreCard } from './ScoreCard';
import { YesterdayCard } from './YesterdayCard';

/** A component of its own, so that a saved check-in does not re-render the screen's frame. */
function TodayCards({ today }: { today: LocalDate }) {
  const checkInsQuery = useCheckIns(getSignalRange(today));
  return (
    <JournalQuery queries={[checkInsQuery]} skeletonHeights={[190, 130, 146, 146]}>
      {checkIns => {
        const todayCheckIn = checkIns.find(checkIn => checkIn.localDate === today);
        return (
          <>
            {todayCheckIn ? (
              <ScoreCard checkIn={todayCheckIn} recentCheckIns={checkIns} />
            ) : (
              <CheckInPrompt />
            )}
            <UnfinishedDrafts />
            <YesterdayCard checkIns={checkIns} />
            <InsightsEntry />
            <AreaCards checkIns={checkIns} today={today} />
            <YourWeekEntry />
          </>
        );
      }}
    </JournalQuery>
  );
}

export function TodayScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useFormatter();
  const syncNow = useSyncNow();
  const noteButton = (
    <IconButton
      icon="note-edit-outline"
      accessibilityLabel="Write a note"
      onPress={() => navigation.navigate('NoteEditor')}
    />
  );
  return (
    <>
      <Screen
        header={
          <TabHeader title="Today" overline={formatDate(today, 'long')} actions={noteButton} />
        }
        onRefresh={syncNow}
      >
        <FirstSyncCard />
        <TodayCards today={today} />
      </Screen>
      <AdBanner />
    </>
  );
}
