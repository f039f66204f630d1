import { mapInChunks } from './chunking';

afterEach(() => jest.useRealTimers());

test('lets a waiting task run during slow work, and keeps the order', async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  const events: (number | string)[] = [];
  setTimeout(() => events.push('touch'), 0);

  const results = await mapInChunks([1, 2, 3], item => {
    jest.advanceTimersByTime(30);
    events.push(item);
    return item * 2;
  });

  expect(events).toEqual([1, 2, 'touch', 3]);
  expect(results).toEqual([2, 4, 6]);
});

test('lets a waiting task run after the last of several chunks', async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  const handleTouch = jest.fn();

  await mapInChunks([50, 1], durationMs => {
    jest.advanceTimersByTime(durationMs);
    if (durationMs === 1) setTimeout(handleTouch, 0);
  });

  expect(handleTouch).toHaveBeenCalled();
});

test('finishes work of one chunk without a timer', async () => {
  jest.useFakeTimers();
  expect(await mapInChunks([1, 2], item => item * 2)).toEqual([2, 4]);
});
