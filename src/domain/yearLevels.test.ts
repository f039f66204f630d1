import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { describeLevels, getLevelsByDate } from './yearLevels';

test('a missing answer is a gap', () => {
  const checkIns = buildDailyCheckIns('2026-03-03', [{ calm: 5 }, null, { calm: null }]);
  expect([...getLevelsByDate(checkIns, 'calm')]).toEqual([['2026-03-01', 5]]);
});

test('sleep is shown by its quality', () => {
  const checkIns = buildDailyCheckIns('2026-03-01', [{ sleepHours: 9, sleepQuality: 2 }]);
  expect(getLevelsByDate(checkIns, 'sleep').get('2026-03-01')).toBe(2);
});

test('positive moments are summarised by their two answers', () => {
  const answers = [true, true, false, null].map(positiveMoment => ({ positiveMoment }));
  const levels = getLevelsByDate(buildDailyCheckIns('2026-03-04', answers), 'positiveMoments');
  expect(describeLevels([...levels.values()], 'positiveMoments')).toBe(
    'No on 1 day, Yes on 2 days',
  );
});

test('the summary names only the answers that occur', () => {
  expect(describeLevels([4, 2, 4], 'mood')).toBe('Low on 1 day, Good on 2 days');
  expect(describeLevels([], 'mood')).toBe('no answers');
});
