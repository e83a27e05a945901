import { enterFields, getField } from '../support/entryActions';
import { getButton, openTab } from '../support/fixtures';
import { test } from '../support/screenTest';

const HOUSEHOLD_QUERY = '?sample=household&today=2027-01-09';

test('a database that does not open is explained @layout', async ({ page, captureState }) => {
  await page.goto('/?database=unopenable');
  await getButton(page, 'Try again').waitFor();
  await captureState('failures-database-unopenable');

  await page.goto('/?database=newer');
  await page.getByRole('heading', { name: 'Update Tallyfern' }).waitFor();
  await captureState('failures-database-newer');
});

test('a failed load offers a retry @layout', async ({ page, captureState }) => {
  await page.goto(`/${HOUSEHOLD_QUERY}&database=failingReads`);
  await getButton(page, 'Try again').waitFor();
  await captureState('failures-load-accounts');

  await openTab(page, 'Transactions');
  await captureState('failures-load-transactions');

  await getButton(page, /^Add (a )?transaction/).click();
  await getButton(page, 'Close').waitFor();
  await captureState('failures-load-sheet');
});

test('a failed save keeps the form open @layout', async ({ page, captureState }) => {
  await page.goto(`/account${HOUSEHOLD_QUERY}&database=failingWrites`);
  await getField(page, 'Name').fill('Holiday fund');
  await getButton(page, 'Save account').click();
  await page.getByText(/^That didn’t save/).waitFor();
  await captureState('failures-save-account');

  await page.goto('/quick-entry?database=failingWrites');
  await getField(page, 'Amount').waitFor();
  await enterFields(page, ['4.50', 'Bean Cart']);
  await getButton(page, 'Save').click();
  await page.getByText(/^That didn’t save/).waitFor();
  await captureState('failures-save-transaction');
});

test('an unknown link leads back to Accounts @layout', async ({ page, captureState }) => {
  await page.goto('/unknown?sample=starter');
  await getButton(page, 'Go to Accounts').waitFor();
  await captureState('failures-not-found');
});
