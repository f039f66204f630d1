import { formatAnswer, formatPositiveMoment } from '../../domain/areas';
import {
  computeChartGeometry,
  getDayX,
  type ChartGeometry,
  type Rectangle,
} from '../../domain/chartGeometry';
import type { Point } from '../../domain/monotoneCurve';
import type { DailyValue } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { html, type Markup } from './html';
import type { ReportInput } from './reportInput';
import type { Measure } from './reportMeasures';

const CHART_WIDTH = 700;
const CHART_PLOT: Rectangle = { x: 128, y: 10, width: 512, height: 112 };
const BOOLEAN_PLOT: Rectangle = { ...CHART_PLOT, height: 28 };
const DATE_AXIS_HEIGHT = 26;
const SPARKLINE_PLOT: Rectangle = { x: 2, y: 4, width: 216, height: 36 };
const STRIP_PLOT: Rectangle = { x: 0, y: 0, width: 700, height: 14 };

/** Draws all `points` as one path: a zero-length segment with a round cap is a dot. */
function renderDots(points: readonly Point[], diameter: number, opacity = 1): Markup {
  const path = points.map(({ x, y }) => html`M${x} ${y}h0.01`);
  return html`<path class="series" d="${path}" stroke-width="${diameter}" opacity="${opacity}" />`;
}

function renderPath(path: string): Markup {
  return html`<path class="series" d="${path}" stroke-width="1.8" />`;
}

function renderGridLine(plot: Rectangle, y: number): Markup {
  return html`<path class="grid" d="M${plot.x} ${y}h${plot.width}" />`;
}

/** Draws one cell per day for which `isMarked` is true, over the full height of `plot`. */
function renderDayMarks(
  days: readonly DailyValue[],
  plot: Rectangle,
  isMarked: (day: DailyValue) => boolean,
): Markup {
  const dayWidth = plot.width / days.length;
  const markWidth = dayWidth > 4 ? dayWidth * 0.8 : dayWidth;
  const path = days.map(
    (day, index) =>
      isMarked(day) &&
      html`M${getDayX(plot, days.length, index) - markWidth / 2}
      ${plot.y}h${markWidth}v${plot.height}h${-markWidth}z`,
  );
  return html`<path fill="currentColor" d="${path}" />`;
}

function computeGeometry({ field, days, averageDays }: Measure, plot: Rectangle): ChartGeometry {
  return computeChartGeometry({
    field,
    days,
    averageDays: averageDays ?? [],
    plot,
    usualRange: null,
  });
}

function renderAxisRow(y: number, label: string, dayCount: number | null): Markup {
  return html`${renderGridLine(CHART_PLOT, y)}
    <text x="${CHART_PLOT.x - 10}" y="${y + 4}" text-anchor="end">${label}</text>
    ${
      dayCount !== null &&
      html`<text x="${CHART_WIDTH}" y="${y + 4}" text-anchor="end"
        >${formatCount(dayCount, 'day')}</text
      >`
    }`;
}

function renderValueAxis(measure: Measure, { valueTicks }: ChartGeometry): Markup[] {
  const { field } = measure;
  return valueTicks.map(({ value, y }) => {
    if (field === 'sleepHours') return renderAxisRow(y, formatAnswer(field, value), null);
    const label =
      field === 'positiveMoment'
        ? formatPositiveMoment(value === 1)
        : `${formatAnswer(field, value)} · ${value}`;
    return renderAxisRow(y, label, measure.answers.filter(answer => answer === value).length);
  });
}

function renderSeries({ field, averageDays }: Measure, geometry: ChartGeometry): Markup {
  const dots = averageDays ? renderDots(geometry.points, 3, 0.4) : renderDots(geometry.points, 5);
  const path = averageDays ? geometry.averagePath : geometry.linePath;
  return html`${dots}${field !== 'positiveMoment' && renderPath(path)}`;
}

/** As `renderSeries`, but the line has dots only where it would otherwise hide an answer. */
function renderSparseSeries({ averageDays }: Measure, geometry: ChartGeometry): Markup {
  return averageDays
    ? html`${renderDots(geometry.lonePoints, 2, 0.4)}${renderPath(geometry.averagePath)}`
    : html`${renderDots(geometry.lonePoints, 4)}${renderPath(geometry.linePath)}`;
}

/** Labels up to five evenly spaced dates below `plot`. */
function renderDateAxis(
  { days, averageDays }: Measure,
  plot: Rectangle,
  input: ReportInput,
): Markup {
  const intervalCount = days.length > 14 ? 4 : 2;
  const dayIndexes = new Set(
    Array.from({ length: intervalCount + 1 }, (_, index) =>
      Math.round((index * (days.length - 1)) / intervalCount),
    ),
  );
  const dateStyle = averageDays ? 'medium' : 'short';
  const y = plot.y + plot.height;
  const ticks = days.map(({ date }, index) => {
    if (!dayIndexes.has(index)) return null;
    const x = getDayX(plot, days.length, index);
    return html`<path class="tick" d="M${x} ${y + 5}v4" />
      <text x="${x}" y="${y + 21}" text-anchor="middle"
        >${input.formatter.formatDate(date, dateStyle)}</text
      >`;
  });
  return html`${ticks}`;
}

function renderSvg(width: number, height: number, color: string, content: Markup): Markup {
  return html`<svg viewBox="0 0 ${width} ${height}" style="color: ${color}">${content}</svg>`;
}

/** Renders the full chart of a measure that has at least one answer. */
export function renderChart(measure: Measure, input: ReportInput): Markup {
  const { field } = measure;
  const plot = field === 'positiveMoment' ? BOOLEAN_PLOT : CHART_PLOT;
  const geometry = computeGeometry(measure, plot);
  return renderSvg(
    CHART_WIDTH,
    plot.y + plot.height + DATE_AXIS_HEIGHT,
    measure.color,
    html`${renderValueAxis(measure, geometry)}${renderSeries(measure, geometry)}${renderDateAxis(measure, plot, input)}`,
  );
}

/** Renders the unlabelled trend of a measure that has at least one answer. */
export function renderSparkline(measure: Measure): Markup {
  const { field, days, color } = measure;
  const plot = SPARKLINE_PLOT;
  const midline = html`<path
    class="midline"
    d="M${plot.x} ${plot.y + plot.height / 2}h${plot.width}"
  />`;
  const series =
    field === 'positiveMoment'
      ? renderDayMarks(days, { ...plot, y: plot.y + 11, height: 14 }, day => day.value === 1)
      : html`${field !== 'sleepHours' && midline}${renderSparseSeries(measure, computeGeometry(measure, plot))}`;
  const background = html`<rect class="plot" width="100%" height="100%" rx="4" />`;
  return renderSvg(
    plot.width + 2 * plot.x,
    plot.height + 2 * plot.y,
    color,
    html`${background}${series}`,
  );
}

/** Renders a strip with a mark for each of `days` that has a value. */
export function renderCoverageStrip(days: readonly DailyValue[], color: string): Markup {
  return renderSvg(
    STRIP_PLOT.width,
    STRIP_PLOT.height,
    color,
    html`<rect
        class="plot"
        width="100%"
        height="100%"
      />${renderDayMarks(days, STRIP_PLOT, day => day.value !== null)}`,
  );
}
