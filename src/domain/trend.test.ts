import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { computeTrend, describeTrend } from './trend';

const TODAY = '2026-03-10';

function describeWeek(field, values) {
  const checkIns = buildDailyCheckIns(
    TODAY,
    values.map(value => ({ [field]: value })),
  );
  return describeTrend(computeTrend(checkIns, field, TODAY, 7), value => value.toFixed(1));
}

test('the spoken summary gives coverage, average, extremes and the usual range', () => {
  expect(describeWeek('mood', [3, 3, 4, 4, 2, 5, 4])).toBe(
    'Mood over the last 7 days: 7 days with a check-in. Average 3.6 of 5. Answers: Low to Great. Your usual range: Okay to Good.',
  );
});

test('the spoken summary of sleep skips a gap', () => {
  expect(describeWeek('sleepHours', [8, null, 6])).toContain(
    '2 days with a check-in. Average 7\u00A0h.',
  );
});

test('the spoken summary of positive moments is a count', () => {
  expect(describeWeek('positiveMoment', [true, false, true])).toContain(
    'A good moment on 2 of them.',
  );
});

test('the spoken summary of an empty period says so', () => {
  expect(describeWeek('calm', [])).toBe('Calm over the last 7 days: no check-ins.');
});
