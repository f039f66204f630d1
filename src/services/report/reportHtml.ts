import type { LocalDate } from '../../domain/localDate';
import { formatCount } from '../../domain/text';
import { html, type Markup } from './html';
import { renderChart } from './reportCharts';
import { renderHabits } from './reportHabits';
import type { ReportInput } from './reportInput';
import { formatMean, listMeasures, type Measure } from './reportMeasures';
import { renderNotes } from './reportNotes';
import { renderStyles } from './reportStyles';
import { renderCoverage, renderSummaryTable } from './reportSummary';

function renderHeader(input: ReportInput): Markup {
  const { displayName, range, createdOn, includesNotes, formatter } = input;
  const formatDate = (date: LocalDate) => formatter.formatDate(date, 'medium');
  return html`<header>
      <div class="spread">
        <h1>Wellbeing report</h1>
        <span class="caption">Made with Evenday on ${formatDate(createdOn)}</span>
      </div>
      <div class="spread">
        <p class="subtitle">
          <b><bdi>${displayName}</bdi></b> · ${formatDate(range.from)} to ${formatDate(range.to)}
        </p>
        <span class="caption">${includesNotes ? 'Notes included' : 'Notes not included'}</span>
      </div>
    </header>
    <p class="panel statement">
      <b>Not a clinical measure.</b> These are self-reported answers from a personal journal, for
      self-reflection and general wellbeing. The questions are not a validated instrument, and this
      report does not diagnose, treat or predict any condition.
    </p>`;
}

function renderFigure(measure: Measure, input: ReportInput): Markup {
  const { field, name, answers } = measure;
  const mean = formatMean(field, answers, input);
  const dayCount = formatCount(answers.length, 'day');
  const scale = field === 'sleepHours' ? '' : ' of 5';
  return html`<figure>
    <figcaption class="spread">
      <h3>${name}</h3>
      ${
        field === 'positiveMoment'
          ? html`<span>On <b>${mean}</b> of ${dayCount}</span>`
          : html`<span>Average <b>${mean}${scale}</b> over ${dayCount}</span>`
      }
    </figcaption>
    ${renderChart(measure, input)}
  </figure>`;
}

function renderMeasures(input: ReportInput): { summary: Markup; charts: Markup | null } {
  const measures = listMeasures(input);
  const answeredMeasures = measures.filter(measure => measure.answers.length > 0);
  if (!answeredMeasures[0]) {
    const summary = html`<div class="panel empty">
      <h2>No answers in these dates</h2>
      <p>There is nothing to chart or average for the chosen areas.</p>
    </div>`;
    return { summary, charts: null };
  }

  const figures = answeredMeasures.map(measure => renderFigure(measure, input));
  // The first figure shares a block with the heading, so that no page ends on the heading.
  const charts = html`<section>
    <div class="block">
      <h2>Each area over time</h2>
      <p class="caption">
        Each dot is one day’s answer.
        ${answeredMeasures[0].averageDays && 'The line is the 7-day average.'} The counts on the
        right say how often each answer was given.
      </p>
      ${figures.slice(0, 1)}
    </div>
    ${figures.slice(1)}
  </section>`;
  return { summary: renderSummaryTable(measures, input), charts };
}

/** Builds the report as one self-contained HTML document, with no script or remote resource. */
export function buildReportHtml(input: ReportInput): string {
  const { summary, charts } = renderMeasures(input);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Wellbeing report</title>
        ${renderStyles(input.palette)}
      </head>
      <body>
        ${renderHeader(input)} ${renderCoverage(input)} ${summary} ${renderHabits(input)} ${charts}
        ${input.includesNotes && renderNotes(input)}
      </body>
    </html>`.text;
}
