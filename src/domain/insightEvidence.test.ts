import { computeEvidenceLevel } from './insightEvidence';

function buildPairs(count, isPresent, outcome, overrides = {}) {
  return Array(count).fill({
    isPresent,
    outcome,
    previousOutcome: 3,
    isWeekend: false,
    ...overrides,
  });
}

/** Correlation 0.6 with 17 degrees of freedom: the statistic is 7.59. */
const correlatedPairs = [
  ...buildPairs(8, true, 4),
  ...buildPairs(2, true, 3),
  ...buildPairs(2, false, 4),
  ...buildPairs(8, false, 3),
];

test('the threshold rises with the number of comparisons', () => {
  // 4 + 2 ln 6 = 7.58, and 4 + 2 ln 12 = 8.97.
  expect(computeEvidenceLevel(correlatedPairs, 0.6, 6)).toBe('consistent');
  expect(computeEvidenceLevel(correlatedPairs, 0.6, 12)).toBe('early');
});

test('a correlation against the displayed difference is early', () => {
  expect(computeEvidenceLevel(correlatedPairs, -0.6, 6)).toBe('early');
});

test('a perfect correlation is consistent', () => {
  expect(computeEvidenceLevel([...buildPairs(7, true, 5), ...buildPairs(8, false, 2)], 3, 30)).toBe(
    'consistent',
  );
});

test('a difference that the weekend explains is early', () => {
  const pairs = [
    ...buildPairs(40, true, 5, { isWeekend: true }),
    ...buildPairs(5, false, 5, { isWeekend: true }),
    ...buildPairs(5, true, 2),
    ...buildPairs(100, false, 2),
  ];
  expect(computeEvidenceLevel(pairs, 2.5, 6)).toBe('early');
});

test('a difference that the previous day explains is early', () => {
  const pairs = [
    ...buildPairs(40, true, 5, { previousOutcome: 5 }),
    ...buildPairs(5, false, 5, { previousOutcome: 5 }),
    ...buildPairs(5, true, 2, { previousOutcome: 2 }),
    ...buildPairs(40, false, 2, { previousOutcome: 2 }),
  ];
  expect(computeEvidenceLevel(pairs, 2.3, 6)).toBe('early');
});

test('pairs without a previous outcome are left out', () => {
  const pairs = correlatedPairs.map(pair => ({ ...pair, previousOutcome: null }));
  expect(computeEvidenceLevel(pairs, 0.6, 6)).toBe('early');
});
