import type { LocalDate } from './localDate';
import { buildMonotonePath, type Point } from './monotoneCurve';
import { LEVELS, type Answers } from './records';
import type { DailyValue } from './statistics';
import type { UsualRange } from './usualRange';

/** Added above and below the band, so that a range with equal bounds has a height. */
const BAND_PADDING = 7;
const DEFAULT_SLEEP_AXIS = { min: 4, max: 10 };

export interface Rectangle extends Point {
  width: number;
  height: number;
}

interface ChartInput {
  field: keyof Answers;
  /** One entry per consecutive date, as `listDailyValues` returns. */
  days: readonly DailyValue[];
  /** A second series on the dates of `days`, within their extremes. */
  averageDays?: readonly DailyValue[];
  usualRange: UsualRange | null;
  /** Extreme values lie on its edges: leave 7 units or more around it for the band and dots. */
  plot: Rectangle;
}

export interface ChartPoint extends Point {
  date: LocalDate;
  value: number;
}

interface DateTick {
  date: LocalDate;
  x: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ChartGeometry {
  /** One per answered day. */
  points: ChartPoint[];
  /** SVG path data, with one subpath per run of two or more consecutive answered days. */
  linePath: string;
  /** As `linePath`, for `averageDays`. */
  averagePath: string;
  /** Points with a gap on both sides, which `linePath` omits. */
  lonePoints: ChartPoint[];
  band: Rectangle | null;
  valueTicks: { value: number; y: number }[];
  /** The first, middle and last date. */
  dateTicks: DateTick[];
}

/** Returns ascending tick values that enclose `values`. */
function listTickValues(field: keyof Answers, values: readonly number[]): readonly number[] {
  if (field === 'positiveMoment') return [0, 1];
  if (field !== 'sleepHours') return LEVELS;
  const min = values.reduce((a, b) => Math.min(a, b), DEFAULT_SLEEP_AXIS.min);
  const max = values.reduce((a, b) => Math.max(a, b), DEFAULT_SLEEP_AXIS.max);
  const step = max - min > 10 ? 4 : 2;
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}

/** Returns the centre of the column at `dayIndex` when `plot` has `dayCount` equal columns. */
export function getDayX(plot: Rectangle, dayCount: number, dayIndex: number): number {
  return plot.x + (plot.width * (dayIndex + 0.5)) / dayCount;
}

function listDateTicks(days: readonly DailyValue[], plot: Rectangle): DateTick[] {
  const lastIndex = days.length - 1;
  return days.flatMap(({ date }, index): DateTick[] => {
    const x = getDayX(plot, days.length, index);
    if (lastIndex > 0 && index === 0) return [{ date, x: plot.x, textAnchor: 'start' }];
    if (lastIndex > 0 && index === lastIndex) {
      return [{ date, x: plot.x + plot.width, textAnchor: 'end' }];
    }
    return index === Math.floor(days.length / 2) ? [{ date, x, textAnchor: 'middle' }] : [];
  });
}

function splitAtGaps(points: readonly (ChartPoint | null)[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [[]];
  for (const point of points) {
    if (point) runs[runs.length - 1]?.push(point);
    else runs.push([]);
  }
  return runs.filter(run => run.length > 0);
}

function buildLinePath(runs: readonly ChartPoint[][]): string {
  return runs
    .filter(run => run.length > 1)
    .map(buildMonotonePath)
    .join('');
}

export function computeChartGeometry(input: ChartInput): ChartGeometry {
  const { field, days, averageDays = [], usualRange, plot } = input;
  const bounds = usualRange ? [usualRange.lowerBound, usualRange.upperBound] : [];
  const tickValues = listTickValues(field, [...days.flatMap(day => day.value ?? []), ...bounds]);
  const axisMin = Math.min(...tickValues);
  const axisMax = Math.max(...tickValues);
  const getY = (value: number) => plot.y + (plot.height * (axisMax - value)) / (axisMax - axisMin);

  const listRuns = (series: readonly DailyValue[]) =>
    splitAtGaps(
      series.map(({ date, value }, index) =>
        value === null
          ? null
          : { date, value, x: getDayX(plot, days.length, index), y: getY(value) },
      ),
    );
  const runs = listRuns(days);

  return {
    points: runs.flat(),
    linePath: buildLinePath(runs),
    averagePath: buildLinePath(listRuns(averageDays)),
    lonePoints: runs.filter(run => run.length === 1).flat(),
    band: usualRange && {
      x: plot.x,
      y: getY(usualRange.upperBound) - BAND_PADDING,
      width: plot.width,
      height: getY(usualRange.lowerBound) - getY(usualRange.upperBound) + 2 * BAND_PADDING,
    },
    valueTicks: tickValues.map(value => ({ value, y: getY(value) })),
    dateTicks: listDateTicks(days, plot),
  };
}

/** Returns the point horizontally nearest to `x`, or undefined when `points` is empty. */
export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  return points.reduce<ChartPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
}
