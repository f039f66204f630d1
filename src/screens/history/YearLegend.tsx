import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import type { AreaId } from '../../domain/areas';
import type { Level } from '../../domain/records';
import { listLegendEntries } from '../../domain/yearLevels';
import { levelColors } from '../../theme';

const SWATCH_SIZE = 20;

export function LevelSwatch({ area, level }: { area: AreaId; level: Level }) {
  if (area === 'mood') return <MoodFace level={level} size={SWATCH_SIZE} />;
  return <View style={[styles.swatch, { backgroundColor: levelColors[level] }]} />;
}

/** The colours of `area` in order, between the labels of its two ends. */
export function YearLegend({ area }: { area: AreaId }) {
  const entries = listLegendEntries(area);
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="small" color="textSecondary" maxScale={1.5} style={styles.lowLabel}>
        {entries[0]?.label}
      </Text>
      {entries.map(({ level }) => (
        <LevelSwatch key={level} area={area} level={level} />
      ))}
      <Text variant="small" color="textSecondary" maxScale={1.5} style={styles.highLabel}>
        {entries[entries.length - 1]?.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 6 },
  lowLabel: { flex: 1, paddingRight: 4, textAlign: 'right' },
  highLabel: { flex: 1, paddingLeft: 4 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 7 },
});
