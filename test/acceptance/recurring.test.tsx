import { act, screen } from '@testing-library/react-native';
import { readBalance, readTransactionDates } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';
import { injectWriteFailure } from '../database/faults';
import { emitAppStates, installFakeAppState } from '../doubles/fakeAppState';

async function createLedgerWithRent(startDate: string, today: string) {
  const dependencies = await createTestLedger({ today });
  const accountId = await seedAccount(dependencies);
  await seedRecurringRule(dependencies, { accountId, payee: 'Rent', startDate });
  return dependencies;
}

it('check 9: a monthly rule from Jan 31 has two transactions on Mar 1 and is next due on Mar 31', async () => {
  const dependencies = await createTestLedger({ today: '2027-01-20' });
  await seedAccount(dependencies);
  const firstLaunch = renderApp(dependencies, '/recurring');
  await pressButton('Add recurring');
  await enterText('Payee', 'Rent');
  await enterText('Amount', '1450');
  await pressButton(/^Starts/);
  await pressControl('radio', 'January 31, 2027');
  await pressButton('Save');
  await screen.findByText('Next payment · Sun, Jan 31');
  firstLaunch.unmount();

  dependencies.clock.setToday('2027-03-01');
  renderApp(dependencies, '/recurring');

  expect(await screen.findByText('Next payment · Wed, Mar 31')).toBeOnTheScreen();
  expect(await readTransactionDates(dependencies)).toEqual(['2027-01-31', '2027-02-28']);
});

it('catches up and shows the new date at midnight while open', async () => {
  const dependencies = await createLedgerWithRent('2027-06-01', '2027-05-31');
  renderApp(dependencies, '/recurring');
  await screen.findByText('Tomorrow');

  dependencies.clock.setToday('2027-06-01');
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('June 2027')).toBeOnTheScreen();
  expect(await readTransactionDates(dependencies)).toEqual(['2027-06-01']);
});

it('catches up on returning to the foreground', async () => {
  const dependencies = await createLedgerWithRent('2027-06-01', '2027-05-31');
  installFakeAppState();
  renderApp(dependencies, '/recurring');
  await screen.findByText('Tomorrow');

  dependencies.clock.setToday('2027-06-02');
  await emitAppStates('background', 'active');

  expect(await screen.findByText('Next payment · Thu, Jul 1')).toBeOnTheScreen();
});

it('opens with an error message when the catch-up fails', async () => {
  const dependencies = await createLedgerWithRent('2027-05-01', '2027-05-15');
  await injectWriteFailure(dependencies.connection, 'INSERT', 'transactions');

  renderApp(dependencies, '/recurring');

  expect(await screen.findByText('Due now')).toBeOnTheScreen();
  expect(screen.getByText(/recurring transactions weren’t updated/)).toBeOnTheScreen();
});

it('saves the balance that the form previews for a past start date', async () => {
  const dependencies = await createTestLedger({ today: '2027-04-15' });
  const accountId = await seedAccount(dependencies, {
    openingBalance: 2400_00,
    openingDate: '2027-04-15',
  });
  renderApp(dependencies, '/recurring');
  await pressButton('Add recurring');
  await enterText('Payee', 'Rent');
  await enterText('Amount', '1450');
  await pressButton(/^Starts/);
  await pressControl('radio', 'April 1, 2027');
  await pressControl('switch', /Already in the opening balance/);
  await screen.findByText('$950.00');

  await pressButton('Save and add 1 transaction');

  await screen.findByText('Saved, and 1 transaction added');
  expect(await readBalance(dependencies, accountId)).toBe(950_00);
});

it('makes a transaction recurring without duplicating it', async () => {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies);
  const transactionId = await seedTransaction(dependencies, { accountId });
  renderApp(dependencies, `/rule?transactionId=${transactionId}`);
  await screen.findByText('Next: Jun 15 · Jul 15 · Aug 15');

  await pressButton('Save');

  await screen.findByText('Recurring transaction saved');
  expect(await readTransactionDates(dependencies)).toEqual(['2027-05-15']);
});

it('turns a suggestion into a rule in one tap', async () => {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies);
  for (const date of ['2027-03-08', '2027-04-08', '2027-05-08']) {
    await seedTransaction(dependencies, { accountId, date, payee: 'Gym' });
  }
  renderApp(dependencies, '/recurring');

  await pressButton('Add Gym');

  expect(await screen.findByText('Next payment · Tue, Jun 8')).toBeOnTheScreen();
});

it('undoes a skip', async () => {
  renderApp(await createLedgerWithRent('2027-06-01', '2027-05-15'), '/recurring');
  await pressButton(/^Next payment, Rent/);
  await pressButton('Skip next');
  await screen.findByText('Next on Thu, Jul 1');

  await pressButton('Undo skip');

  expect(await screen.findByText('Next on Tue, Jun 1')).toBeOnTheScreen();
});
