export function countItems<Item>(
  items: readonly Item[],
  isCounted: (item: Item, index: number) => boolean,
): number {
  return items.filter(isCounted).length;
}

/** Returns the fraction of `items` that are counted, or 0 when there are none. */
export function getRatio<Item>(
  items: readonly Item[],
  isCounted: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : countItems(items, isCounted) / items.length;
}

/** Returns the first item with the highest score. */
export function findMaxItem<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map((item) => getScore(item));
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the most frequent value, and the first of equally frequent ones. */
export function findMode<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return findMaxItem([...counts], ([, count]) => count)?.[0];
}
