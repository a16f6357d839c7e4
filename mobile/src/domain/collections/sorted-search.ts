/** The index of the first item for which `isBefore` is false, by binary search. */
export function findPartitionIndex<T>(items: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The items from `startDate` to `endDate` inclusive. `items` must be sorted by that date. */
export function sliceByDate<T>(
  items: readonly T[],
  getDate: (item: T) => string,
  startDate: string,
  endDate: string,
): T[] {
  return items.slice(
    findPartitionIndex(items, (item) => getDate(item) < startDate),
    findPartitionIndex(items, (item) => getDate(item) <= endDate),
  );
}
