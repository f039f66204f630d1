import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Card } from './Card';

/** Placeholder cards, one per entry of `cardHeights`, shaped like the content that is loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.gap },
  card: { flexDirection: 'row', overflow: 'hidden' },
  tile: { width: 36, height: 36, borderRadius: 12, backgroundColor: colors.inset },
  lines: { flex: 1, gap: 10, paddingTop: 2 },
  line: { width: '40%', height: 11, borderRadius: radii.pill, backgroundColor: colors.inset },
  longLine: { width: '70%' },
}));
