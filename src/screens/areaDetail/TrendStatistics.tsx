import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { computeMean, computeSum } from '../../domain/statistics';
import type { Trend } from '../../domain/trend';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

interface StatisticProps {
  label: string;
  value: string | number;
  unit: string;
}

function Statistic({ label, value, unit }: StatisticProps) {
  const { isLargeText } = useTheme();
  return (
    <Card style={[styles.card, !isLargeText && styles.column]}>
      <View accessible role="group" aria-label={`${label}: ${value} ${unit}`} style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="heading">
          {value}{' '}
          <Text variant="captionStrong" color="textSecondary">
            {unit}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

export function TrendStatistics({ trend: { field, days, answers } }: { trend: Trend }) {
  const { isLargeText } = useTheme();
  const { formatDecimal } = useFormatter();
  const average = computeMean(answers);
  if (average === null) return null;
  return (
    <View style={[styles.statistics, !isLargeText && styles.row]}>
      {field === 'positiveMoment' ? (
        <Statistic label="Good moments" value={computeSum(answers)} unit={`of ${answers.length}`} />
      ) : (
        <Statistic
          label="Average"
          value={formatDecimal(average)}
          unit={field === 'sleepHours' ? 'hours' : 'of 5'}
        />
      )}
      <Statistic label="Days with a check-in" value={answers.length} unit={`of ${days.length}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { paddingVertical: 12 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: 2 },
});
