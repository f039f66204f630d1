import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HabitTile } from '../../components/HabitTile';
import { Icon } from '../../components/Icon';
import { AreaTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { getFieldArea } from '../../domain/areas';
import type { Insight, InsightGroup } from '../../domain/insights';
import {
  describeInsight,
  EVIDENCE_LABELS,
  EVIDENCE_STATEMENTS,
  getPredictorHabit,
} from '../../domain/insightWording';
import type { HabitContent } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, fonts, radii, spacing } from '../../theme';

const TILE_SIZE = 34;

interface Props {
  insight: Insight;
  habits: readonly HabitContent[];
}

function PredictorTile({ insight: { predictor }, habits }: Props) {
  if (predictor === 'sleepHours') return <AreaTile area="sleep" size={TILE_SIZE} />;
  if (predictor === 'positiveMoment') return <AreaTile area="positiveMoments" size={TILE_SIZE} />;
  return <HabitTile type={getPredictorHabit(predictor, habits).type} size={TILE_SIZE} />;
}

function GroupBar({ label, group, color }: { label: string; group: InsightGroup; color: string }) {
  const { colors } = useTheme();
  const { formatDecimal } = useFormatter();
  const dayCountLabel = formatCount(group.pairCount, 'day');
  const meanLabel = formatDecimal(group.mean);
  // The bar spans the scale, 1 to 5.
  const percentage = ((group.mean - 1) / 4) * 100;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: average ${meanLabel} of 5 over ${dayCountLabel}`}
      style={styles.group}
    >
      <View style={styles.groupLabels}>
        <Text variant="caption" color="textSecondary" style={styles.filling}>
          {label} · {dayCountLabel}
        </Text>
        <Text variant="captionStrong">{meanLabel}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.inset }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

export function InsightCard({ insight, habits }: Props) {
  const { colors, areaColors } = useTheme();
  const area = getFieldArea(insight.area);
  const { color } = areaColors[area];
  const wording = describeInsight(insight, habits);
  const isConsistent = insight.evidenceLevel === 'consistent';
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.tiles}>
          <PredictorTile insight={insight} habits={habits} />
          <Icon name="arrow-right" size={18} color={colors.textTertiary} />
          <AreaTile area={area} size={TILE_SIZE} />
        </View>
        <Badge
          label={EVIDENCE_LABELS[insight.evidenceLevel]}
          background={isConsistent ? 'panel' : 'inset'}
          color={isConsistent ? 'accentText' : 'textSecondary'}
        />
      </View>
      <Text variant="reading" role="heading" style={styles.sentence}>
        {wording.sentence}
      </Text>
      <GroupBar label={wording.presentLabel} group={insight.presentGroup} color={color} />
      <GroupBar
        label={wording.absentLabel}
        group={insight.absentGroup}
        color={applyOpacity(color, 0.4)}
      />
      <Text variant="caption" color="textSecondary">
        {EVIDENCE_STATEMENTS[insight.evidenceLevel]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
  tiles: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sentence: { fontFamily: fonts.bold },
  group: { gap: 5 },
  groupLabels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.tight },
  filling: { flex: 1 },
  track: { height: 10, borderRadius: radii.pill },
  bar: { height: 10, minWidth: 10, borderRadius: radii.pill },
});
