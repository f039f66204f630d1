import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Card } from './Card';

/** A card of at least this height also has a block below its row. */
const MIN_BLOCK_CARD_HEIGHT = 108;

/** Placeholder cards, one per entry of `cardHeights`, shaped like the content that is loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </View>
          </View>
          {height >= MIN_BLOCK_CARD_HEIGHT && <View style={styles.block} />}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.gap },
  card: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  block: { flex: 1, borderRadius: 12, backgroundColor: colors.inset },
  tile: { width: 36, height: 36, borderRadius: 12, backgroundColor: colors.inset },
  lines: { flex: 1, gap: 10 },
  line: { width: '40%', height: 11, borderRadius: radii.pill, backgroundColor: colors.inset },
  longLine: { width: '70%' },
}));
