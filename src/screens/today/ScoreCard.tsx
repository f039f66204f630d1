import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { computeCombinedScore } from '../../domain/combinedScore';
import { getTrailingRange, isInRange } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { ScoreRing } from './ScoreRing';

interface Props {
  checkIn: CheckIn;
  recentCheckIns: CheckIn[];
}

export function ScoreCard({ checkIn, recentCheckIns }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const score = computeCombinedScore(checkIn);
  const week = getTrailingRange(checkIn.localDate, 7);
  const dayCount = recentCheckIns.filter(({ localDate }) => isInRange(localDate, week)).length;
  const caption =
    dayCount > 1 ? `You checked in ${dayCount} of the last 7 days` : 'Thanks for checking in';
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
            {score === null ? 'Answer the remaining questions to see it' : caption}
          </Text>
        </View>
      </View>
      <Button
        label="Edit today's check-in"
        icon="pencil-outline"
        variant="secondary"
        isCompact
        maxTextScale={1.4}
        onPress={() =>
          navigation.navigate('CheckIn', { kind: 'quick', localDate: checkIn.localDate })
        }
      />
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
