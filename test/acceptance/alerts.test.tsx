import { act, screen } from '@testing-library/react-native';
import { seedAccount } from '@/test/database/seeds';
import { enterText, pressButton, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

async function createLedgerNearMinimum() {
  const dependencies = await createTestLedger();
  await seedAccount(dependencies, { openingBalance: 250_00, minThreshold: 200_00 });
  return dependencies;
}

async function addExpense(amountText: string) {
  await pressButton('Add transaction');
  await enterText('Amount', amountText);
  await pressButton('Save');
  await screen.findByLabelText(/^Saved/);
  await pressButton('Close');
}

it('check 10: a drop below the minimum sends one notification and shows a badge', async () => {
  const dependencies = await createLedgerNearMinimum();
  renderApp(dependencies);

  await addExpense('100');

  expect(await screen.findByText('Below minimum')).toBeOnTheScreen();
  expect(dependencies.notifications.sentNotifications).toHaveLength(1);

  await addExpense('20');

  await screen.findAllByText('$130.00');
  expect(dependencies.notifications.sentNotifications).toHaveLength(1);
});

it('shows only the badge when the notification permission is denied', async () => {
  const dependencies = await createLedgerNearMinimum();
  dependencies.notifications.permission = 'denied';
  renderApp(dependencies);

  await addExpense('100');

  expect(await screen.findByText('Below minimum')).toBeOnTheScreen();
  expect(dependencies.notifications.sentNotifications).toEqual([]);
});

it('hides an open sheet when a notification opens the forecast', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  renderApp(dependencies, '/transactions');
  await pressButton(/^Account filter/);
  await screen.findByRole('radio', { name: /All accounts/ });

  await act(async () => dependencies.notifications.emitTap(accountId));

  expect(screen.queryByText('All accounts', { includeHiddenElements: true })).toBeNull();
});

it('opens the forecast of the notification that launched the app', async () => {
  const dependencies = await createLedgerNearMinimum();
  const savingsId = await seedAccount(dependencies, { name: 'Savings', type: 'savings' });
  jest.spyOn(dependencies.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(savingsId);
    return () => undefined;
  });

  renderApp(dependencies);

  expect(await screen.findByRole('radio', { name: 'Savings', checked: true })).toBeOnTheScreen();
});
