import { computeChartGeometry, findNearestPoint } from './chartGeometry';
import { addDays } from './localDate';

const plot = { x: 20, y: 10, width: 300, height: 100 };

function computeGeometry(field, values, usualRange = null) {
  const days = values.map((value, index) => ({ date: addDays('2026-01-01', index), value }));
  return computeChartGeometry({ field, days, usualRange, plot });
}

test('no values give axes without a line', () => {
  const geometry = computeGeometry('sleepHours', [null, null, null]);
  expect(geometry).toMatchObject({ points: [], lonePoints: [], linePath: '', band: null });
  expect(geometry.valueTicks.map(tick => tick.value)).toEqual([4, 6, 8, 10]);
});

test('a one-day chart has a centred point and one date tick', () => {
  const geometry = computeGeometry('mood', [5]);
  expect(geometry.lonePoints).toEqual([{ date: '2026-01-01', value: 5, x: 170, y: 10 }]);
  expect(geometry.dateTicks).toEqual([{ date: '2026-01-01', x: 170, textAnchor: 'middle' }]);
});

test('constant values give a horizontal line', () => {
  expect(computeGeometry('mood', [3, 3]).linePath).toBe('M95 60C145 60 195 60 245 60');
});

test('equal bounds give a visible band centred on the value', () => {
  const { band } = computeGeometry('mood', [3, 3], { lowerBound: 3, upperBound: 3 });
  expect(band).toEqual({ x: 20, y: 53, width: 300, height: 14 });
});

test('8 h, a missed day and 6 h are two unconnected points', () => {
  const geometry = computeGeometry('sleepHours', [8, null, 6]);
  expect(geometry.linePath).toBe('');
  expect(geometry.lonePoints.map(point => point.value)).toEqual([8, 6]);
});

test('a gap starts a new subpath', () => {
  expect(computeGeometry('mood', [1, 2, null, 3, 4]).linePath.match(/M/g)).toHaveLength(2);
});

test('the sleep axis extends to the usual range', () => {
  const { valueTicks } = computeGeometry('sleepHours', [7], { lowerBound: 3, upperBound: 10.5 });
  expect(valueTicks.map(tick => tick.value)).toEqual([2, 4, 6, 8, 10, 12]);
});

test('a year of values from 0 to 24 hours stays inside the plot', () => {
  const { points, dateTicks } = computeGeometry(
    'sleepHours',
    Array.from({ length: 365 }, (_, index) => index % 25),
  );
  expect(points.filter(({ x, y }) => x > 20 && x < 320 && y >= 10 && y <= 110)).toHaveLength(365);
  expect(dateTicks.map(tick => tick.date)).toEqual(['2026-01-01', '2026-07-02', '2026-12-31']);
});

test('the nearest point to a gap is an answered day', () => {
  const { points } = computeGeometry('mood', [2, null, 4]);
  expect(findNearestPoint(points, 180).value).toBe(4);
});
