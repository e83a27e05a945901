import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import { setStartingBalanceBudgeted } from '@/lib/services/budget/startingBalances';
import { undoImport } from '@/lib/services/import/importHistory';
import { changeCurrency } from '@/lib/services/settings/changeCurrency';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount } from '@/test/database/seeds';
import { buildCsv, importCsv } from '@/test/importCsv';
import { readCsvText } from '@/test/readCsvText';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-06-30' });
  accountId = await seedAccount(dependencies, {
    openingBalance: 1000_00,
    openingDate: '2027-06-01',
  });
});

it('imports a debit column as an outflow and a credit column as an inflow', async () => {
  const csv = 'Date,Payee,Debit,Credit\n2027-06-04,MEGAMART,25.00,\n2027-06-05,ACME,,80.00';

  await importCsv(dependencies, accountId, csv);

  expect(await readTransactions(dependencies)).toMatchObject([
    { amount: -25_00 },
    { amount: 80_00 },
  ]);
});

it.each(['utf8', 'utf16le'] as const)(
  'imports %s with a byte order mark before a quoted header',
  async (encoding) => {
    const text = '\ufeff"Date","Payee","Amount"\n"2027-06-04","CAFÉ NOËL","-4.50"';

    await importCsv(dependencies, accountId, Buffer.from(text, encoding));

    expect(await readTransactions(dependencies)).toMatchObject([
      { date: '2027-06-04', payee: 'CAFÉ NOËL', amount: -4_50 },
    ]);
  },
);

it.each(['METRO', '"METRO"', 'TV 55"'])(
  'reports the line of an unclosed quote, and imports a later %s',
  async (payee) => {
    const csv = buildCsv(
      '2027-06-03,MEGAMART,-20.00',
      '2027-06-04,"BEAN CART,-4.50',
      '2027-06-05,KIOSK,-2.00',
      `2027-06-06,${payee},-2.80`,
    );

    expect(await importCsv(dependencies, accountId, csv)).toMatchObject({
      rowsImported: 3,
      skippedRows: [{ lineNumber: 3, reason: 'unclosedQuote' }],
    });
  },
);

it('reads 05/06 beside 23/06 as June 5 on an en-US phone, with no question', () => {
  const csv = buildCsv('05/06/2027,METRO,-2.80', '23/06/2027,METRO,-2.80');

  expect(readCsvText(csv, { languageTag: 'en-US' })).toMatchObject({
    dates: ['2027-06-05', '2027-06-23'],
    ambiguities: [],
  });
});

it('leaves income unchanged by a payment into a credit account', async () => {
  const cardId = await seedAccount(dependencies, { type: 'credit' });

  await importCsv(
    dependencies,
    cardId,
    buildCsv('2027-06-10,MEGAMART,-180.00', '2027-06-22,PAYMENT RECEIVED,650.00'),
  );

  expect((await getBudgetMonth(dependencies, '2027-06')).income).toBe(0);
});

it('returns a budgeted starting balance to the opening balance when history is undone', async () => {
  const { batchId } = await importCsv(
    dependencies,
    accountId,
    buildCsv('2027-04-10,MEGAMART,-400.00'),
  );
  await setStartingBalanceBudgeted(dependencies, { accountId, isBudgeted: true });

  await undoImport(dependencies, batchId);

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
  expect((await getBudgetMonth(dependencies, '2027-06')).toAssign).toBe(1000_00);
});

it('flags every row of a USD file as a duplicate after a change to KWD', async () => {
  const csv = buildCsv('2027-06-04,MEGAMART,-120.00', '2027-06-05,METRO,-2.80');
  await importCsv(dependencies, accountId, csv);

  await changeCurrency(dependencies, 'KWD');

  const { rowCounts } = await importCsv(dependencies, accountId, csv);
  expect(rowCounts).toMatchObject({ imported: 0, duplicate: 2 });
});
