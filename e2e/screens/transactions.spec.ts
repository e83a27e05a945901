import { getButton } from '../support/fixtures';
import { getRow, longPressRow, swipeRowLeft } from '../support/ledgerActions';
import { test } from '../support/screenTest';

const JANUARY_SPENDING_URL =
  '/activity?title=Spending&categoryChoice=spending&startDate=2027-01-01&endDate=2027-01-31';

test('the empty transaction lists are accessible', async ({ page, captureState }) => {
  await page.goto('/transactions?sample=starter&today=2027-01-09');
  await getButton(page, 'Add a transaction').waitFor();
  await captureState('transactions-empty');

  await page.goto(`${JANUARY_SPENDING_URL}&today=2027-01-09`);
  await getButton(page, 'Go back').waitFor();
  await captureState('transactions-activity-empty');
});

test('searching and filtering is accessible', async ({ page, captureState }) => {
  await page.goto('/transactions?sample=household&today=2027-01-09');
  await getRow(page, 'Megamart').waitFor();
  await captureState('transactions-full');

  await page.getByRole('searchbox').fill('zzz');
  await getButton(page, 'Show all transactions').waitFor();
  await captureState('transactions-no-matches');

  await getButton(page, 'Show all transactions').click();
  await getButton(page, /^Account filter/).click();
  await captureState('transactions-account-filter');

  await getButton(page, 'Close').click();
  await getButton(page, /^Category filter/).click();
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await captureState('transactions-filtered');

  // Two days before the sample ends, so that its last rows are upcoming.
  await page.goto(`${JANUARY_SPENDING_URL}&today=2027-01-07`);
  await getRow(page, 'Megamart').waitFor();
  await captureState('transactions-activity');
});

test('the row actions are accessible', async ({ page, captureState }) => {
  await page.goto('/transactions?sample=household&today=2027-01-09');
  await swipeRowLeft(page, getRow(page, 'Megamart'));
  await captureState('transactions-swiped');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').waitFor();
  await captureState('transactions-deleted');

  await getRow(page, 'SQ *PAPER & INK').click();
  await captureState('transactions-categorize');

  await getButton(page, 'Close').click();
  await getButton(page, '2 to categorize').click();
  await getRow(page, 'Bean Cart').waitFor({ state: 'hidden' });
  await longPressRow(getRow(page, 'SQ *PAPER & INK'));
  await captureState('transactions-selecting');

  await page.getByRole('checkbox', { name: 'PARKING METER' }).click();
  await getButton(page, 'Categorize').click();
  await page.getByRole('radio', { name: 'Transport' }).click();
  await page.getByText('All categorized').waitFor();
  await captureState('transactions-all-categorized');
});

test('rows fit long names and large amounts @layout', async ({ page, captureState }) => {
  await page.goto('/transactions?sample=extreme&today=2027-01-09');
  await getButton(page, /^Megamart/)
    .first()
    .waitFor();
  await captureState('transactions-extreme');

  await page.goto(`${JANUARY_SPENDING_URL}&today=2027-01-07`);
  await longPressRow(getButton(page, /^Megamart/).first());
  await captureState('transactions-extreme-selecting');
});
