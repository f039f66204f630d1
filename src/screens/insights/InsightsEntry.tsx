import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { MIN_PAIR_COUNT } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { useInsights } from '../../hooks/useInsights';
import type { InsightResult } from '../../hooks/useInsights';

function getSubtitle(result: InsightResult | undefined): string {
  if (!result) return 'What tended to follow, a day later';
  if (result.pairCount === null) {
    return `${formatCount(result.insights.length, 'next-day pattern')} to look at`;
  }
  return result.pairCount < MIN_PAIR_COUNT
    ? `Patterns can appear after ${MIN_PAIR_COUNT} days`
    : 'No pattern stands out yet';
}

export const InsightsEntry = memo(function InsightsEntry() {
  const navigation = useNavigation();
  return (
    <LinkCard
      leading={<IconTile icon="lightbulb-on-outline" size={40} />}
      title="Insights"
      subtitle={getSubtitle(useInsights().data)}
      onPress={() => navigation.navigate('Insights')}
    />
  );
});
