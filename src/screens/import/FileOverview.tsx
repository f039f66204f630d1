import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { InlineMessage } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportFile, ImportPreview } from '../../hooks/useImport';
import { radii, spacing } from '../../theme';

const FORMAT_NAMES: Record<ImportPreview['format'], string> = {
  daylio: 'Daylio',
  pixy: 'Pixy',
  evenday: 'Evenday',
};

type Total = [count: number, singular: string, plural: string];

function listTotals(preview: ImportPreview): Total[] {
  const habitTotal: Total =
    preview.format === 'evenday'
      ? [preview.habitCount, 'habit', 'habits']
      : [preview.activities.length, 'activity', 'activities'];
  return [[preview.dayCount, 'day', 'days'], [preview.noteCount, 'note', 'notes'], habitTotal];
}

export function FileOverview({ file: { name, preview } }: { file: ImportFile }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { format, range, recordingCount, ignoredFields } = preview;
  return (
    <Card>
      <CardHeading
        icon="file-check-outline"
        title={`From ${FORMAT_NAMES[format]}`}
        subtitle={name}
      />
      <View style={styles.totals}>
        {listTotals(preview).map(([count, singular, plural]) => (
          <View key={singular} accessible style={styles.total}>
            <Text variant="heading">{count}</Text>
            <Text variant="caption" color="textSecondary">
              {count === 1 ? singular : plural}
            </Text>
          </View>
        ))}
      </View>
      {range && (
        <InlineMessage
          icon="calendar-range"
          message={`${formatDate(range.from, 'medium')} to ${formatDate(range.to, 'medium')}`}
        />
      )}
      {recordingCount > 0 && (
        <InlineMessage
          icon="microphone-outline"
          message="Recordings come too, if the export is under 24 hours old and its account still exists."
        />
      )}
      {ignoredFields.length > 0 && (
        <InlineMessage message={`Not imported: ${ignoredFields.join(', ')}.`} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  total: {
    flexGrow: 1,
    minWidth: '28%',
    padding: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
