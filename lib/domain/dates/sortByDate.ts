import { groupItems } from '../collections';
import type { IsoDate } from './dates';

/** Items of one date retain their order. */
export function sortByDate<Item extends { date: IsoDate }>(items: readonly Item[]): Item[] {
  const itemsByDate = groupItems(items, ({ date }) => date);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}
