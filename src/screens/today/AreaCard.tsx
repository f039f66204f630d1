import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { HistorySupportLabel } from '../../components/HistorySupportLabel';
import { AreaTile } from '../../components/IconTile';
import { RangeBand } from '../../components/RangeBand';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { AREAS, formatAnswer, formatPositiveMoment } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import type { LocalDate } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import {
  computeFieldSignal,
  computePositiveMomentSignal,
  describeFieldSignal,
  describePositiveMomentSignal,
  getHistorySupport,
} from '../../domain/signals';
import { spacing } from '../../theme';

interface Reading {
  answer: string | null;
  description: string;
  dayCount: number;
  band?: ComponentProps<typeof RangeBand>;
}

/** Returns one reading per field of `area`: two for sleep, otherwise one. */
function listReadings(area: AreaId, checkIns: CheckIn[], today: LocalDate): Reading[] {
  if (area === 'positiveMoments') {
    const signal = computePositiveMomentSignal(checkIns, today);
    return [
      {
        answer:
          signal.value === null ? null : formatPositiveMoment(signal.value, { isToday: true }),
        description: describePositiveMomentSignal(signal),
        dayCount: signal.dayCount,
      },
    ];
  }
  return AREAS[area].fields.map(field => {
    const signal = computeFieldSignal(checkIns, field, today);
    return {
      answer: signal.value === null ? null : formatAnswer(field, signal.value),
      description: describeFieldSignal(field, signal),
      dayCount: signal.dayCount,
      band: { field, value: signal.value, usualRange: signal.usualRange },
    };
  });
}

interface Props {
  area: AreaId;
  checkIns: CheckIn[];
  today: LocalDate;
  isSingleColumn: boolean;
  style: StyleProp<ViewStyle>;
}

/** The three signals of one area: today's answer, its comparison and the history behind it. */
export const AreaCard = memo(function AreaCard({
  area,
  checkIns,
  today,
  isSingleColumn,
  style,
}: Props) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const readings = listReadings(area, checkIns, today);
  const dayCount = Math.max(...readings.map(reading => reading.dayCount));
  const historyLabel = <HistorySupportLabel historySupport={getHistorySupport(dayCount)} />;
  const hasRoomInHeader = !isLargeText && (readings.length > 1 || isSingleColumn);
  return (
    <Card onPress={() => navigation.navigate('AreaDetail', { area })} style={[styles.card, style]}>
      <View style={styles.header}>
        <AreaTile area={area} size={28} />
        <Text variant="captionStrong" color="textSecondary" style={styles.name}>
          {AREAS[area].name}
        </Text>
        {hasRoomInHeader && historyLabel}
      </View>
      <View style={[styles.readings, !isSingleColumn && styles.readingRow]}>
        {readings.map(({ answer, description, band }) => (
          <View
            key={band?.field ?? area}
            style={[styles.reading, !isSingleColumn && styles.readingColumn]}
          >
            <Text
              variant="heading"
              color={answer ? 'text' : 'textTertiary'}
              style={answer !== null && band && styles.answerAboveBand}
            >
              {answer ?? 'Not yet'}
            </Text>
            {band && <RangeBand {...band} />}
            <Text variant="caption">{description}</Text>
          </View>
        ))}
      </View>
      {!hasRoomInHeader && historyLabel}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight, paddingBottom: 2 },
  // The negative margin keeps "Positive moments" on one line in a half-width card.
  name: { flex: 1, marginRight: -spacing.tight },
  readings: { flexGrow: 1, columnGap: 42, rowGap: spacing.gap },
  readingRow: { flexDirection: 'row' },
  reading: { gap: 5 },
  readingColumn: { flex: 1 },
  // Keeps side-by-side bands level when only one answer wraps.
  answerAboveBand: { flexGrow: 1 },
});
