import { ApiError } from '@/api/api-error';

import { getBackoffDelayMs } from './backoff';

/** Runs sync one run at a time, and retries a failed run with backoff. */
export class SyncScheduler {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  /** True until the time that the server's `retryAfterSec` names. */
  private isThrottled = false;
  private failureCount = 0;
  private retryTimeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly runSync: () => Promise<void>) {}

  /** Resolves when a run that started after this call has ended, or at once while throttled. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  private async runWhileRequested(): Promise<void> {
    // Yields first, so `activeRun` is assigned before it can be cleared.
    await Promise.resolve();
    while (this.isRunRequested && !this.isStopped && !this.isThrottled) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimeout);
      try {
        await this.runSync();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.activeRun = null;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
    const delayMs = Math.max(retryAfterMs, getBackoffDelayMs(this.failureCount++));
    this.isThrottled = retryAfterMs > 0;
    this.retryTimeout = setTimeout(() => {
      this.isThrottled = false;
      void this.requestRun();
    }, delayMs);
  }
}
