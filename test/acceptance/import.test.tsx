import { screen } from '@testing-library/react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { MAX_CSV_BYTE_COUNT } from '@/lib/domain/csv/csvFile';
import { listBankProfiles } from '@/lib/services/banks/bankProfiles';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount } from '@/test/database/seeds';
import { buildCsv, importCsv, listDailyLines } from '@/test/importCsv';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';

const TWENTY_ROW_CSV = buildCsv(
  ...listDailyLines('2027-04-01', 5, 'MEGAMART,-20.00'),
  '2027-31-31,BEAN CART,-4.50',
  '2027-04-06,BEAN CART,12.3.4',
  ...listDailyLines('2027-04-07', 13, 'METRO,-2.80'),
);
const SECOND_BANK_CSV = 'Posted;Payee;Amount\n2027-05-02;SHOE BARN;-90.00';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-08-15' });
  accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
});

async function pickFile(content: string | Uint8Array) {
  dependencies.files.setNextFile('statement.csv', content);
  renderApp(dependencies, '/import');
  await pressButton('Choose a CSV file');
}

it('check 4: a file of 20 rows with 2 malformed imports 18 and lists the reasons', async () => {
  await pickFile(TWENTY_ROW_CSV);

  await pressButton('Review 20 rows');
  await pressButton('Import 18 transactions');

  expect(await screen.findByText('18 imported, 2 skipped')).toBeOnTheScreen();
  expect(screen.getByText('“2027-31-31” isn’t a date.')).toBeOnTheScreen();
  expect(screen.getByText('“12.3.4” isn’t an amount.')).toBeOnTheScreen();
});

it('leads from the result to the rows that need a category', async () => {
  await pickFile(TWENTY_ROW_CSV);
  await pressButton('Review 20 rows');
  await pressButton('Import 18 transactions');

  await pressButton(/^Categorize 18 transactions/);

  expect(
    await screen.findByRole('button', { name: 'Category filter, Uncategorized' }),
  ).toBeOnTheScreen();
});

it('check 5: the same file again is flagged as duplicates, and imports nothing', async () => {
  await importCsv(dependencies, accountId, TWENTY_ROW_CSV);

  await pickFile(TWENTY_ROW_CSV);

  expect(await screen.findByText('Already imported · 18')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { name: /Duplicate$/, checked: false })).toHaveLength(
    screen.getAllByRole('checkbox').length,
  );
  await pressButton('Finish with nothing new');
  expect(await screen.findByText('0 imported, 20 skipped')).toBeOnTheScreen();
});

it('check 7: saving a second bank on the free tier opens Premium', async () => {
  await importCsv(dependencies, accountId, TWENTY_ROW_CSV);
  await pickFile(SECOND_BANK_CSV);

  await pressControl('radio', 'Save as a new bank');
  await pressButton('Review 1 row');

  expect(await screen.findByRole('button', { name: /^Unlock/ })).toBeOnTheScreen();
  expect(await listBankProfiles(dependencies)).toHaveLength(1);
});

it('continues with the second bank as it was entered after Premium is bought', async () => {
  await importCsv(dependencies, accountId, TWENTY_ROW_CSV);
  await pickFile(SECOND_BANK_CSV);
  await enterText('Bank name', 'Harbor Bank');
  await pressButton('Review 1 row');

  await pressButton(/^Unlock/);
  await pressButton('Import 1 transaction');
  await screen.findByText('1 imported, 0 skipped');

  expect(await listBankProfiles(dependencies)).toMatchObject([{}, { name: 'Harbor Bank' }]);
});

it('imports ambiguous dates in the order that the user answers', async () => {
  await pickFile(buildCsv('05/06/2027,METRO,-2.80', '07/06/2027,METRO,-2.80'));

  await pressControl('radio', 'June 5');
  await pressButton('Review 2 rows');
  await pressButton('Import 2 transactions');
  await screen.findByText('2 imported, 0 skipped');

  expect(await readTransactions(dependencies)).toMatchObject([
    { date: '2027-06-05' },
    { date: '2027-06-07' },
  ]);
});

it('reads the payee from the column that the user maps', async () => {
  await pickFile('Date,Payee,Branch,Amount\n2027-05-02,SHOE BARN,Riverside,-90.00');

  await pressButton('Payee, Payee');
  await pressControl('radio', /^Branch/);
  await pressButton('Review 1 row');

  expect(await screen.findByRole('checkbox', { name: /^Riverside/ })).toBeChecked();
});

it('reads the file again in the encoding that the user picks', async () => {
  await pickFile(Buffer.from(buildCsv('2027-05-02,CAFÉ NOËL,-4.50'), 'latin1'));

  await pressButton('Choose encoding');
  await pressControl('radio', 'Western European');

  expect(await screen.findAllByText('CAFÉ NOËL')).not.toHaveLength(0);
});

it('imports into the account that the user picks in review', async () => {
  const savingsId = await seedAccount(dependencies, { name: 'Savings' });
  await importCsv(dependencies, accountId, buildCsv('2027-05-01,METRO,-2.80'));
  await pickFile(buildCsv('2027-05-02,BANK FEE,-1.00'));

  await pressButton('Import into, Checking');
  await pressControl('radio', 'Savings');
  await screen.findByRole('button', { name: 'Import into, Savings' });
  await pressButton('Import 1 transaction');
  await screen.findByText('1 imported, 0 skipped');

  expect(await readTransactions(dependencies)).toMatchObject([
    { accountId },
    { accountId: savingsId },
  ]);
});

it('refuses a file over 5 MB', async () => {
  await pickFile(new Uint8Array(MAX_CSV_BYTE_COUNT + 1));

  expect(await screen.findByText('That file is over 5 MB')).toBeOnTheScreen();
});

it('reads a file from "Open with" once, at its unchanged URI', async () => {
  const uri = 'content://downloads/document/raw%3A%2Fmy%20statement.csv';
  const readSpy = jest.spyOn(dependencies.files, 'readIncomingFile');
  dependencies.files.setNextFile('statement.csv', TWENTY_ROW_CSV);

  renderApp(dependencies, redirectSystemPath({ path: uri }));
  await screen.findByRole('heading', { name: 'Check the columns' });

  expect(readSpy.mock.calls).toEqual([[uri, MAX_CSV_BYTE_COUNT]]);
});

it('undoes an import from its history', async () => {
  await importCsv(dependencies, accountId, TWENTY_ROW_CSV);
  renderApp(dependencies, '/import-history');

  await pressButton('Undo');
  await pressButton('Undo import');
  await screen.findByText('No imports yet');

  expect(await readTransactions(dependencies)).toEqual([]);
});

it('saves the new name and format of a bank', async () => {
  await importCsv(dependencies, accountId, TWENTY_ROW_CSV);
  renderApp(dependencies, '/banks');

  await pressButton('Checking');
  await enterText('Bank name', 'Harbor Bank');
  await pressButton('Decimals, Point');
  await pressControl('radio', 'Comma');
  await pressButton('Save bank');
  await screen.findByRole('button', { name: 'Harbor Bank' });

  expect(await listBankProfiles(dependencies)).toMatchObject([{ mapping: { decimalSep: ',' } }]);
});
