import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HelperText } from '../../components/HelperText';
import { AreaTile } from '../../components/IconTile';
import { ListGroup, ListRow } from '../../components/List';
import { RangeBand } from '../../components/RangeBand';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { AREAS, getFieldArea } from '../../domain/areas';
import { describeUsualRange } from '../../domain/signals';
import { formatCount } from '../../domain/text';
import { formatAverage, getFieldName } from '../../domain/trend';
import type { WeekFieldSummary, WeekReview } from '../../domain/weekReview';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

function AverageRow({ field, average, usualRange }: WeekFieldSummary) {
  const navigation = useNavigation();
  const { formatDecimal } = useFormatter();
  const area = getFieldArea(field);
  const name = getFieldName(field);
  const averageLabel =
    average === null ? 'No answers' : formatAverage(field, average, formatDecimal);
  const rangeLabel = describeUsualRange(field, usualRange);
  return (
    <Touchable
      aria-label={`${name}, ${averageLabel}, ${rangeLabel}`}
      onPress={() => navigation.navigate('AreaDetail', { area })}
      style={styles.row}
    >
      <AreaTile area={area} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="label" style={styles.label}>
            {name}
          </Text>
          <Text variant="label">{averageLabel}</Text>
        </View>
        <RangeBand field={field} value={average} usualRange={usualRange} />
        <Text variant="caption" color="textSecondary">
          {rangeLabel}
        </Text>
      </View>
    </Touchable>
  );
}

export function WeekAverages({ review: { fields, positiveMomentCount } }: { review: WeekReview }) {
  const navigation = useNavigation();
  const { yesCount, dayCount } = positiveMomentCount;
  return (
    <>
      <SectionHeader title="Your averages" />
      <HelperText isBelowHeader>The dot is last week, the band your usual range.</HelperText>
      <ListGroup>
        {fields.map(summary => (
          <AverageRow key={summary.field} {...summary} />
        ))}
        <ListRow
          leading={<AreaTile area="positiveMoments" />}
          label={AREAS.positiveMoments.name}
          value={
            dayCount === 0 ? 'No answers' : `On ${yesCount} of ${formatCount(dayCount, 'day')}`
          }
          hasChevron={false}
          onPress={() => navigation.navigate('AreaDetail', { area: 'positiveMoments' })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingVertical: 12 },
  details: { flex: 1, gap: 3 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
  label: { flexShrink: 1 },
});
