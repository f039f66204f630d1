import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import {
  computeFieldSignal,
  computePositiveMomentSignal,
  describeFieldSignal,
  describePositiveMomentSignal,
  describeUsualRange,
} from './signals';

const TODAY = '2026-03-10';

function computeMoodSignal(moodsEndingToday) {
  const entries = moodsEndingToday.map(mood => ({ mood }));
  return computeFieldSignal(buildDailyCheckIns(TODAY, entries), 'mood', TODAY);
}

function describeMoments(answers) {
  const checkIns = buildDailyCheckIns(
    TODAY,
    answers.map(positiveMoment => ({ positiveMoment })),
  );
  return describePositiveMomentSignal(computePositiveMomentSignal(checkIns, TODAY));
}

test.each([
  [0, 'low'],
  [6, 'low'],
  [7, 'moderate'],
  [20, 'moderate'],
  [21, 'strong'],
])('%i days give %s history support', (dayCount, historySupport) => {
  expect(computeMoodSignal(Array(dayCount).fill(3))).toMatchObject({ dayCount, historySupport });
});

test.each([3, null])('the day count is at most 28 when today is %s', mood => {
  expect(computeMoodSignal([...Array(40).fill(3), mood]).dayCount).toBe(28);
});

test.each([
  [2, 'Lower than your usual'],
  [3, 'Within your usual'],
  [4, 'Within your usual'],
  [5, 'Higher than your usual'],
  [null, 'Usually Okay to Good'],
])('mood %s against a range of 3 to 4 reads "%s"', (mood, expected) => {
  expect(describeFieldSignal('mood', computeMoodSignal([3, 4, 3, 4, 3, 4, 3, mood]))).toBe(
    expected,
  );
});

test('equal bounds name one answer', () => {
  expect(describeFieldSignal('mood', computeMoodSignal([...Array(7).fill(3), null]))).toBe(
    'Usually Okay',
  );
});

test('an answer without a range is not compared', () => {
  expect(describeFieldSignal('mood', computeMoodSignal([1]))).toBe('Building your range');
});

test('positive moments show a count from the seventh check-in', () => {
  expect(describeMoments(Array(6).fill(true))).toBe('Building your range');
  expect(describeMoments([...Array(6).fill(true), false])).toBe('On 6 of your last 7 check-ins');
});

test('a range of sleep quality reads as one phrase', () => {
  expect(describeUsualRange('sleepQuality', { lowerBound: 3, upperBound: 4 })).toBe(
    'Usually slept okay to well',
  );
});
