export type SeededRandom = {
  /** Includes both bounds. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A linear congruential generator, so that one seed always gives the same data. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function getInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
