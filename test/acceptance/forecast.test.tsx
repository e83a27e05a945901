import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

const SHORTFALL_TITLE = 'Rent takes Checking to $140.00 on Apr 1';

async function createLedgerWithShortfall() {
  const dependencies = await createTestLedger({ today: '2027-03-15' });
  const checkingId = await seedAccount(dependencies, {
    openingBalance: 1590_00,
    minThreshold: 500_00,
  });
  const savingsId = await seedAccount(dependencies, {
    name: 'Savings',
    type: 'savings',
    openingBalance: 5000_00,
  });
  await seedRecurringRule(dependencies, {
    accountId: checkingId,
    payee: 'Rent',
    amount: -1450_00,
    startDate: '2027-04-01',
    endDate: '2027-04-01',
  });
  return { dependencies, checkingId, savingsId };
}

it('names the cause of a shortfall and its remedy', async () => {
  const { dependencies } = await createLedgerWithShortfall();

  renderApp(dependencies, '/forecast');

  expect(await screen.findByText(SHORTFALL_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^Move \$360.00 from Savings by Mar 31/)).toBeOnTheScreen();
});

it('plans one transfer on a double tap', async () => {
  const { dependencies, checkingId, savingsId } = await createLedgerWithShortfall();
  renderApp(dependencies, '/forecast');
  const planButton = await screen.findByRole('button', { name: 'Plan this transfer' });

  fireEvent.press(planButton);
  fireEvent.press(planButton);

  await screen.findByText('Transfer from Savings');
  expect(await readTransactions(dependencies)).toMatchObject([
    { accountId: savingsId, date: '2027-03-31', amount: -360_00 },
    { accountId: checkingId, date: '2027-03-31', amount: 360_00 },
  ]);
});

it('shows the shortfall again when its transfer is undone', async () => {
  const { dependencies } = await createLedgerWithShortfall();
  renderApp(dependencies, '/forecast');
  await pressButton('Plan this transfer');
  await waitFor(() => expect(screen.queryByText(SHORTFALL_TITLE)).not.toBeOnTheScreen());

  await pressButton('Undo');

  expect(await screen.findByText(SHORTFALL_TITLE)).toBeOnTheScreen();
});

it('answers "Can I afford this?" without saving the purchase', async () => {
  const { dependencies, savingsId } = await createLedgerWithShortfall();
  renderApp(dependencies, `/forecast?accountId=${savingsId}`);
  await pressButton('Try a purchase');

  await enterText('Amount', '5200');

  expect(await screen.findByText(/^Savings would drop to −\u2060\$200.00/)).toBeOnTheScreen();
  expect(await readTransactions(dependencies)).toEqual([]);
});

it('reads the next date, its items and its balance on the increment action', async () => {
  const { dependencies } = await createLedgerWithShortfall();
  renderApp(dependencies, '/forecast');
  const chart = await screen.findByRole('adjustable');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Thu, Apr 1, Rent −$1,450.00, Balance $140.00' });
});

it('leads to the suggestions when there are no rules', async () => {
  const dependencies = await createTestLedger({ today: '2027-03-15' });
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  for (const date of ['2027-01-08', '2027-02-08', '2027-03-08'])
    await seedTransaction(dependencies, { accountId, date, payee: 'Summit Fitness' });
  renderApp(dependencies, '/forecast');

  await pressButton('Review 1 suggestion');

  expect(await screen.findByText('Summit Fitness')).toBeOnTheScreen();
});

it.each(['/', '/quick-entry'])(
  'opens the forecast of a tapped notification from %s',
  async (url) => {
    const { dependencies, savingsId } = await createLedgerWithShortfall();
    renderApp(dependencies, url);
    await screen.findAllByRole('heading');

    act(() => dependencies.notifications.emitTap(savingsId));

    expect(
      await screen.findByRole('button', { name: /^Safe to spend.*\$5,000.00/ }),
    ).toBeOnTheScreen();
  },
);
