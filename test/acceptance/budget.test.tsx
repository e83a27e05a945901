import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCategories } from '@/lib/services/ledger/ledgerLists';
import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedAccount, seedAssignment, seedCategory, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, renderApp } from '@/test/renderApp';

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

it('check 8: 3,000 of income with 2,500 assigned leaves 500 to assign', async () => {
  const { dependencies, categoryId } = await createBudgetLedger({ method: 'zeroBased' });
  const accountId = await seedAccount(dependencies, { name: 'Main', openingBalance: 1000_00 });
  await seedTransaction(dependencies, { accountId, kind: 'income', amount: 3000_00 });
  await seedAssignment(dependencies, { categoryId, month: '2027-05', assigned: 2500_00 });

  renderApp(dependencies, '/budget');

  expect(await findButton('To assign, $500.00')).toBeOnTheScreen();
});

it('check 11: Food of 400 in May after 300 in April shows +100 (+33%)', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedTransaction(dependencies, {
    accountId,
    categoryId,
    date: '2027-04-10',
    amount: -300_00,
  });
  await seedTransaction(dependencies, {
    accountId,
    categoryId,
    date: '2027-05-10',
    amount: -400_00,
  });
  dependencies.clock.setToday('2027-06-15');
  renderApp(dependencies, '/budget');

  await pressButton('Previous month');

  expect(await screen.findByText('+$100.00 (+33%) vs Apr')).toBeOnTheScreen();
});

it('opens the uncategorized spending of earlier months from a notice', async () => {
  const { dependencies, accountId } = await createBudgetLedger();
  await seedTransaction(dependencies, { accountId, date: '2027-03-10', payee: 'Shoe Barn' });
  renderApp(dependencies, '/budget');

  await pressButton('Categorize 1 transaction');

  expect(await screen.findByRole('button', { name: /^Shoe Barn,/ })).toBeOnTheScreen();
});

it('accepts a comma as the decimal key of an assignment', async () => {
  const { dependencies } = await createBudgetLedger();
  renderApp(dependencies, '/budget');

  await pressButton(/^Assigned to Food/);
  await enterText('Assigned to Food', '7,85');
  await pressButton('Save');

  expect(await findButton('Assigned to Food, $7.85')).toBeOnTheScreen();
});

it('keeps the typed assignment when saving fails', async () => {
  const { dependencies } = await createBudgetLedger();
  renderApp(dependencies, '/budget');
  await pressButton(/^Assigned to Food/);
  await enterText('Assigned to Food', '120');
  jest.spyOn(dependencies.connection, 'runAsync').mockRejectedValue(new Error('disk I/O error'));

  await pressButton('Save');
  await screen.findByText(/didn’t save/);

  expect(await screen.findByLabelText('Assigned to Food')).toHaveDisplayValue('120');
});

it('undoes an auto-assignment', async () => {
  const { dependencies } = await createBudgetLedger();
  await seedCategory(dependencies, { name: 'Rent', targetAmount: 900_00 });
  renderApp(dependencies, '/budget');
  await pressButton('Auto-assign');
  await pressButton('Assign to 1 category');
  await findButton('Assigned to Rent, $900.00');

  await pressButton('Undo');

  expect(await findButton('Assigned to Rent, $0.00')).toBeOnTheScreen();
});

it('undoes an auto-assignment that was confirmed with a double tap', async () => {
  const { dependencies } = await createBudgetLedger();
  await seedCategory(dependencies, { name: 'Rent', targetAmount: 900_00 });
  renderApp(dependencies, '/budget');
  await pressButton('Auto-assign');
  const assignButton = await findButton('Assign to 1 category');
  fireEvent.press(assignButton);
  fireEvent.press(assignButton);
  await findButton('Assigned to Rent, $900.00');

  await pressButton('Undo');

  expect(await findButton('Assigned to Rent, $0.00')).toBeOnTheScreen();
});

it('covers overspending from another category', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  const funId = await seedCategory(dependencies, { name: 'Fun' });
  await seedAssignment(dependencies, { categoryId: funId, month: '2027-05', assigned: 50_00 });
  await seedTransaction(dependencies, { accountId, categoryId, amount: -18_20 });
  renderApp(dependencies, '/budget');

  await pressButton('Cover overspending in Food');
  await pressButton('Cover it');

  expect(await findButton('Assigned to Fun, $31.80')).toBeOnTheScreen();
});

it('covers overspending from the detail of a category', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedTransaction(dependencies, { accountId, categoryId, amount: -18_20 });
  renderApp(dependencies, `/category-detail?categoryId=${categoryId}`);

  await pressButton('Cover overspending');
  await pressButton('Cover it');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

it('reorders a category through its accessibility action', async () => {
  const { dependencies } = await createBudgetLedger();
  await seedCategory(dependencies, { name: 'Rent' });
  renderApp(dependencies, '/budget');

  fireEvent(await findButton('Food details'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(async () =>
    expect(await listCategories(dependencies)).toMatchObject([{ name: 'Rent' }, { name: 'Food' }]),
  );
});
