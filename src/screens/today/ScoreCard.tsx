import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ScorePanel } from '../../components/ScorePanel';
import { computeCombinedScore } from '../../domain/combinedScore';
import { getTrailingRange, isInRange } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';

interface Props {
  checkIn: CheckIn;
  recentCheckIns: CheckIn[];
}

export function ScoreCard({ checkIn, recentCheckIns }: Props) {
  const navigation = useNavigation();
  const score = computeCombinedScore(checkIn);
  const week = getTrailingRange(checkIn.localDate, 7);
  const dayCount = recentCheckIns.filter(({ localDate }) => isInRange(localDate, week)).length;
  const caption =
    dayCount > 1 ? `You checked in ${dayCount} of the last 7 days` : 'Thanks for checking in';
  return (
    <ScorePanel
      score={score}
      caption={score === null ? 'Answer the remaining questions to see it' : caption}
    >
      <Button
        label="Edit today's check-in"
        icon="pencil-outline"
        variant="secondary"
        isCompact
        maxTextScale={1.3}
        onPress={() =>
          navigation.navigate('CheckIn', { kind: 'quick', localDate: checkIn.localDate })
        }
      />
    </ScorePanel>
  );
}
