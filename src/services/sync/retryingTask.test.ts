import { ApiError } from '../api/apiError';
import { computeBackoffMs } from './backoff';
import { RetryingTask } from './retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [0, [500, 1000, 2000, 30_000]],
  [1, [1000, 2000, 4000, 60_000]],
])('doubles the backoff up to a cap, with random value %d', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  expect([1, 2, 3, 2000].map(computeBackoffMs)).toEqual(expectedDelays);
});

it('coalesces all requests made during a run into one further run', async () => {
  const operation = jest.fn(() => new Promise<void>(resolve => setTimeout(resolve, 10)));
  const task = new RetryingTask(operation, jest.fn());
  void task.request();
  await jest.advanceTimersByTimeAsync(5);

  void task.request();
  void task.request();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(2);
});

it('waits for Retry-After before it retries', async () => {
  const error = new ApiError({ code: 'x', message: 'x', status: 429, retryAfterSeconds: 120 });
  const operation = jest.fn().mockRejectedValueOnce(error);
  await new RetryingTask(operation, jest.fn()).request();

  await jest.advanceTimersByTimeAsync(119_000);
  expect(operation).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(operation).toHaveBeenCalledTimes(2);
});

it('does not retry after stop', async () => {
  const operation = jest.fn().mockRejectedValue(new Error('Failed'));
  const task = new RetryingTask(operation, jest.fn());
  await task.request();

  task.stop();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
