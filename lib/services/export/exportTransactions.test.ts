import { insertTransactions } from '@/lib/db/repositories/ledger/transactions';
import { buildTransaction, type Transaction } from '@/lib/domain/ledger/transaction';
import { seedFullLedger } from '@/test/database/fullLedger';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { importCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { exportTransactions } from './exportTransactions';

async function exportText(dependencies: TestDependencies) {
  await exportTransactions(dependencies);
  return Buffer.from(dependencies.files.sharedFiles[0].bytes).toString();
}

async function exportOneTransaction(
  fields: Partial<Transaction>,
  options?: Parameters<typeof createTestLedger>[0],
) {
  const dependencies = await createTestLedger(options);
  await seedTransaction(dependencies, { accountId: await seedAccount(dependencies), ...fields });
  return exportText(dependencies);
}

it('writes a line per split part and per side of a transfer, oldest first', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);

  expect((await exportText(dependencies)).split('\r\n')).toEqual([
    '\uFEFFDate,Account,Payee,Category,Memo,Amount,Currency,Transfer account,Split',
    '2027-04-30,Checking,Oak Street Rentals,Housing,,-1000.00,USD,,',
    '2027-05-03,Checking,Megamart,Food,"Café ""Noël""",-60.00,USD,,1 of 2',
    '2027-05-03,Checking,Megamart,Uncategorized,"Café ""Noël""",-30.00,USD,,2 of 2',
    '2027-05-04,Checking,,Transfer,,-200.00,USD,Épargne,',
    '2027-05-05,Épargne,,Transfer,,200.00,USD,Checking,',
    '',
  ]);
});

it('writes a payee with a comma and quotes so that it parses to the same row', async () => {
  const fields = { date: '2027-07-01', payee: 'Nuts, Bolts "Plus"', amount: -45_50 };
  const target = await createTestLedger({ today: '2027-07-02' });

  await importCsv(target, await seedAccount(target), await exportOneTransaction(fields));

  expect(await readTransactions(target)).toMatchObject([fields]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1', `"'\t=1"`],
  ['\r=1', `"'\r=1"`],
  ['a;=1', '"a;=1"'],
])('escapes the text %j and leaves the amount a number', async (memo, expectedField) => {
  expect(await exportOneTransaction({ memo })).toContain(`,${expectedField},-10.00,`);
});

it('uses semicolons and a decimal comma in a region that expects them', async () => {
  const text = await exportOneTransaction(
    { kind: 'income', amount: 1234_56 },
    { locale: { decimalSeparator: ',' } },
  );

  expect(text).toContain(';Megamart;Income;;1234,56;USD;');
});

it.each([
  ['JPY', ',-12345,JPY,'],
  ['KWD', ',-12.345,KWD,'],
])('writes the decimals of %s', async (currency, expectedText) => {
  expect(await exportOneTransaction({ amount: -12345 }, { settings: { currency } })).toContain(
    expectedText,
  );
});

it('writes each row once when one date spans several pages', async () => {
  const dependencies = await createTestLedger();
  const fields = {
    accountId: await seedAccount(dependencies),
    date: '2027-05-01',
    amount: -1,
    createdAt: '',
  };
  const payees = Array.from({ length: 2500 }, (_, index) => `Shop ${index}`);
  const transactions = payees.map((payee) =>
    buildTransaction({ ...fields, id: payee, payee, source: 'manual' }),
  );
  await insertTransactions(dependencies.connection, transactions);

  expect((await exportText(dependencies)).match(/Shop \d+/g)).toEqual(payees);
});
