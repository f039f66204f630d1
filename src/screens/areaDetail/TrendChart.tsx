import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { computeChartGeometry, findNearestPoint } from '../../domain/chartGeometry';
import type { LocalDate } from '../../domain/localDate';
import { describeTrend } from '../../domain/trend';
import type { Trend, TrendField } from '../../domain/trend';
import { useFormatter } from '../../hooks/useFormatter';
import { fonts } from '../../theme';

export const BAND_OPACITY = 0.16;

const MARGIN = { top: 10, right: 6, bottom: 32, left: 34 };

interface Props {
  trend: Trend;
  color: string;
  selectedDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
}

function formatValueTick(field: TrendField, value: number): string {
  if (field === 'positiveMoment') return value === 1 ? 'Yes' : 'No';
  return field === 'sleepHours' ? `${value} h` : String(value);
}

/** A line over the usual-range band. Touching or dragging selects the nearest answered day. */
export function TrendChart({ trend, color, selectedDate, onSelectDate }: Props) {
  const { colors, isLargeText } = useTheme();
  const { formatDate, formatDecimal } = useFormatter();
  const [width, setWidth] = useState(0);
  const { field, days, averageDays, usualRange } = trend;
  const height = field === 'positiveMoment' ? 124 : 196;
  const plot = useMemo(
    () => ({
      x: MARGIN.left,
      y: MARGIN.top,
      width: width - MARGIN.left - MARGIN.right,
      height: height - MARGIN.top - MARGIN.bottom,
    }),
    [width, height],
  );
  const geometry = useMemo(
    () => computeChartGeometry({ field, days, averageDays, usualRange, plot }),
    [field, days, averageDays, usualRange, plot],
  );
  const selectedPoint = geometry.points.find(point => point.date === selectedDate);
  const hasAverage = averageDays.length > 0;
  // Over many days, a line between Yes and No is a zigzag that hides the average.
  const hasDailyLine = !hasAverage || field !== 'positiveMoment';
  const lineProps = { fill: 'none', stroke: color, strokeLinecap: 'round' } as const;
  const labelProps = {
    fill: colors.textTertiary,
    fontFamily: fonts.medium,
    fontSize: isLargeText ? 15 : 12,
  };

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    const point = findNearestPoint(geometry.points, nativeEvent.locationX);
    if (point) onSelectDate(point.date);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend, formatDecimal)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      style={{ height }}
    >
      {plot.width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height} aria-hidden>
            {geometry.valueTicks.map(({ value, y }) => (
              <G key={value}>
                <Line x1={plot.x} x2={plot.x + plot.width} y1={y} y2={y} stroke={colors.border} />
                <SvgText x={0} y={y + 4} {...labelProps}>
                  {formatValueTick(field, value)}
                </SvgText>
              </G>
            ))}
            {geometry.dateTicks.map(({ date, x, textAnchor }) => (
              <SvgText key={date} x={x} y={height - 6} textAnchor={textAnchor} {...labelProps}>
                {textAnchor === 'end' ? 'Today' : formatDate(date, 'short')}
              </SvgText>
            ))}
            {geometry.band && (
              <Rect {...geometry.band} rx={7} fill={color} opacity={BAND_OPACITY} />
            )}
            <G opacity={hasAverage && hasDailyLine ? 0.35 : 1}>
              {hasDailyLine && (
                <Path d={geometry.linePath} {...lineProps} strokeWidth={hasAverage ? 1 : 2.4} />
              )}
              {geometry.points.map(({ date, x, y }) => (
                <Circle key={date} cx={x} cy={y} r={days.length > 28 ? 1.6 : 2.6} fill={color} />
              ))}
            </G>
            {hasAverage && <Path d={geometry.averagePath} {...lineProps} strokeWidth={2.6} />}
            {selectedPoint && (
              <G>
                <Line
                  x1={selectedPoint.x}
                  x2={selectedPoint.x}
                  y1={plot.y}
                  y2={plot.y + plot.height}
                  stroke={color}
                  strokeDasharray="2 4"
                  opacity={0.6}
                />
                <Circle
                  cx={selectedPoint.x}
                  cy={selectedPoint.y}
                  r={6}
                  fill={color}
                  stroke={colors.card}
                  strokeWidth={2.5}
                />
              </G>
            )}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps `locationX` relative to the chart rather than to the touched shape.
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
