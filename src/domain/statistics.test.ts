import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import {
  computeMovingAverage,
  countPositiveMoments,
  listDailyValues,
  summarizeField,
} from './statistics';

const range = { from: '2026-03-08', to: '2026-03-10' };
const checkInsWithGap = buildDailyCheckIns(range.to, [{ sleepHours: 8 }, null, { sleepHours: 6 }]);

test('8 h, a missed day and 6 h average 7 over 2 days', () => {
  expect(summarizeField(checkInsWithGap, 'sleepHours', range)).toEqual({ average: 7, dayCount: 2 });
});

test('a missed day has a null daily value', () => {
  const days = listDailyValues(checkInsWithGap, 'sleepHours', range);
  expect(days.map(day => day.value)).toEqual([8, null, 6]);
});

test('0 hours of sleep is an answer, and a null answer is not', () => {
  const checkIns = buildDailyCheckIns(range.to, [
    { sleepHours: 0 },
    { sleepHours: null },
    { sleepHours: 6 },
  ]);
  expect(summarizeField(checkIns, 'sleepHours', range)).toEqual({ average: 3, dayCount: 2 });
});

test('a range without answers has no average', () => {
  const checkIns = buildDailyCheckIns('2026-03-07', [{}]);
  expect(summarizeField(checkIns, 'mood', range)).toEqual({ average: null, dayCount: 0 });
});

test('positive moments are counted over answered days only', () => {
  const checkIns = buildDailyCheckIns(
    range.to,
    [true, null, false].map(positiveMoment => ({ positiveMoment })),
  );
  expect(countPositiveMoments(checkIns, range)).toEqual({ yesCount: 1, dayCount: 2 });
});

test.each([
  ['spans a missed day', [2, null, 4, 3], [3, 3, 3, 3]],
  ['needs three answers', [2, 4, null], [null, null, null]],
  ['does not extend past the answers', [null, 2, 4, 3, null], [null, 3, 3, 3, null]],
  ['covers three days on each side', [5, 1, 1, 1, 1], [2, 1.8, 1.8, 1.8, 1]],
])('the moving average %s', (_, values, expected) => {
  const days = values.map(value => ({ date: range.to, value }));
  expect(computeMovingAverage(days).map(day => day.value)).toEqual(expected);
});
