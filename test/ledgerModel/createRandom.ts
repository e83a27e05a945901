import * as fc from 'fast-check';
import { getLastDay, shiftDate } from './calendar';
import type { Simulation } from './simulation';

export type Random = {
  /** Includes both limits. */
  pickInteger: (min: number, max: number) => number;
  pickBoolean: () => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns minor units of the current currency, never zero. */
  pickAmount: () => number;
  pickDate: () => string;
  pickPayee: () => string;
};

// Few distinct values, so that identical rows, matches and opposite amounts are common.
const COMMON_THOUSANDTHS = [400, 2_800, 4_500, 35_000, 300_000];
const PAYEES = ['METRO', 'BEAN CART', 'CITY POWER', 'ACME'];

export function createRandom(simulation: Simulation, seed: number): Random {
  const [integers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const pickInteger = (min: number, max: number) => min + (integers.next().value % (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)];

  return {
    pickInteger,
    pickItem,
    pickBoolean: () => pickItem([false, true]),
    pickPayee: () => pickItem(PAYEES),
    pickAmount() {
      const thousandths = pickItem([...COMMON_THOUSANDTHS, pickInteger(1, 900_000)]);
      const magnitude = Math.ceil(thousandths / 10 ** (3 - simulation.model.minorUnitDigits));
      return pickItem([-magnitude, magnitude]);
    },
    pickDate() {
      const today = simulation.dependencies.clock.getToday();
      // The first and last days of a month are where a wrong date range shows.
      const monthEnd = getLastDay(today, pickInteger(-2, 0));
      const nearbyDate = shiftDate(today, pickInteger(-20, 8));
      return pickItem([today, nearbyDate, nearbyDate, monthEnd, shiftDate(monthEnd, 1)]);
    },
  };
}
