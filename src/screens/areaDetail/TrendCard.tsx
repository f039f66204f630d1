import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { HistorySupportLabel } from '../../components/HistorySupportLabel';
import { AreaTile } from '../../components/IconTile';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPositiveMoment } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import type { LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { formatTrendValue } from '../../domain/trend';
import type { Trend } from '../../domain/trend';
import { spacing } from '../../theme';
import { DayReadout } from './DayReadout';
import { BAND_OPACITY, TrendChart } from './TrendChart';

const LEADING_SIZE = 44;

function getHeadline({ field, value }: Trend): string {
  if (value === null) return 'No answer yet today';
  if (field === 'positiveMoment' && value === 0)
    return formatPositiveMoment(false, { isToday: true });
  return `${formatTrendValue(field, value)} today`;
}

export function TrendCard({ area, trend }: { area: AreaId; trend: Trend }) {
  const { areaColors, isLargeText } = useTheme();
  const { color } = areaColors[area];
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  const answeredDays = trend.days.flatMap(({ date, value }) =>
    value === null ? [] : { date, value },
  );
  const touchedIndex = answeredDays.findIndex(day => day.date === touchedDate);
  const selectedIndex = touchedIndex === -1 ? answeredDays.length - 1 : touchedIndex;
  const selectedDay = answeredDays[selectedIndex];
  const leading =
    trend.field === 'mood' && trend.value !== null ? (
      <MoodFace level={trend.value as Level} size={LEADING_SIZE} />
    ) : (
      <AreaTile area={area} size={LEADING_SIZE} />
    );

  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && leading}
        <View style={styles.filling}>
          <Text variant="heading">{getHeadline(trend)}</Text>
          <View style={styles.signals}>
            <Text variant="caption" color="textSecondary" style={styles.shrinking}>
              {trend.signalText}
            </Text>
            <HistorySupportLabel historySupport={trend.historySupport} />
          </View>
        </View>
      </View>
      <TrendChart
        trend={trend}
        color={color}
        selectedDate={selectedDay?.date}
        onSelectDate={setTouchedDate}
      />
      {trend.averageDays.length > 0 && (
        <View style={styles.legend}>
          <View style={[styles.lineSwatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textSecondary" style={styles.filling}>
            7-day average
          </Text>
        </View>
      )}
      {trend.rangeText && (
        <View style={styles.legend}>
          {trend.usualRange && <View style={[styles.swatch, { backgroundColor: color }]} />}
          <Text variant="caption" color="textSecondary" style={styles.filling}>
            {trend.rangeText}
          </Text>
        </View>
      )}
      {selectedDay ? (
        <DayReadout
          date={selectedDay.date}
          answer={formatTrendValue(trend.field, selectedDay.value)}
          previousDate={answeredDays[selectedIndex - 1]?.date}
          nextDate={answeredDays[selectedIndex + 1]?.date}
          onSelectDate={setTouchedDate}
        />
      ) : (
        <Text color="textSecondary">No answers in these {trend.days.length} days.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  signals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  swatch: { width: 22, height: 12, borderRadius: 5, opacity: BAND_OPACITY },
  lineSwatch: { width: 22, height: 3, borderRadius: 2 },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
