import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { computeWeekReview, getLastWeek } from './weekReview';

const TUESDAY = '2026-03-10';
const LAST_SUNDAY = '2026-03-08';

function computeReview(entriesEndingOnSunday, source = {}) {
  const checkIns = buildDailyCheckIns(LAST_SUNDAY, entriesEndingOnSunday);
  return computeWeekReview({ checkIns, habits: [], habitLogs: [], ...source }, TUESDAY, 1);
}

test('last week follows the week start', () => {
  expect(getLastWeek(TUESDAY, 1)).toEqual({ from: '2026-03-02', to: '2026-03-08' });
  expect(getLastWeek(TUESDAY, 0)).toEqual({ from: '2026-03-01', to: '2026-03-07' });
});

test('two check-ins last week give no review, whatever came before', () => {
  expect(computeReview([{}, {}, ...Array(5).fill(null), {}, {}])).toBeNull();
});

test('an average covers the answered days of last week', () => {
  const review = computeReview([
    { mood: 1 },
    null,
    null,
    null,
    { mood: 3 },
    null,
    { mood: 4 },
    { mood: 5 },
  ]);
  expect(review.fields.find(({ field }) => field === 'mood')).toEqual({
    field: 'mood',
    average: 4,
    dayCount: 3,
    usualRange: null,
  });
});

test('good moments are those with text', () => {
  const review = computeReview([
    { positiveMoment: true, positiveText: 'Sun on the balcony' },
    { positiveMoment: true },
    {},
  ]);
  expect(review.goodMoments).toEqual([{ date: '2026-03-06', text: 'Sun on the balcony' }]);
});

test('habit counts include only the done logs of last week', () => {
  const habits = [{ id: 'walk' }, { id: 'coffee' }];
  const habitLogs = [
    { habitId: 'walk', localDate: '2026-03-02', done: true },
    { habitId: 'walk', localDate: '2026-03-03', done: false },
    { habitId: 'coffee', localDate: '2026-03-09', done: true },
  ];
  expect(computeReview([{}, {}, {}], { habits, habitLogs }).habitCounts).toEqual([
    { habit: habits[0], dayCount: 1 },
  ]);
});

test('the prompt stays for a week and then changes', () => {
  const source = {
    checkIns: buildDailyCheckIns('2026-03-16', Array(20).fill({})),
    habits: [],
    habitLogs: [],
  };
  const getPrompt = today => computeWeekReview(source, today, 1).prompt;
  expect(getPrompt('2026-03-15')).toBe(getPrompt('2026-03-09'));
  expect(getPrompt('2026-03-16')).not.toBe(getPrompt('2026-03-15'));
});
