import { chunk, delay } from 'es-toolkit';

const ITEMS_PER_BATCH = 200;

export type ProgressListener = (fraction: number) => void;

/** Lets the screen draw and handle touches, since parsing shares its thread. */
export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}

export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of chunk(items, ITEMS_PER_BATCH)) {
    await yieldToEventLoop();
    for (const item of batch) visitItem(item);
  }
}
