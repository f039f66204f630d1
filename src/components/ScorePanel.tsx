import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { Badge } from './Badge';
import { Card } from './Card';
import { ScoreRing } from './ScoreRing';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  score: number | null;
  caption: string;
}

/** The combined score with its non-clinical label, above any `children`. */
export function ScorePanel({ score, caption, children }: Props) {
  const styles = useStyles();
  return (
    <Card variant="panel" style={styles.card}>
      <View style={styles.summary}>
        {score !== null && <ScoreRing score={score} />}
        <View style={styles.texts}>
          <Text variant="subheading" role="heading">
            Combined score
          </Text>
          <Badge label="Not a clinical measure" icon="information-outline" background="card" />
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { padding: 14 },
  summary: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: 14,
  },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: 4 },
}));
