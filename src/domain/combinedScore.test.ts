import { computeCombinedScore } from './combinedScore';

function buildAnswers([mood, sleepQuality, energyBalance, calm, focus, connection]) {
  return { mood, sleepQuality, energyBalance, calm, focus, connection };
}

test.each([
  [[1, 1, 1, 1, 1, 1], 0],
  [[4, 1, 1, 1, 1, 1], 13],
  [[4, 4, 4, 3, 3, 3], 63],
  [[5, 5, 5, 5, 5, 5], 100],
])('levels %j score %i, rounded half up', (levels, expectedScore) => {
  expect(computeCombinedScore(buildAnswers(levels))).toBe(expectedScore);
});

test('a missing answer gives no score', () => {
  expect(computeCombinedScore(buildAnswers([5, null, 5, 5, 5, 5]))).toBeNull();
});
