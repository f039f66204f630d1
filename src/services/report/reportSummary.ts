import { formatAnswer } from '../../domain/areas';
import { isInRange, listDates } from '../../domain/localDate';
import { computeMean, computeSum } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { html, type Markup } from './html';
import { renderCoverageStrip, renderSparkline } from './reportCharts';
import type { ReportInput } from './reportInput';
import { formatMean, listValues, type Measure } from './reportMeasures';

const MAX_LOW_LEVEL = 2;

export function renderCoverage({ journal, range, formatter, palette }: ReportInput): Markup {
  const checkIns = journal.checkIns.filter(checkIn => isInRange(checkIn.localDate, range));
  const checkInDates = new Set(checkIns.map(checkIn => checkIn.localDate));
  const days = listDates(range).map(date => ({ date, value: checkInDates.has(date) ? 1 : null }));
  const importedCount = checkIns.filter(checkIn => checkIn.kind === 'imported').length;

  return html`<section class="block">
    <h2>Days with a check-in: ${checkIns.length} of ${days.length}</h2>
    ${renderCoverageStrip(days, palette.accent)}
    <p class="spread caption">
      <span>${formatter.formatDate(range.from, 'medium')}</span>
      ${
        importedCount > 0 &&
        html`<span
          >${formatCount(importedCount, 'day')} imported from another app, with fewer answers</span
        >`
      }
      <span>${formatter.formatDate(range.to, 'medium')}</span>
    </p>
  </section>`;
}

function describeScale({ field }: Measure): string {
  if (field === 'positiveMoment') return 'Share of days with one';
  if (field === 'sleepHours') return 'Hours a night';
  return `${formatAnswer(field, 1)} (1) to ${formatAnswer(field, 5)} (5)`;
}

function describeAverage({ field, answers }: Measure): string {
  if (field === 'positiveMoment') return `on ${formatCount(computeSum(answers), 'day')}`;
  if (field === 'sleepHours') return 'a night';
  return `near “${formatAnswer(field, Math.round(Number(computeMean(answers))))}”`;
}

/** An average hides a few very low days, so the summary counts them. */
function formatLowDayCount({ field, answers }: Measure): string {
  if (field === 'positiveMoment' || field === 'sleepHours') return '';
  return String(answers.filter(answer => answer <= MAX_LOW_LEVEL).length);
}

function renderSummaryRow(measure: Measure, input: ReportInput): Markup {
  const { field, name, days, answers } = measure;
  const heading = html`<th scope="row">${name}<small>${describeScale(measure)}</small></th>`;
  if (answers.length === 0) {
    return html`<tr>
      ${heading}
      <td colspan="4" class="caption">No answers in these dates</td>
      <td class="number">0</td>
    </tr>`;
  }
  const halfIndex = Math.ceil(days.length / 2);
  const halfMeans = [days.slice(0, halfIndex), days.slice(halfIndex)].map(halfDays =>
    formatMean(field, listValues(halfDays), input),
  );
  return html`<tr>
    ${heading}
    <td>
      <b class="average">${formatMean(field, answers, input)}</b
      ><small>${describeAverage(measure)}</small>
    </td>
    <td class="sparkline">${renderSparkline(measure)}</td>
    <td class="number">${halfMeans.join(' → ')}</td>
    <td class="number">${formatLowDayCount(measure)}</td>
    <td class="number">${answers.length}</td>
  </tr>`;
}

export function renderSummaryTable(measures: readonly Measure[], input: ReportInput): Markup {
  return html`<section class="block">
    <h2>At a glance</h2>
    <table>
      <thead>
        <tr>
          <th>Area</th>
          <th>Average</th>
          <th>${measures[0]?.averageDays ? '7-day average' : 'Day by day'}</th>
          <th class="number">First half →<br />second half</th>
          <th class="number">Days at<br />1 or 2</th>
          <th class="number">Days<br />answered</th>
        </tr>
      </thead>
      ${measures.map(measure => renderSummaryRow(measure, input))}
    </table>
    <p class="caption">
      On every scale, 5 is the favourable end; the dotted line marks the middle. The halves are the
      averages of the earlier and later dates. A day without an answer is a gap and is left out of
      averages.
    </p>
  </section>`;
}
