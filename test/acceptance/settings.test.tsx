import { act, screen, waitFor } from '@testing-library/react-native';
import { showToast } from '@/hooks/ui/toastStore';
import { formatRecoveryCode } from '@/lib/domain/backup/recoveryCode';
import { buildBackupFile } from '@/test/backupFiles';
import { readAllTables, seedFullLedger, VERSION_1_LINES } from '@/test/database/fullLedger';
import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { emitAppStates, installFakeAppState } from '@/test/doubles/fakeAppState';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDependencies, createTestLedger } from '@/test/testDependencies';
import { createBackupFile } from '../restoreBackupFile';

async function eraseThroughDialog() {
  await pressButton('Erase all data');
  await enterText('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Erase everything');
  await screen.findByRole('button', { name: 'Get started' });
}

async function restoreThroughSettings() {
  await pressButton('Restore');
  await pressButton('Choose a backup file');
  await pressButton('Restore this backup');
  await pressButton('Replace and restore');
  await screen.findByRole('heading', { name: 'Accounts' });
}

async function switchToYen() {
  await pressButton('Currency');
  await pressControl('radio', 'Yen');
  await pressButton('Switch to JPY');
  await screen.findByText('Your amounts are now in JPY');
}

it('disables erasing until DELETE is typed', async () => {
  renderApp(await createTestLedger(), '/settings');

  await pressButton('Erase all data');
  await enterText('Type “DELETE” to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it('opens Accounts with every field after a backup, an erase and a restore from onboarding', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);
  const expectedTables = await readAllTables(dependencies);
  renderApp(dependencies, '/settings');

  await pressButton('Back up');
  await pressButton('Save backup file');
  await pressButton('Yes, I saved it');
  const [{ fileName, bytes }] = dependencies.files.sharedFiles;
  dependencies.files.setNextFile(fileName, bytes);
  await eraseThroughDialog();
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
  await pressButton('Restore this backup');

  expect(await screen.findByRole('button', { name: /^Checking, \$3,710\.00/ })).toBeOnTheScreen();
  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it('restores an encrypted backup on a fresh install after a wrong code', async () => {
  const source = await createTestLedger({ settings: { currency: 'JPY' } });
  await seedAccount(source, { openingBalance: 84_000 });
  const key = new Uint8Array(16).fill(1);
  const dependencies = createTestDependencies();
  dependencies.files.setNextFile('backup.tallyfern', await createBackupFile(source, key));
  renderApp(dependencies);

  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
  await enterText('Recovery code', formatRecoveryCode(new Uint8Array(16)));
  await pressButton('Unlock backup');
  await screen.findByText(/belongs to a different backup/);
  await enterText('Recovery code', formatRecoveryCode(key));
  await pressButton('Unlock backup');
  await pressButton('Restore this backup');

  expect(await screen.findByRole('button', { name: /^Checking, ¥84,000/ })).toBeOnTheScreen();
});

it.each([
  ['an erase', eraseThroughDialog],
  ['a restore', restoreThroughSettings],
  ['a currency change', switchToYen],
])('removes a pending undo on %s', async (_description, performAction) => {
  const dependencies = await createTestLedger();
  dependencies.files.setNextFile('backup.tallyfern', buildBackupFile(VERSION_1_LINES));
  renderApp(dependencies, '/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));

  await performAction();

  expect(screen.queryByText('Undo')).toBeNull();
});

it('offers an export when the ledger is too large to back up', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  await seedTransaction(dependencies, { accountId, memo: 'x'.repeat(9_000_000) });
  renderApp(dependencies, '/backup');

  await pressButton('Save backup file');

  expect(await screen.findByRole('button', { name: 'Export all data' })).toBeOnTheScreen();
});

it('shows the effect of rounding before it changes the currency', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 45_50 });
  renderApp(dependencies, '/settings');

  await pressButton('Currency');
  await pressControl('radio', 'Yen');

  expect(await screen.findByText('$45.50 → ¥46')).toBeOnTheScreen();
  expect(await readBalance(dependencies, accountId)).toBe(45_50);
});

it('rechecks a denied notification permission on foreground', async () => {
  installFakeAppState();
  const dependencies = await createTestLedger();
  dependencies.notifications.permission = 'denied';
  renderApp(dependencies, '/settings');
  await screen.findByText('Notifications are blocked');

  dependencies.notifications.permission = 'granted';
  await emitAppStates('background', 'active');

  await waitFor(() =>
    expect(screen.queryByText('Notifications are blocked')).not.toBeOnTheScreen(),
  );
});
