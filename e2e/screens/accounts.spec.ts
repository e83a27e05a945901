import { getButton } from '../support/fixtures';
import { saveCheckingAccount } from '../support/formActions';
import { getRow } from '../support/ledgerActions';
import { test } from '../support/screenTest';

test('adding and archiving the first account is accessible', async ({ page, captureState }) => {
  await page.goto('/?sample=starter&today=2027-01-09');
  await getButton(page, 'Add your first account').waitFor();
  await captureState('accounts-empty');

  await getButton(page, 'Add your first account').click();
  await captureState('accounts-new');

  await page.getByRole('radio', { name: 'Credit card' }).click();
  await page.getByRole('textbox', { name: 'Amount owed' }).fill('1.2345');
  await getButton(page, 'Save account').click();
  await captureState('accounts-new-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Travel card');
  await page.getByRole('textbox', { name: 'Amount owed' }).fill('650');
  await page.getByRole('textbox', { name: 'Minimum balance' }).fill('-500');
  await getButton(page, 'Save account').click();
  await getRow(page, 'Travel card').waitFor();
  await captureState('accounts-below-minimum');

  await getRow(page, 'Travel card').click();
  await getButton(page, 'Edit account').waitFor();
  await captureState('accounts-summary-empty');

  await getButton(page, 'Edit account').click();
  await getButton(page, 'Archive').click();
  await captureState('accounts-archive');

  await getButton(page, 'Archive account').click();
  await getButton(page, 'Show archived accounts').click();
  await captureState('accounts-archived');
});

test('the accounts of a household are accessible', async ({ page, captureState }) => {
  await page.goto('/?sample=household&today=2027-01-09');
  await getRow(page, 'Checking').waitFor();
  await captureState('accounts-full');

  await getButton(page, 'Hide amounts').click();
  await captureState('accounts-hidden-amounts');

  await getButton(page, 'Show amounts').click();
  await getRow(page, 'Checking').click();
  await getButton(page, 'Edit account').waitFor();
  await captureState('accounts-summary');

  await getButton(page, 'Edit account').click();
  await captureState('accounts-edit');

  await getButton(page, 'Delete').click();
  await captureState('accounts-delete');

  await page.goto('/?today=2027-02-20');
  await getButton(page, 'Back up now').waitFor();
  await captureState('accounts-backup-reminder');
});

test('checking against the bank is accessible', async ({ page, captureState }) => {
  await page.goto('/account?sample=starter&today=2027-01-09');
  await saveCheckingAccount(page, '2400');
  await getRow(page, 'Checking').click();
  await getButton(page, 'Check against my bank').click();
  await captureState('accounts-reconcile');

  await page.getByRole('textbox', { name: 'Balance at the bank' }).fill('2387.66');
  await captureState('accounts-reconcile-difference');

  await page.getByRole('textbox', { name: 'Balance at the bank' }).fill('2400');
  await getButton(page, 'Done').waitFor();
  await captureState('accounts-reconcile-match');
});

test('accounts fit long names and large amounts @layout', async ({ page, captureState }) => {
  await page.goto('/?sample=extreme&today=2027-01-09');
  await getButton(page, 'Add account').waitFor();
  await captureState('accounts-extreme');

  await getButton(page, /^Checking/).click();
  await getButton(page, 'Edit account').waitFor();
  await captureState('accounts-extreme-summary');

  await getButton(page, 'Check against my bank').click();
  await page.getByRole('textbox', { name: 'Balance at the bank' }).fill('987654321');
  await captureState('accounts-extreme-reconcile');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit account').click();
  await getButton(page, 'Delete').click();
  await captureState('accounts-extreme-delete');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('accounts fit yen amounts @layout', async ({ page, captureState }) => {
    await page.goto('/?sample=household&currency=JPY&today=2027-01-09');
    await getButton(page, 'Add account').waitFor();
    await captureState('accounts-german-yen');
  });
});
