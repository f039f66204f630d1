import { SCALE_FIELDS } from './areas';
import { describeInsight } from './insightWording';

const habits = [{ id: 'walk', name: 'Evening walk' }];

test('a habit insight quotes the habit and follows the direction', () => {
  const insight = { predictor: 'habit:walk', area: 'calm', meanDifference: -0.6 };
  expect(describeInsight(insight, habits).sentence).toBe(
    'The day after “Evening walk”, you tended to feel less calm.',
  );
});

test.each(['sleepHours', 'positiveMoment', 'habit:walk'])(
  'every %s sentence says "tended to" and gives no cause or verdict',
  predictor => {
    for (const area of SCALE_FIELDS) {
      for (const meanDifference of [-1, 1]) {
        const { sentence } = describeInsight({ predictor, area, meanDifference }, habits);
        expect(sentence).toContain('tended to');
        expect(sentence).not.toMatch(/cause|leads|makes|improve|should|better|worse|bad/i);
      }
    }
  },
);
