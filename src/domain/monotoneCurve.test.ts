import fc from 'fast-check';

import { buildMonotonePath } from './monotoneCurve';

test('the control points of each segment stay between its ends, so the curve never overshoots', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 2 }),
    yValues => {
      const path = buildMonotonePath(yValues.map((y, index) => ({ x: index * 10, y })));
      const segments = path.split('C').slice(1);
      expect(segments).toHaveLength(yValues.length - 1);
      segments.forEach((segment, index) => {
        const [, firstY, , secondY] = segment.split(' ').map(Number);
        const ends = yValues.slice(index, index + 2);
        expect(Math.min(firstY, secondY)).toBeGreaterThanOrEqual(Math.min(...ends));
        expect(Math.max(firstY, secondY)).toBeLessThanOrEqual(Math.max(...ends));
      });
    },
  );
  fc.assert(property, { seed: 1 });
});
