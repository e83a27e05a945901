import * as fc from 'fast-check';
import { addDays } from '@/lib/domain/dates/dates';
import { toDecimalText } from '@/lib/domain/money/money';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { buildCsv, importCsv } from '@/test/importCsv';
import { createTestLedger } from '@/test/testDependencies';
import { undoImport } from './importHistory';

type Row = { date: string; payee: string; amount: number };

const RUN_OPTIONS = { seed: 4, numRuns: 30 };
const FIRST_DATE = '2027-04-20';
const LAST_DATE = '2027-05-10';

// Few distinct values, so that identical rows and competing matches are common.
const dateArbitrary = fc.nat(20).map((dayCount) => addDays(FIRST_DATE, dayCount));
const rowArbitrary = fc.record({
  date: dateArbitrary,
  payee: fc.constantFrom('METRO', 'BEAN CART'),
  amount: fc.constantFrom(-2_80, -4_50, 4_50),
});
const statementArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
const manualRowsArbitrary = fc.array(rowArbitrary, { maxLength: 6 });
const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.sort());

async function createScenario(manualRows: readonly Row[] = []) {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, {
    openingBalance: 1000_00,
    openingDate: '2027-04-28',
  });
  const importRows = (rows: readonly Row[]) =>
    importCsv(
      dependencies,
      accountId,
      buildCsv(...rows.map((row) => `${row.date},${row.payee},${toDecimalText(row.amount, 2)}`)),
    );
  // Saves the profile, so that no file's sign is left to detection.
  await importRows([{ date: '2027-01-01', payee: 'BANK FEE', amount: -1_00 }]);
  for (const row of manualRows) await seedTransaction(dependencies, { accountId, ...row });
  return { dependencies, accountId, importRows };
}

async function importRanges(rows: readonly Row[], ranges: readonly string[][]) {
  const { dependencies, importRows } = await createScenario();
  for (const [startDate, endDate] of ranges) {
    const rangeRows = rows.filter(({ date }) => date >= startDate && date <= endDate);
    if (rangeRows.length > 0) await importRows(rangeRows);
  }
  const transactions = await readTransactions(dependencies);
  return transactions
    .map((row) =>
      [row.date, row.payee, row.amount, row.kind, row.isIncludedInOpeningBalance].join(),
    )
    .sort();
}

it('gives the same ledger for any overlapping date ranges as for one import of their rows', async () => {
  const rangesArbitrary = fc.array(rangeArbitrary, { minLength: 2, maxLength: 5 });
  const property = fc.asyncProperty(statementArbitrary, rangesArbitrary, async (rows, ranges) => {
    const coveredRows = rows.filter(({ date }) =>
      ranges.some(([startDate, endDate]) => date >= startDate && date <= endDate),
    );

    expect(await importRanges(rows, ranges)).toEqual(
      await importRanges(coveredRows, [[FIRST_DATE, LAST_DATE]]),
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('ends at the balance that review predicts', async () => {
  const property = fc.asyncProperty(
    statementArbitrary,
    manualRowsArbitrary,
    async (rows, manualRows) => {
      const { dependencies, accountId, importRows } = await createScenario(manualRows);

      const { balance } = await importRows(rows);

      expect(await readBalance(dependencies, accountId)).toBe(balance);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

it('restores every transaction when an import is undone', async () => {
  const property = fc.asyncProperty(
    statementArbitrary,
    manualRowsArbitrary,
    async (rows, manualRows) => {
      const { dependencies, importRows } = await createScenario(manualRows);
      const previousTransactions = await readTransactions(dependencies);

      await undoImport(dependencies, (await importRows(rows)).batchId);

      expect(await readTransactions(dependencies)).toEqual(previousTransactions);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});
