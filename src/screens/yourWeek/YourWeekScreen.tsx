import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GoodMomentList } from '../../components/GoodMomentList';
import { HabitTile } from '../../components/HabitTile';
import { JournalQuery } from '../../components/JournalQuery';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import { MIN_WEEK_CHECK_IN_COUNT } from '../../domain/weekReview';
import type { WeekReview } from '../../domain/weekReview';
import { useWeekReview } from '../../hooks/useWeekReview';
import { WeekAverages } from './WeekAverages';
import { WeekOverview } from './WeekOverview';

function WeekSections({ review }: { review: WeekReview }) {
  const navigation = useNavigation();
  const { goodMoments, habitCounts, prompt } = review;
  return (
    <>
      <WeekOverview review={review} />
      <WeekAverages review={review} />
      <GoodMomentList title="Good moments" moments={goodMoments} />
      {habitCounts.length > 0 && (
        <>
          <SectionHeader title="Habits" />
          <ListGroup>
            {habitCounts.map(({ habit, dayCount }) => (
              <ListRow
                key={habit.id}
                leading={<HabitTile type={habit.type} />}
                label={habit.name}
                value={formatCount(dayCount, 'day')}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title="Something to think about" />
      <Card variant="panel">
        <Text variant="heading">{prompt}</Text>
        <Button
          label="Write about it"
          icon="pencil-outline"
          onPress={() => navigation.navigate('NoteEditor', { prompt })}
        />
      </Card>
    </>
  );
}

export function YourWeekScreen() {
  const navigation = useNavigation();
  const query = useWeekReview();
  return (
    <Screen header={<StackHeader title="Your week" />}>
      <JournalQuery queries={[query]} skeletonHeights={[160, 420]}>
        {review =>
          review ? (
            <WeekSections review={review} />
          ) : (
            <EmptyState
              icon="calendar-heart"
              title="Your week is on its way"
              message={`A look back appears here after a week with ${MIN_WEEK_CHECK_IN_COUNT} check-ins or more.`}
              action={{ label: 'Back to Today', onPress: navigation.goBack }}
            />
          )
        }
      </JournalQuery>
    </Screen>
  );
}
