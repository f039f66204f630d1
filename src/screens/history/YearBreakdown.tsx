import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AREAS } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import type { Level } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { countAnswers } from '../../domain/yearLevels';
import { levelColors, radii, spacing } from '../../theme';
import { LevelSwatch } from './YearLegend';

interface Props {
  year: number;
  area: AreaId;
  /** One per answered day of `year`. */
  levels: Level[];
}

/** Names each colour and counts its days, so that the year also reads without colour. */
export function YearBreakdown({ year, area, levels }: Props) {
  const styles = useStyles();
  const answers = levels.length > 0 ? countAnswers(levels, area).reverse() : [];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {AREAS[area].name} in {year}
        </Text>
        <Text variant="caption" color="textSecondary">
          {levels.length > 0 ? `${formatCount(levels.length, 'day')} answered` : 'No answers yet'}
        </Text>
      </View>
      {answers.map(({ level, label, dayCount }) => (
        <View key={level} accessible style={styles.row}>
          <LevelSwatch area={area} level={level} />
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * dayCount) / levels.length}%`,
                  backgroundColor: levelColors[level],
                },
              ]}
            />
          </View>
          <Text variant="caption" color="textSecondary" style={styles.count}>
            {formatCount(dayCount, 'day')}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { gap: spacing.tight },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingBottom: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  label: { flex: 1 },
  track: {
    display: isLargeText ? 'none' : 'flex',
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  bar: { height: '100%', borderRadius: radii.pill },
  count: { minWidth: 58, textAlign: 'right' },
}));
