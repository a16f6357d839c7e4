import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineHealthTask, subscribeToBackgroundRuns } from './health-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));

/** Runs the task as a background launch does, where opening the account subscribes `listener`. */
async function launchTask(listener) {
  let unsubscribe;
  defineHealthTask({ restore: async () => (unsubscribe = subscribeToBackgroundRuns(listener)) });
  const result = await defineTask.mock.lastCall[1]();
  unsubscribe();
  return result;
}

test('a background launch opens the account and runs its listener', async () => {
  const listener = jest.fn();
  expect(await launchTask(listener)).toBe('success');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('subscribing registers the defined task', async () => {
  await launchTask(jest.fn());
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
});

test('a rejected run is reported as failed', async () => {
  expect(await launchTask(() => Promise.reject(new Error()))).toBe('failed');
});
