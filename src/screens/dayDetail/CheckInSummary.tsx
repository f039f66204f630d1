import { View } from 'react-native';

import { Card } from '../../components/Card';
import { AreaTile } from '../../components/IconTile';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';
import { ScorePanel } from '../../components/ScorePanel';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AREA_IDS, AREAS, formatAnswer, formatPositiveMoment } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import { computeCombinedScore } from '../../domain/combinedScore';
import type { CheckIn, CheckInKind } from '../../domain/records';
import { radii, spacing } from '../../theme';

const KIND_LABELS: Record<CheckInKind, string> = {
  quick: 'Quick check-in',
  full: 'Full reflection',
  imported: 'Imported check-in',
};

function listAreaAnswers(checkIn: CheckIn, area: AreaId): string[] {
  if (area === 'positiveMoments') {
    return checkIn.positiveMoment === null ? [] : [formatPositiveMoment(checkIn.positiveMoment)];
  }
  return AREAS[area].fields.flatMap(field => {
    const value = checkIn[field];
    return value === null ? [] : formatAnswer(field, value);
  });
}

function TextCard({ title, text }: { title: string; text: string | null }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Card style={styles.textCard}>
      <Text variant="captionStrong" color="textSecondary" role="heading">
        {title}
      </Text>
      <Text variant="reading" selectable>
        {text}
      </Text>
    </Card>
  );
}

export function CheckInSummary({ checkIn }: { checkIn: CheckIn }) {
  const styles = useStyles();
  const score = computeCombinedScore(checkIn);
  return (
    <>
      {score === null ? (
        <Card variant="panel">
          <InlineMessage
            icon="tray-arrow-down"
            message="This day was imported, so some answers are missing. Edit it to add them."
          />
        </Card>
      ) : (
        <ScorePanel score={score} caption={KIND_LABELS[checkIn.kind]} />
      )}
      <ListGroup>
        {AREA_IDS.map(area => (
          <ListRow
            key={area}
            leading={<AreaTile area={area} />}
            label={AREAS[area].name}
            value={listAreaAnswers(checkIn, area).join(' · ') || 'No answer'}
          />
        ))}
      </ListGroup>
      {checkIn.stressors.length > 0 && (
        <View style={styles.stressors}>
          <Text variant="caption" color="textSecondary" style={styles.stressorsTitle}>
            On your mind
          </Text>
          {checkIn.stressors.map((stressor, index) => (
            <View key={index} style={styles.stressor}>
              <Text variant="captionStrong">{stressor}</Text>
            </View>
          ))}
        </View>
      )}
      <TextCard title="A good moment" text={checkIn.positiveText} />
      <TextCard title="Your reflection" text={checkIn.note} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  textCard: { gap: 4 },
  stressors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tight },
  stressorsTitle: { paddingHorizontal: 4 },
  stressor: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.tight,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
