import { isInRange } from '../../domain/localDate';
import type { HabitType } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { html, type Markup } from './html';
import type { ReportInput } from './reportInput';

const HABIT_AIMS: Record<HabitType, string> = {
  build: 'aiming for more',
  reduce: 'aiming for less',
  observe: 'only observing',
};

/** Renders the habits that were ticked in the range, or were tracked then and still are. */
export function renderHabits({ journal, range }: ReportInput): Markup | null {
  const tickCounts = new Map<string, number>();
  for (const log of journal.habitLogs) {
    if (log.done && isInRange(log.localDate, range)) {
      tickCounts.set(log.habitId, (tickCounts.get(log.habitId) ?? 0) + 1);
    }
  }
  const rows = journal.habits
    .filter(
      habit =>
        tickCounts.has(habit.id) ||
        (habit.archivedAt === null && habit.createdAt.slice(0, 10) <= range.to),
    )
    .map(habit => ({ habit, tickCount: tickCounts.get(habit.id) ?? 0 }))
    .sort((first, second) => second.tickCount - first.tickCount);
  if (rows.length === 0) return null;

  return html`<section class="block">
    <h2>Habits</h2>
    <p class="caption">The number of days on which each one happened.</p>
    <ul class="habits">
      ${rows.map(
        ({ habit, tickCount }) =>
          html`<li class="spread">
            <span
              ><bdi>${habit.name}</bdi> <span class="caption">${HABIT_AIMS[habit.type]}</span></span
            >
            <b>${formatCount(tickCount, 'day')}</b>
          </li>`,
      )}
    </ul>
  </section>`;
}
