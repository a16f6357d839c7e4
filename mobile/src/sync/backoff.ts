const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
