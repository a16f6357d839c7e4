import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AccountManager } from '@/account/account-manager';

const TASK_NAME = 'health-sync';
const MIN_INTERVAL_MIN = 60;

const listeners = new Set<() => Promise<void>>();

/** Must be called at module scope of the entry file: an undefined task gets unregistered. */
export function defineHealthTask(accountManager: AccountManager): void {
  defineTask(TASK_NAME, async () => {
    try {
      // Opening the account subscribes its listener. When signed out there is none.
      await accountManager.restore();
      await Promise.all([...listeners].map((listener) => listener()));
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function subscribeToBackgroundRuns(listener: () => Promise<void>): () => void {
  listeners.add(listener);
  // The foreground runs work without the task, and the next launch registers it again.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN }).catch(() => undefined);
  return () => listeners.delete(listener);
}

export function unregisterHealthTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
