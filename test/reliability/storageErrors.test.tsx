import { fireEvent, screen } from '@testing-library/react-native';
import { FULL_DISK_ERROR, interceptStatements, limitFreePages } from '@/test/database/faults';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { emitAppStates, installFakeAppState } from '@/test/doubles/fakeAppState';
import { buildCsv, importCsv, listDailyLines } from '@/test/importCsv';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { createBackupFile } from '../restoreBackupFile';

const FULL_DISK_MESSAGE = /storage is full, so nothing changed/;

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies);
});

/** In WAL mode even a deletion needs space, which it first uses at COMMIT. */
function failEveryCommit() {
  interceptStatements(dependencies.connection, (sql) => {
    if (sql === 'COMMIT') throw new Error(FULL_DISK_ERROR);
  });
}

it('preserves the review of an import that filled the disk, for a retry', async () => {
  const csv = buildCsv(...listDailyLines('2027-02-01', 60, 'METRO,-2.80'));
  dependencies.files.setNextFile('statement.csv', csv);
  renderApp(dependencies, '/import');
  await pressButton('Choose a CSV file');
  await pressButton('Review 60 rows');

  await limitFreePages(dependencies.connection, 0);
  await pressButton('Import 60 transactions');
  await screen.findByText(FULL_DISK_MESSAGE);
  await limitFreePages(dependencies.connection, 1000);
  await pressButton('Import 60 transactions');

  expect(await screen.findByText('60 imported, 0 skipped')).toBeOnTheScreen();
});

describe('a full disk is reported', () => {
  it('when undoing an import', async () => {
    await importCsv(dependencies, accountId, buildCsv('2027-05-04,METRO,-2.80'));
    renderApp(dependencies, '/import-history');
    await pressButton('Undo');

    failEveryCommit();
    await pressButton('Undo import');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  it('when catching up', async () => {
    installFakeAppState();
    await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-16' });
    renderApp(dependencies, '/import-history');
    await screen.findByText('No imports yet');

    failEveryCommit();
    dependencies.clock.setToday('2027-05-16');
    await emitAppStates('background', 'active');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  it('when saving a transfer', async () => {
    await seedAccount(dependencies, { name: 'Savings' });
    renderApp(dependencies, '/quick-entry');
    await enterText('Amount', '300');
    await enterText('Category', 'Transfer');
    fireEvent(screen.getByLabelText('Category'), 'submitEditing');
    await enterText('To', 'Savings');

    failEveryCommit();
    await pressButton('Save');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  it('when changing the currency', async () => {
    renderApp(dependencies, '/settings');
    await pressButton('Currency');
    await pressControl('radio', 'Yen');

    failEveryCommit();
    await pressButton('Switch to JPY');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  it('when deleting an account', async () => {
    renderApp(dependencies, `/account?accountId=${accountId}`);
    await pressButton('Delete');

    failEveryCommit();
    await pressButton('Delete account');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  it('when restoring a backup', async () => {
    dependencies.files.setNextFile('backup.tallyfern', await createBackupFile(dependencies));
    renderApp(dependencies, '/restore');
    await pressButton('Choose a backup file');
    await pressButton('Restore this backup');

    failEveryCommit();
    await pressButton('Replace and restore');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });
});
