import { computeInsights } from '../../src/domain/insights';
import { generateJournal, LARGE_JOURNAL_OPTIONS } from './generateJournal';

const OPTIONS = { seed: 1, dayCount: 200, lastDate: '2026-10-14' };

test('equal options give an equal journal', () => {
  expect(generateJournal(OPTIONS)).toEqual(generateJournal(OPTIONS));
});

test('check-ins span the whole range and miss some days', () => {
  const dates = generateJournal(OPTIONS).checkIns.map(checkIn => checkIn.localDate);

  expect([dates[0], dates.at(-1)]).toEqual(['2026-03-29', '2026-10-14']);
  expect(dates.length).toBeLessThan(200);
});

test('the archived habit has no logs after its archive date', () => {
  const { habits, habitLogs } = generateJournal(OPTIONS);
  const habit = habits.find(({ archivedAt }) => archivedAt !== null);
  const lastLog = habitLogs.findLast(({ habitId }) => habitId === habit.id);

  expect(lastLog.createdAt < habit.archivedAt).toBe(true);
});

test('the planted effects appear as consistent insights', () => {
  const insights = computeInsights(generateJournal(OPTIONS), OPTIONS.lastDate);
  const areas = insights
    .filter(insight => insight.evidenceLevel === 'consistent')
    .map(insight => insight.area);

  expect(areas).toEqual(expect.arrayContaining(['mood', 'calm']));
});

test('the large journal has the documented size', () => {
  const journal = generateJournal({ ...OPTIONS, ...LARGE_JOURNAL_OPTIONS });

  expect(journal.checkIns).toHaveLength(3650);
  expect(journal.notes).toHaveLength(2000);
  expect(journal.habits).toHaveLength(10);
  expect(Math.round(journal.habitLogs.length / 1000)).toBe(18);
});
