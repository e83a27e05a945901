import { screen } from '@testing-library/react-native';
import { seedAccount, seedCategory, seedSplit, seedTransaction } from '@/test/database/seeds';
import { pressButton, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

async function createLedgerWithSplitAndRefund() {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  const categoryId = await seedCategory(dependencies, { name: 'Food' });
  const parts = [
    { categoryId, amount: -140_00 },
    { categoryId: null, amount: -40_00 },
  ];
  await seedSplit(dependencies, { accountId, payee: 'Megamart', parts });
  await seedTransaction(dependencies, { accountId, categoryId, payee: 'Megamart', amount: 30_00 });
  await seedTransaction(dependencies, { accountId, categoryId, payee: '', amount: -7_00 });
  return { dependencies, categoryId };
}

it.each([
  ['total', /^Spent, \$157.00/, '$157.00'],
  ['category', /^Food, \$117.00/, '$117.00'],
])(
  'opens the transactions that add up to a %s in Spending',
  async (_title, buttonName, expectedTotal) => {
    const { dependencies } = await createLedgerWithSplitAndRefund();
    renderApp(dependencies, '/spending');

    await pressButton(buttonName);

    await screen.findByText('3 transactions');
    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  },
);

it('opens only the transactions without a payee from that row of a category', async () => {
  const { dependencies, categoryId } = await createLedgerWithSplitAndRefund();
  renderApp(dependencies, `/category-detail?categoryId=${categoryId}`);

  await pressButton(/^No payee.*1 transaction/);

  await screen.findByRole('heading', { name: 'No payee' });
  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});
