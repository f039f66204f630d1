import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { listPairSamples } from './insightPairs';

const TODAY = '2026-03-10';
const habit = { id: 'walk', createdAt: '2026-01-01T12:00:00Z', archivedAt: null };
const fiveCheckIns = buildDailyCheckIns(TODAY, [{}, {}, {}, {}, {}]);

function listPredictorValues(predictor, source, timeZone = 'UTC') {
  const samples = listPairSamples(
    { checkIns: fiveCheckIns, habits: [], habitLogs: [], ...source },
    TODAY,
    timeZone,
  );
  const { pairs } = samples.find(
    sample => sample.predictor === predictor && sample.area === 'mood',
  );
  return pairs.map(pair => pair.isPresent);
}

function buildHabitLog(localDate, done = true) {
  return { habitId: habit.id, localDate, done };
}

test('exactly 7 hours is in the 7+ group', () => {
  const checkIns = buildDailyCheckIns(TODAY, [{ sleepHours: 6.5 }, { sleepHours: 7 }, {}]);
  expect(listPredictorValues('sleepHours', { checkIns })).toEqual([false, true]);
});

test.each([
  ['a missed day', [{}, null, {}]],
  ['an unanswered predictor', [{ sleepHours: null }, {}]],
  ['an unanswered outcome', [{}, { mood: null }]],
])('%s gives no pair', (_, entries) => {
  expect(
    listPredictorValues('sleepHours', { checkIns: buildDailyCheckIns(TODAY, entries) }),
  ).toEqual([]);
});

test('the window holds 180 days', () => {
  const checkIns = buildDailyCheckIns(TODAY, Array(200).fill({}));
  expect(listPredictorValues('sleepHours', { checkIns })).toHaveLength(179);
});

test('a check-in day without a habit log, or with done false, has isPresent false', () => {
  const habitLogs = [buildHabitLog('2026-03-07'), buildHabitLog('2026-03-08', false)];
  expect(listPredictorValues('habit:walk', { habits: [habit], habitLogs })).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('a day without a check-in counts only if it has a habit log', () => {
  const checkIns = buildDailyCheckIns(TODAY, [null, {}, null, {}]);
  const habitLogs = [buildHabitLog('2026-03-09')];
  expect(listPredictorValues('habit:walk', { checkIns, habits: [habit], habitLogs })).toEqual([
    true,
  ]);
});

test('a habit starts on its creation date in the given time zone', () => {
  const habits = [{ ...habit, createdAt: '2026-03-09T03:00:00Z' }];
  expect(listPredictorValues('habit:walk', { habits }, 'UTC')).toHaveLength(1);
  expect(listPredictorValues('habit:walk', { habits }, 'America/Los_Angeles')).toHaveLength(2);
});

test('a habit log before the creation date starts the habit earlier', () => {
  const habits = [{ ...habit, createdAt: '2026-03-10T12:00:00Z' }];
  const habitLogs = [buildHabitLog('2026-03-07')];
  expect(listPredictorValues('habit:walk', { habits, habitLogs })).toEqual([true, false, false]);
});

test('days after archiving give no pair', () => {
  const habits = [{ ...habit, archivedAt: '2026-03-07T12:00:00Z' }];
  expect(listPredictorValues('habit:walk', { habits })).toHaveLength(2);
});
