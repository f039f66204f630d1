import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { HISTORY_SUPPORT_LABELS } from '../domain/signals';
import type { HistorySupport } from '../domain/signals';
import { Text } from './Text';

const BAR_HEIGHTS = [5, 8, 11];
const FILLED_BAR_COUNTS: Record<HistorySupport, number> = { low: 1, moderate: 2, strong: 3 };

interface Props {
  historySupport: HistorySupport;
}

export const HistorySupportLabel = memo(function HistorySupportLabel({ historySupport }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => {
          const isFilled = index < FILLED_BAR_COUNTS[historySupport];
          const backgroundColor = isFilled ? colors.textTertiary : colors.border;
          return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <Text variant="small" color="textTertiary" style={styles.label}>
        {HISTORY_SUPPORT_LABELS[historySupport]}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1 },
  label: { flexShrink: 1 },
});
