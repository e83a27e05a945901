import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState, type IKeyboardState } from 'react-native-keyboard-controller';
import type { Account } from '@/lib/domain/ledger/account';
import type { Settings } from '@/lib/domain/ledger/settings';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedCategory, seedTransaction } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

async function createLedger(account: Partial<Account> = {}, settings: Partial<Settings> = {}) {
  const dependencies = await createTestLedger({ settings });
  const accountId = await seedAccount(dependencies, account);
  return { dependencies, accountId };
}

function pressReturnKey(label: string | RegExp) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

async function saveAmount(amountText: string) {
  await enterText('Amount', amountText);
  await pressButton('Save');
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue(''));
}

async function closeAndFindAccountRow(balanceText: string) {
  await pressButton('Close');
  return screen.findByLabelText(`Checking, ${balanceText},`, { exact: false });
}

function setKeyboardHeight(height: number) {
  const keyboard = { isVisible: height > 0, height } as IKeyboardState;
  jest.mocked(useKeyboardState).mockImplementation((selectState) => selectState?.(keyboard));
}

beforeEach(() => setKeyboardHeight(0));

it('check 2: an expense of 45.50 entered with the keyboard leaves 954.50', async () => {
  const { dependencies } = await createLedger({ openingBalance: 1000_00 });
  await seedCategory(dependencies, { name: 'Food' });
  renderApp(dependencies);
  await pressButton('Add transaction');

  await enterText('Amount', '45.50');
  pressReturnKey('Amount');
  await enterText('Payee', 'Megamart');
  pressReturnKey('Payee');
  await enterText('Category', 'fo');
  for (const label of ['Category', /^Date,/, /^Account,/, 'Memo']) pressReturnKey(label);
  await screen.findByLabelText('Saved Megamart, −$45.50');

  expect(await closeAndFindAccountRow('$954.50')).toBeOnTheScreen();
});

it.each([
  ['USD', 10_00, '7,85', '$2.15'],
  ['JPY', 84_000, '650', '¥83,350'],
  ['KWD', 12_345, '0.005', 'KWD 12.340'],
])(
  'in %s, %d minor units less "%s" leaves %s',
  async (currency, openingBalance, amountText, expected) => {
    const { dependencies } = await createLedger({ openingBalance }, { currency });
    renderApp(dependencies, '/quick-entry');

    await saveAmount(amountText);

    expect(await closeAndFindAccountRow(expected)).toBeOnTheScreen();
  },
);

it('preserves ¥32,500 when the focus leaves the amount and returns', async () => {
  const { dependencies } = await createLedger({}, { currency: 'JPY' });
  renderApp(dependencies, '/quick-entry');

  await enterText('Amount', '32500');
  pressReturnKey('Amount');
  fireEvent(screen.getByLabelText('Amount'), 'focus');

  expect(await screen.findByText('−¥32,500')).toBeOnTheScreen();
});

it('totals +0.30, −0.10 and −0.20 as exactly zero, which is not below a minimum of zero', async () => {
  const { dependencies } = await createLedger({ minThreshold: 0 });
  dependencies.notifications.permission = 'granted';
  renderApp(dependencies, '/quick-entry');

  for (const amountText of ['+0.30', '0.10', '0.20']) await saveAmount(amountText);

  expect(await closeAndFindAccountRow('$0.00')).toBeOnTheScreen();
  expect(dependencies.notifications.sentNotifications).toEqual([]);
});

it('repeats a purchase with the digits, the payee chip and Save', async () => {
  const { dependencies, accountId: checkingId } = await createLedger();
  const usualFields = {
    payee: 'Bean Cart',
    accountId: await seedAccount(dependencies, { name: 'Visa', type: 'credit' }),
    categoryId: await seedCategory(dependencies),
  };
  await seedTransaction(dependencies, usualFields);
  await seedTransaction(dependencies, { accountId: checkingId });
  renderApp(dependencies, '/quick-entry');

  await pressButton('4');
  await pressControl('radio', 'Bean Cart');
  await pressButton('Save');
  await screen.findByLabelText(/^Saved/);

  expect((await readTransactions(dependencies)).at(-1)).toMatchObject({
    ...usualFields,
    amount: -4_00,
  });
});

it('can save while the system keyboard covers the keypad', async () => {
  const { dependencies } = await createLedger();
  setKeyboardHeight(336);
  renderApp(dependencies, '/quick-entry');

  await saveAmount('5');

  expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen();
  expect(await readTransactions(dependencies)).toHaveLength(1);
});

it('saves once on a double tap', async () => {
  const { dependencies } = await createLedger();
  renderApp(dependencies, '/quick-entry');
  await enterText('Amount', '5');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByLabelText(/^Saved/);

  expect(await readTransactions(dependencies)).toHaveLength(1);
});

it('preserves the confirmation when the second tap of a double tap follows the save', async () => {
  const { dependencies } = await createLedger();
  renderApp(dependencies, '/quick-entry');
  await saveAmount('5');

  await pressButton('Save');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByLabelText('Saved −$5.00')).toBeOnTheScreen();
});

it('shows an error and preserves the values when the write fails', async () => {
  const { dependencies } = await createLedger();
  renderApp(dependencies, '/quick-entry');
  await enterText('Amount', '45.50');
  await enterText('Payee', 'Megamart');
  jest.spyOn(dependencies.connection, 'runAsync').mockRejectedValue(new Error('disk I/O error'));

  await pressButton('Save');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45.50');
  expect(screen.getByLabelText('Payee')).toHaveDisplayValue('Megamart');
});

it('selects a category that is created from the field', async () => {
  const { dependencies } = await createLedger();
  await seedCategory(dependencies);
  renderApp(dependencies, '/quick-entry');

  fireEvent(await screen.findByLabelText('Category'), 'focus');
  await enterText('Category', 'Pets');
  await pressButton('Create “Pets”');

  expect(await screen.findByLabelText('Category, Pets')).toBeOnTheScreen();
});

it('opens Premium when a category is created at the free limit', async () => {
  const { dependencies } = await createLedger({}, { freeCategoryLimit: 1 });
  await seedCategory(dependencies);
  renderApp(dependencies, '/quick-entry');

  fireEvent(await screen.findByLabelText('Category'), 'focus');
  await enterText('Category', 'Pets');
  await pressButton('Create “Pets”');

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});
