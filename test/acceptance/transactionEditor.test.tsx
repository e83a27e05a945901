import { screen, waitFor } from '@testing-library/react-native';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedCategory, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

async function createLedgerWithExpense() {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies, {
    openingBalance: 1000_00,
    openingDate: '2027-05-15',
  });
  const transactionId = await seedTransaction(dependencies, { accountId, amount: -45_50 });
  return { dependencies, accountId, editorUrl: `/quick-entry?transactionId=${transactionId}` };
}

it('offers a changed category to the payee’s uncategorized rows', async () => {
  const { dependencies, accountId, editorUrl } = await createLedgerWithExpense();
  const categoryId = await seedCategory(dependencies, { name: 'Food' });
  await seedTransaction(dependencies, { accountId, payee: 'MEGAMART #0412' });
  renderApp(dependencies, editorUrl);

  await pressControl('radio', 'Food');
  await pressButton('Save');
  await pressButton('Apply');
  await screen.findByText('1 transaction updated.');

  expect(await readTransactions(dependencies)).toMatchObject([{ categoryId }, { categoryId }]);
});

it('undoes a deletion after the editor has closed', async () => {
  const { dependencies, editorUrl } = await createLedgerWithExpense();
  const expectedRows = await readTransactions(dependencies);
  renderApp(dependencies, editorUrl);

  await pressButton('Delete transaction');
  await pressButton('Undo');

  await waitFor(async () => expect(await readTransactions(dependencies)).toEqual(expectedRows));
});

it('saves the balance that the opening balance choice previewed', async () => {
  const { dependencies, editorUrl } = await createLedgerWithExpense();
  renderApp(dependencies, editorUrl);

  await pressControl('switch', 'Already in the opening balance');
  await screen.findByText('Checking will be $1,000.00');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Checking, \$1,000\.00/ })).toBeOnTheScreen();
});

it('starts a recurring rule from the edited values', async () => {
  const { dependencies, editorUrl } = await createLedgerWithExpense();
  renderApp(dependencies, editorUrl);

  await enterText('Payee', 'Summit Fitness');
  await pressButton('Save and make recurring');
  await screen.findByRole('radio', { name: 'Monthly' });

  expect(screen.getByDisplayValue('Summit Fitness')).toBeOnTheScreen();
});
