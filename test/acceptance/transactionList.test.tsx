import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as transactionListModule from '@/components/transactionList/TransactionList';
import * as transactionPageModule from '@/lib/services/transactionList/getTransactionPage';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedCategory, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

const SEARCH_LABEL = 'Search payee, memo, amount';

afterEach(() => jest.clearAllMocks());

async function createLedgerWithExpense() {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await seedTransaction(dependencies, { accountId, payee: 'Megamart', amount: -45_50 });
  return { dependencies, accountId };
}

function findExpenseRow() {
  return screen.findByRole('button', { name: /^Megamart, −\$45\.50/ });
}

async function runRowAction(actionName: string) {
  fireEvent(await findExpenseRow(), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('check 3: deleting a transaction without undoing restores the balance', async () => {
  const { dependencies } = await createLedgerWithExpense();
  renderApp(dependencies);
  await pressButton(/^Checking, \$954\.50/);

  await runRowAction('delete');
  await screen.findByRole('button', { name: 'Undo' });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await pressControl('tab', 'Accounts');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Checking, \$1,000\.00/ })).toBeOnTheScreen();
});

it('categorizes an uncategorized row in two taps', async () => {
  const { dependencies } = await createLedgerWithExpense();
  await seedCategory(dependencies, { name: 'Food' });
  renderApp(dependencies, '/transactions');

  fireEvent.press(await findExpenseRow());
  await pressControl('radio', 'Food');

  expect(await screen.findByText('Food · Checking')).toBeOnTheScreen();
});

it('categorizes a row with a category that is created in the picker', async () => {
  const { dependencies } = await createLedgerWithExpense();
  await seedCategory(dependencies, { name: 'Food' });
  renderApp(dependencies, '/transactions');
  fireEvent.press(await findExpenseRow());

  await enterText('Search or create', 'Pets');
  await pressButton('Create “Pets”');

  expect(await screen.findByText('Pets · Checking')).toBeOnTheScreen();
});

it('deletes only the selected rows', async () => {
  const { dependencies, accountId } = await createLedgerWithExpense();
  await seedTransaction(dependencies, { accountId, payee: 'Bean Cart' });
  await seedTransaction(dependencies, { accountId, payee: 'Shoe Barn' });
  renderApp(dependencies, '/transactions');

  fireEvent(await findExpenseRow(), 'longPress');
  await pressControl('checkbox', /^Bean Cart,/);
  await pressButton('Delete');
  await screen.findByText('2 transactions deleted');

  expect(await readTransactions(dependencies)).toMatchObject([{ payee: 'Shoe Barn' }]);
});

it('searches for text that looks like a URL escape as it was typed', async () => {
  const { dependencies, accountId } = await createLedgerWithExpense();
  await seedTransaction(dependencies, { accountId, payee: 'Bean Cart', memo: 'Tax %20' });
  renderApp(dependencies, '/transactions');
  await findExpenseRow();

  await enterText(SEARCH_LABEL, '%20');

  await waitFor(() => expect(screen.queryByText('Megamart')).not.toBeOnTheScreen());
  expect(screen.getByText('Bean Cart')).toBeOnTheScreen();
});

it('does not render the list for a keystroke in search', async () => {
  const renderSpy = jest.spyOn(transactionListModule, 'TransactionList');
  const { dependencies } = await createLedgerWithExpense();
  renderApp(dependencies, '/transactions');
  await findExpenseRow();
  const renderCount = renderSpy.mock.calls.length;

  await enterText(SEARCH_LABEL, 'm');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

it('does not reload the list while its tab is hidden', async () => {
  const pageSpy = jest.spyOn(transactionPageModule, 'getTransactionPage');
  const { dependencies } = await createLedgerWithExpense();
  renderApp(dependencies, '/transactions');
  await findExpenseRow();

  await pressControl('tab', 'Accounts');
  await pressButton('Hide amounts');
  await screen.findByRole('button', { name: 'Show amounts' });

  expect(pageSpy).toHaveBeenCalledTimes(1);
});

it('lists every account when the filtered account no longer exists', async () => {
  const { dependencies } = await createLedgerWithExpense();

  renderApp(dependencies, '/transactions?accountId=deleted');

  expect(await findExpenseRow()).toBeOnTheScreen();
});
