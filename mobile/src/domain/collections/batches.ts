import { delay } from 'es-toolkit';

/** Two frames. A job that ends sooner never waits for a timer. */
const BATCH_DURATION_MS = 32;

export type ProgressListener = (fraction: number) => void;

/** Lets the screen draw and handle touches, since long jobs share its thread. */
export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}

/** Visits `items` in order, and yields to the event loop after each `BATCH_DURATION_MS`. */
export async function forEachInBatches<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let deadlineMs = performance.now() + BATCH_DURATION_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() < deadlineMs) continue;
    await yieldToEventLoop();
    deadlineMs = performance.now() + BATCH_DURATION_MS;
  }
}
