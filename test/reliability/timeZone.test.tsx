import { screen, waitFor } from '@testing-library/react-native';
import { deviceClock } from '@/lib/platform/deviceClock';
import type { Dependencies } from '@/lib/services/dependencies';
import { exportTransactions } from '@/lib/services/export/exportTransactions';
import { createBudgetLedger } from '@/test/database/budgetLedger';
import { enterText, pressButton, renderApp } from '@/test/renderApp';

// These run in the zone that TZ names, with the phone's clock.
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: process.env.TZ }] }));

/** Returns the end of July 1 that has another date in UTC. */
function getJulyFirstTime() {
  const isWestOfUtc = new Date('2027-07-01T12:00').getTimezoneOffset() > 0;
  return new Date(isWestOfUtc ? '2027-07-01T23:50' : '2027-07-01T00:10');
}

async function saveExpenseOnJulyFirst() {
  const dependencies = { ...(await createBudgetLedger()).dependencies, clock: deviceClock };
  renderApp(dependencies, '/quick-entry');
  jest.setSystemTime(getJulyFirstTime());
  await enterText('Amount', '45.50');
  await enterText('Payee', 'Megamart');
  await enterText('Category', 'Food');
  await pressButton('Save');
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue(''));
  screen.unmount();
  return dependencies;
}

/** On a later day the screens name the date instead of "Today". */
function renderOnJulyFifteenth(dependencies: Dependencies, url: string) {
  renderApp(dependencies, url);
  jest.setSystemTime(new Date('2027-07-15T12:00'));
}

describe('an expense entered on July 1', () => {
  it('is listed under July 1', async () => {
    renderOnJulyFifteenth(await saveExpenseOnJulyFirst(), '/transactions');

    expect(await screen.findByText('Thu, Jul 1')).toBeOnTheScreen();
  });

  it('opens in the editor as July 1', async () => {
    renderOnJulyFifteenth(await saveExpenseOnJulyFirst(), '/transactions');

    await pressButton(/^Megamart/);

    expect(await screen.findByLabelText(/^Date, .*Jul 1$/)).toBeOnTheScreen();
  });

  it('counts in the budget of July', async () => {
    renderOnJulyFifteenth(await saveExpenseOnJulyFirst(), '/budget');

    expect(await screen.findByLabelText('Spent, $45.50')).toBeOnTheScreen();
  });

  it('is exported as July 1', async () => {
    const dependencies = await saveExpenseOnJulyFirst();
    jest.useRealTimers();

    await exportTransactions(dependencies);

    expect(Buffer.from(dependencies.files.sharedFiles[0].bytes).toString()).toContain(
      '2027-07-01,Checking,Megamart',
    );
  });
});
