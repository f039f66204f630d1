import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { JournalQuery } from '../../components/JournalQuery';
import { ProgressSegments } from '../../components/Progress';
import { ListScreen, Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { INSIGHT_WINDOW_DAY_COUNT } from '../../domain/insightPairs';
import { countFeaturedInsights, MIN_PAIR_COUNT } from '../../domain/insights';
import { useInsights } from '../../hooks/useInsights';
import type { InsightResult } from '../../hooks/useInsights';
import { spacing } from '../../theme';
import { InsightCard } from './InsightCard';

const header = <StackHeader title="Insights" />;

function NoInsights({ pairCount }: { pairCount: number }) {
  const hasEnoughDays = pairCount >= MIN_PAIR_COUNT;
  const progressLabel = hasEnoughDays
    ? 'You have enough days. It’s fine if no pattern shows.'
    : `${pairCount} of ${MIN_PAIR_COUNT} back-to-back days so far`;
  return (
    <EmptyState
      icon="lightbulb-on-outline"
      title={hasEnoughDays ? 'No pattern stands out yet' : 'Patterns take a little time'}
      message={`Keep checking in; insights appear after ${MIN_PAIR_COUNT} days with enough variety.`}
    >
      <Card>
        <ProgressSegments
          accessibilityLabel="Back-to-back days"
          value={Math.min(pairCount, MIN_PAIR_COUNT)}
          total={MIN_PAIR_COUNT}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {progressLabel}
        </Text>
      </Card>
    </EmptyState>
  );
}

function InsightList({ insights, habits }: InsightResult) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? insights.length : countFeaturedInsights(insights);
  const hiddenCount = insights.length - visibleCount;
  return (
    <ListScreen
      header={header}
      data={insights.slice(0, visibleCount)}
      keyExtractor={insight => `${insight.predictor}/${insight.area}`}
      renderItem={({ item }) => <InsightCard insight={item} habits={habits} />}
      ListHeaderComponent={<HelperText>What tended to follow, one day later.</HelperText>}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <>
          {hiddenCount > 0 && (
            <Button label="Show more" variant="secondary" onPress={() => setIsExpanded(true)} />
          )}
          <InlineMessage
            message={`Averages from 1 to 5, over your last ${INSIGHT_WINDOW_DAY_COUNT} days. “Consistent” means that chance alone rarely gives a pattern this clear, even allowing for weekends and how you felt the day before.`}
          />
        </>
      }
    />
  );
}

export function InsightsScreen() {
  const query = useInsights();
  if (query.data?.insights.length) return <InsightList {...query.data} />;
  return (
    <Screen header={header}>
      <JournalQuery queries={[query]} skeletonHeights={[250, 250]}>
        {({ pairCount }) => <NoInsights pairCount={pairCount ?? 0} />}
      </JournalQuery>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.gap } });
