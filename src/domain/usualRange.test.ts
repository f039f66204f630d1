import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { computeUsualRange } from './usualRange';

const TODAY = '2026-03-10';

function computeSleepRange(hoursEndingToday) {
  const entries = hoursEndingToday.map(sleepHours => ({ sleepHours }));
  return computeUsualRange(buildDailyCheckIns(TODAY, entries), 'sleepHours', TODAY);
}

test('the bounds are nearest-rank quartiles in numeric order', () => {
  expect(computeSleepRange([12, 5, 6, 7, 8, 9, 10, 11, null])).toEqual({
    lowerBound: 6,
    upperBound: 10,
  });
});

test('six days give no range', () => {
  expect(computeSleepRange([7, 7, 7, 7, 7, 7])).toBeNull();
});

test('today counts toward the minimum but stays out of the percentiles', () => {
  expect(computeSleepRange([4, 5, 6, 7, 8, 9, 24])).toEqual({ lowerBound: 5, upperBound: 8 });
});

test('the 28th day before today counts while today is unanswered', () => {
  const hours = [...Array(7).fill(7), ...Array(22).fill(null)];
  expect(computeSleepRange(hours)).toEqual({ lowerBound: 7, upperBound: 7 });
});

test('the 29th day before today does not count', () => {
  expect(computeSleepRange([...Array(7).fill(7), ...Array(23).fill(null)])).toBeNull();
});
