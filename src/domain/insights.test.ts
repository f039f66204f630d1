import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { computeInsights, countFeaturedInsights, countInsightPairs } from './insights';

const TODAY = '2026-03-10';

function buildSource(entries) {
  return { checkIns: buildDailyCheckIns(TODAY, entries), habits: [], habitLogs: [] };
}

/** Builds isolated pairs whose second days have the given moods. */
function computeSleepInsights(moodsAfterLongSleep, moodsAfterShortSleep) {
  const buildPair = sleepHours => mood => [{ sleepHours }, { mood }, null];
  const entries = [
    ...moodsAfterLongSleep.flatMap(buildPair(8)),
    ...moodsAfterShortSleep.flatMap(buildPair(6)),
  ];
  return computeInsights(buildSource(entries), TODAY);
}

const repeatValue = (count, value) => Array(count).fill(value);

test('an empty journal has no insights', () => {
  expect(computeInsights(buildSource([]), TODAY)).toEqual([]);
});

test('14 pairs with 5 in the smaller group give an insight with both groups', () => {
  expect(computeSleepInsights(repeatValue(9, 4), repeatValue(5, 3))).toEqual([
    {
      area: 'mood',
      predictor: 'sleepHours',
      pairCount: 14,
      meanDifference: 1,
      evidenceLevel: 'consistent',
      presentGroup: { mean: 4, pairCount: 9 },
      absentGroup: { mean: 3, pairCount: 5 },
    },
  ]);
});

test.each([
  ['13 pairs', repeatValue(8, 4), repeatValue(5, 3)],
  ['4 pairs in the absent group', repeatValue(10, 4), repeatValue(4, 3)],
  ['4 pairs in the present group', repeatValue(4, 4), repeatValue(10, 3)],
  ['a difference of 0.44', [...repeatValue(4, 4), ...repeatValue(5, 3)], repeatValue(5, 3)],
])('%s: no insight', (_, moodsAfterLongSleep, moodsAfterShortSleep) => {
  expect(computeSleepInsights(moodsAfterLongSleep, moodsAfterShortSleep)).toEqual([]);
});

test('means of 4.1 and 3.6 pass, although their floating-point difference is below 0.5', () => {
  const insights = computeSleepInsights([5, ...repeatValue(9, 4)], [4, 4, 4, 3, 3]);
  expect(insights).toMatchObject([{ meanDifference: 0.5 }]);
});

test('a lower outcome has a negative difference', () => {
  expect(computeSleepInsights(repeatValue(7, 2), repeatValue(7, 4))).toMatchObject([
    { meanDifference: -2 },
  ]);
});

test('a consistent pattern is listed before a larger early one', () => {
  const entries = [5, 5, 5, 5, 5, 1, 1].flatMap(calm => [
    { sleepHours: 8 },
    { mood: 4, calm },
    null,
    { sleepHours: 6 },
    { mood: 3, calm: 6 - calm },
    null,
  ]);
  expect(computeInsights(buildSource(entries), TODAY)).toMatchObject([
    { area: 'mood', evidenceLevel: 'consistent', meanDifference: 1 },
    { area: 'calm', evidenceLevel: 'early', meanDifference: 12 / 7 },
  ]);
});

test('progress counts pairs of consecutive days', () => {
  expect(countInsightPairs(buildSource([{}, {}, {}, null, {}, {}]), TODAY)).toBe(3);
});

test('every consistent pattern and three early ones are featured', () => {
  const levels = [...repeatValue(4, 'consistent'), ...repeatValue(5, 'early')];
  expect(countFeaturedInsights(levels.map(evidenceLevel => ({ evidenceLevel })))).toBe(7);
});
