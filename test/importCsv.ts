import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import type { ImportReview } from '@/lib/domain/import/review';
import type { Dependencies } from '@/lib/services/dependencies';
import { confirmImport } from '@/lib/services/import/confirmImport';
import { openStatement } from '@/lib/services/import/openStatement';
import { prepareReview } from '@/lib/services/import/prepareReview';

// These call the services that the Import screen calls, and throw on any other outcome than
// success.

/** Each line is "date,payee,amount". The first one is line 2 of the file. */
export function buildCsv(...lines: string[]) {
  return ['Date,Description,Amount', ...lines].join('\n');
}

/** Each line is "date,payee,amount,balance". */
export function buildBalanceCsv(...lines: string[]) {
  return ['Date,Description,Amount,Balance', ...lines].join('\n');
}

/** Returns one line per day from `startDate`, each ending in `fields`. */
export function listDailyLines(startDate: IsoDate, dayCount: number, fields: string) {
  return Array.from({ length: dayCount }, (_, index) => `${addDays(startDate, index)},${fields}`);
}

export async function openCsv(
  dependencies: Dependencies,
  accountId: string | undefined,
  csv: string | Uint8Array,
) {
  const bytes = new Uint8Array(Buffer.from(csv));
  const outcome = await openStatement(dependencies, {
    fileName: 'statement.csv',
    bytes,
    accountId,
  });
  if (outcome.status !== 'opened') throw new Error(`openStatement returned ${outcome.error}`);
  return outcome.draft;
}

export async function reviewCsv(
  dependencies: Dependencies,
  accountId: string,
  csv: string | Uint8Array,
) {
  const outcome = await prepareReview(dependencies, await openCsv(dependencies, accountId, csv));
  if (outcome.status !== 'ready') throw new Error(`prepareReview returned ${outcome.status}`);
  return outcome.review;
}

export async function confirmReview(dependencies: Dependencies, review: ImportReview) {
  const outcome = await confirmImport(dependencies, review);
  if (outcome.status !== 'imported') throw new Error(`confirmImport returned ${outcome.status}`);
  return outcome.result;
}

/** Imports with every preselected choice. */
export async function importCsv(
  dependencies: Dependencies,
  accountId: string,
  csv: string | Uint8Array,
) {
  return confirmReview(dependencies, await reviewCsv(dependencies, accountId, csv));
}
