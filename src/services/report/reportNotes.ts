import { isInRange, type LocalDate } from '../../domain/localDate';
import type { CheckIn, Note } from '../../domain/records';
import { html, type Markup } from './html';
import type { ReportInput } from './reportInput';

function renderEntry(label: string | null, text: string | null): Markup | null {
  if (!text) return null;
  // Whitespace in the paragraph would be printed, so the text sits in its own inline element.
  return html`${label !== null && html`<h4 dir="auto">${label}</h4>`}
    <p dir="auto" class="entry"><span>${text}</span></p>`;
}

function listCheckInEntries(checkIn: CheckIn, { areas }: ReportInput): (Markup | null)[] {
  return [
    areas.includes('positiveMoments') ? renderEntry('Good moment', checkIn.positiveText) : null,
    renderEntry('On their mind', checkIn.stressors.join(', ')),
    renderEntry('Check-in note', checkIn.note),
  ];
}

function renderNote({ title, body, audioKey }: Note): Markup {
  return html`${renderEntry(title ?? 'Note', body)}
  ${audioKey !== null && html`<p class="caption">Has a voice recording, which is not in this report.</p>`}`;
}

/** Renders the journaler's own words in the range, by date. */
export function renderNotes(input: ReportInput): Markup | null {
  const { journal, range, formatter } = input;
  const entriesByDate = new Map<LocalDate, Markup[]>();
  const addEntry = (date: LocalDate, entry: Markup | null) => {
    if (entry) entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  };
  for (const checkIn of journal.checkIns.filter(({ localDate }) => isInRange(localDate, range))) {
    listCheckInEntries(checkIn, input).forEach(entry => addEntry(checkIn.localDate, entry));
  }
  journal.notes
    .filter(note => isInRange(note.localDate, range))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .forEach(note => addEntry(note.localDate, renderNote(note)));
  if (entriesByDate.size === 0) return null;

  const days = [...entriesByDate].sort(([first], [second]) => (first < second ? -1 : 1));
  return html`<section class="new-page">
    <h2>Notes</h2>
    ${days.map(
      ([date, entries]) =>
        html`<article>
          <h3>${formatter.formatDate(date, 'full')}</h3>
          <div>${entries}</div>
        </article>`,
    )}
  </section>`;
}
