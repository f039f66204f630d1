import { validate } from 'uuid';

import { createSeededRandom } from './seededRandom';

function drawIntegers(seed) {
  const random = createSeededRandom(seed);
  return Array.from({ length: 200 }, () => random.nextInteger(1, 5));
}

test('a seed determines the sequence', () => {
  expect(drawIntegers(1)).toEqual(drawIntegers(1));
  expect(drawIntegers(1)).not.toEqual(drawIntegers(2));
});

test('nextInteger includes both bounds', () => {
  expect(new Set(drawIntegers(1))).toEqual(new Set([1, 2, 3, 4, 5]));
});

test('nextUuid returns a valid UUID', () => {
  expect(validate(createSeededRandom(1).nextUuid())).toBe(true);
});
