import { visitInChunks, type ChunkedTask } from '../chunkedTask';
import { addDays, toDayNumber, type DateRange, type IsoDate } from '../dates/dates';
import type { BankRow } from './bankRow';

export const MAX_PAIRING_DAYS = 7;

type Key = string | number;

/** A row can pair with a candidate that lists the row's key. */
export type Criterion<Candidate> = {
  getRowKey: (row: BankRow) => Key;
  listCandidateKeys: (candidate: Candidate) => Key[];
};

type Dated = { date: IsoDate };

export type Pairing<Candidate> = {
  pairs: ReadonlyMap<BankRow, Candidate>;
  /**
   * Pairs the unpaired `rows` and `candidates`, nearest date first. At equal distance the earlier
   * criterion wins, then the earlier candidate.
   */
  addPairs: (
    rows: readonly BankRow[],
    candidates: readonly Candidate[],
    criteria: readonly Criterion<Candidate>[],
  ) => ChunkedTask<void>;
};

/** One row, and the stacks of candidates that share its key, by day number. */
type Lookup<Candidate> = { row: BankRow; day: number; stacksByDay: Map<number, Candidate[]> };

/** Returns the dates of every row that can pair with a row in `range`. */
export function getPairingRange(range: DateRange): DateRange {
  return {
    startDate: addDays(range.startDate, -MAX_PAIRING_DAYS),
    endDate: addDays(range.endDate, MAX_PAIRING_DAYS),
  };
}

/** Pairs each row and each candidate at most once, in time linear in their counts. */
export function createPairing<Candidate extends Dated>(): Pairing<Candidate> {
  const pairs = new Map<BankRow, Candidate>();
  const pairedCandidates = new Set<Candidate>();

  function* buildLookups(
    rows: readonly BankRow[],
    candidates: readonly Candidate[],
    { getRowKey, listCandidateKeys }: Criterion<Candidate>,
  ): ChunkedTask<Lookup<Candidate>[]> {
    const stacksByKey = new Map<Key, Map<number, Candidate[]>>();
    yield* visitInChunks([...candidates].reverse(), (candidate) => {
      if (pairedCandidates.has(candidate)) return;
      const day = toDayNumber(candidate.date);
      for (const key of listCandidateKeys(candidate)) {
        const stacksByDay = stacksByKey.get(key) ?? new Map<number, Candidate[]>();
        const stack = stacksByDay.get(day) ?? [];
        stack.push(candidate);
        stacksByKey.set(key, stacksByDay.set(day, stack));
      }
    });

    const lookups: Lookup<Candidate>[] = [];
    if (stacksByKey.size === 0) return lookups;
    yield* visitInChunks(rows, (row) => {
      const stacksByDay = stacksByKey.get(getRowKey(row));
      if (stacksByDay) lookups.push({ row, day: toDayNumber(row.date), stacksByDay });
    });
    return lookups;
  }

  function popUnpaired(stack: Candidate[] | undefined): Candidate | undefined {
    let candidate = stack?.pop();
    while (candidate && pairedCandidates.has(candidate)) candidate = stack?.pop();
    return candidate;
  }

  function pairAtDistance({ row, day, stacksByDay }: Lookup<Candidate>, distance: number) {
    if (pairs.has(row)) return;
    const candidate =
      popUnpaired(stacksByDay.get(day - distance)) ?? popUnpaired(stacksByDay.get(day + distance));
    if (!candidate) return;
    pairs.set(row, candidate);
    pairedCandidates.add(candidate);
  }

  return {
    pairs,
    *addPairs(rows, candidates, criteria) {
      let lookups: Lookup<Candidate>[] = [];
      for (const criterion of criteria) {
        lookups = lookups.concat(yield* buildLookups(rows, candidates, criterion));
      }
      for (let distance = 0; distance <= MAX_PAIRING_DAYS; distance += 1) {
        yield* visitInChunks(lookups, (lookup) => pairAtDistance(lookup, distance));
      }
    },
  };
}
