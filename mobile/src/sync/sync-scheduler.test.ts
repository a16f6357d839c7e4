import { ApiError } from '@/api/api-error';

import { SyncScheduler } from './sync-scheduler';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('requests during a run cause exactly one more run, afterwards', async () => {
  const runSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const scheduler = new SyncScheduler(runSync);
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(50);
  scheduler.requestRun();
  scheduler.requestRun();
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('failed runs are retried with growing delays until one succeeds', async () => {
  const startTimes = [];
  const scheduler = new SyncScheduler(async () => {
    if (startTimes.push(Date.now()) < 5) throw new ApiError(503, {});
  });
  scheduler.requestRun();
  await jest.runAllTimersAsync();
  expect(startTimes).toHaveLength(5);
  expect(startTimes[1] - startTimes[0]).toBeLessThanOrEqual(1_000);
  expect(startTimes[4] - startTimes[3]).toBeGreaterThanOrEqual(4_000);
});

test('a retry waits for the time that a 429 names', async () => {
  const runSync = jest.fn().mockRejectedValueOnce(new ApiError(429, { retryAfterSec: 30 }));
  new SyncScheduler(runSync).requestRun();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a request does not start a run before the time that a 429 names', async () => {
  const runSync = jest.fn().mockRejectedValueOnce(new ApiError(429, { retryAfterSec: 30 }));
  const scheduler = new SyncScheduler(runSync);
  await scheduler.requestRun();
  await scheduler.requestRun();
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('stop cancels the pending retry', async () => {
  const runSync = jest.fn().mockRejectedValue(new ApiError(503, {}));
  const scheduler = new SyncScheduler(runSync);
  await scheduler.requestRun();
  scheduler.stop();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(1);
});
