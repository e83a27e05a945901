import { screen, waitFor } from '@testing-library/react-native';
import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

it('lists the amount owed on a new credit card as a negative balance', async () => {
  renderApp(await createTestLedger());

  await pressButton('Add your first account');
  await pressControl('radio', 'Credit card');
  await enterText('Name', 'Travel card');
  await enterText('Amount owed', '650');
  await pressButton('Save account');

  expect(await screen.findByRole('button', { name: /^Travel card, −\$650\.00/ })).toBeOnTheScreen();
});

it('deletes an account after a confirmation that counts its transactions', async () => {
  const dependencies = await createTestLedger();
  await seedTransaction(dependencies, { accountId: await seedAccount(dependencies) });
  renderApp(dependencies);

  await pressButton(/^Checking,/);
  await pressButton('Edit account');
  await pressButton('Delete');
  await screen.findByText(/deletes its 1 transaction/);
  await pressButton('Delete account');

  expect(await screen.findByRole('button', { name: 'Add your first account' })).toBeOnTheScreen();
});

it('adjusts a credit card to the amount owed at the bank', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { type: 'credit', openingBalance: -350_00 });
  renderApp(dependencies, `/reconcile?accountId=${accountId}`);

  await enterText('Amount owed at the bank', '362.40');
  await pressButton('Add adjustment');
  await screen.findByText(/now matches your bank/);

  expect(await readBalance(dependencies, accountId)).toBe(-362_40);
});

it('shows no amount, in text or in a label, while amounts are hidden', async () => {
  const dependencies = await createTestLedger();
  await seedAccount(dependencies, { openingBalance: 1000_00 });
  renderApp(dependencies);
  await screen.findByText('Net balance');

  await pressButton('Hide amounts');
  await screen.findByRole('button', { name: 'Show amounts' });

  expect([...screen.queryAllByText(/\$/), ...screen.queryAllByLabelText(/\$/)]).toHaveLength(0);
});

it('lets the user dismiss the backup reminder', async () => {
  const dependencies = await createTestLedger({
    settings: { backupReminderBaseDate: '2027-01-01' },
  });
  await seedAccount(dependencies);
  renderApp(dependencies);

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('No backup yet')).not.toBeOnTheScreen());
});
