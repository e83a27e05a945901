import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from '../support/fixtures';
import { chooseOption, saveCheckingAccount } from '../support/formActions';
import { test } from '../support/screenTest';

async function openRecurring(page: Page, parameters: string) {
  await page.goto(`/recurring?today=2027-01-09&${parameters}`);
  await getButton(page, 'Add recurring').waitFor();
}

test('the recurring list, suggestions and calendar are accessible', async ({
  page,
  captureState,
}) => {
  await openRecurring(page, 'sample=household');
  await captureState('recurring-list');

  await getButton(page, /2 suggestions/).click();
  await captureState('recurring-list-suggestions');
  await getButton(page, 'Add Orbit Mobile').click();
  await expect(getButton(page, /1 suggestion/)).toBeVisible();

  await chooseOption(page, 'Calendar', { exact: true });
  await captureState('recurring-calendar');
  await chooseOption(page, /^January 14, 2027/);
  await captureState('recurring-calendar-day');

  await chooseOption(page, 'List', { exact: true });
  await getButton(page, 'Previous month').click();
  await page.getByRole('heading', { name: 'All of December' }).waitFor();
  await captureState('recurring-list-past-month');
});

test('skipping, pausing and deleting a rule are accessible', async ({ page, captureState }) => {
  await openRecurring(page, 'sample=household');
  await getButton(page, /^City Power/).click();
  await getButton(page, 'Skip next').waitFor();
  await captureState('recurring-edit');

  await getButton(page, 'Skip next').click();
  await expect(page.getByText('Next on Sun, Feb 14')).toBeVisible();
  await captureState('recurring-edit-skipped');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').waitFor();
  await captureState('recurring-edit-paused');

  await getButton(page, 'Close').click();
  await getButton(page, /^City Power/).scrollIntoViewIfNeeded();
  await captureState('recurring-list-paused');

  await getButton(page, /^City Power/).click();
  await getButton(page, 'Delete recurring').click();
  await captureState('recurring-edit-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('City Power')).toHaveCount(0);
});

test('the first rule of an empty ledger is accessible', async ({ page, captureState }) => {
  await openRecurring(page, 'sample=starter');
  await captureState('recurring-empty');

  await getButton(page, 'Add recurring').click();
  await getButton(page, 'Add an account').waitFor();
  await captureState('recurring-form-no-account');
  await getButton(page, 'Add an account').click();
  await saveCheckingAccount(page, '2400');
  await expect(getButton(page, 'Save account')).toBeHidden();
  await captureState('recurring-form');

  await getButton(page, /^Save/).click();
  await captureState('recurring-form-errors');

  await page.getByRole('textbox', { name: 'Payee' }).fill('Rent');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1450');
  await getButton(page, /^Starts/).click();
  await getButton(page, 'Previous month').click();
  await chooseOption(page, 'December 1, 2026', { exact: true });
  await page.getByText('No change').scrollIntoViewIfNeeded();
  await captureState('recurring-form-past-start');

  await chooseOption(page, 'Transfer', { exact: true });
  await captureState('recurring-form-transfer');

  await getButton(page, /^Ends/).click();
  await chooseOption(page, 'January 5, 2027', { exact: true });
  await getButton(page, 'Save and add 2 transactions').click();
  await page.getByRole('heading', { name: 'Ended' }).waitFor();
  await captureState('recurring-list-ended');
});

test('recurring screens fit long names and large amounts @layout', async ({
  page,
  captureState,
}) => {
  await openRecurring(page, 'sample=extreme');
  await captureState('recurring-extreme-list');
  await getButton(page, /2 suggestions/).click();
  await getButton(page, /^Next payment/).scrollIntoViewIfNeeded();
  await captureState('recurring-extreme-suggestions');
  await getButton(page, /^Visa payment/).scrollIntoViewIfNeeded();
  await captureState('recurring-extreme-later');
  await getButton(page, /^Visa payment/).click();
  await getButton(page, 'Skip next').waitFor();
  await captureState('recurring-extreme-form');
});

test('suggestions are expanded in a ledger without rules @layout', async ({
  page,
  captureState,
}) => {
  await openRecurring(page, 'sample=household');
  const ruleButtons = getButton(page, /^Next payment| · /);
  for (let ruleCount = await ruleButtons.count(); ruleCount > 0; ruleCount -= 1) {
    await ruleButtons.first().click();
    await getButton(page, 'Delete recurring').click();
    await getButton(page, 'Delete').click();
    await expect(ruleButtons).toHaveCount(ruleCount - 1);
  }
  await getButton(page, 'Add Orbit Mobile').waitFor();
  await captureState('recurring-empty-suggestions');
});

test('the rule of an archived account is paused @layout', async ({ page, captureState }) => {
  await page.goto('/?today=2027-01-09&sample=household');
  await getButton(page, /^Wallet/).click();
  await getButton(page, 'Edit account').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Archive account').click();
  await openTab(page, 'Recurring');
  await getButton(page, /^Cash withdrawal.*Paused/).click();
  await page.getByText(/^Wallet is archived/).waitFor();
  await captureState('recurring-edit-archived-account');
});

test('rules that fail to load @layout', async ({ page, captureState }) => {
  await page.goto('/recurring?sample=starter&today=2027-01-09&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('recurring-load-error');

  await page.goto('/rule?today=2027-01-09&ruleId=deleted');
  await getButton(page, 'Go back').waitFor();
  await captureState('recurring-edit-missing');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the calendar fits JPY @layout', async ({ page, captureState }) => {
    await openRecurring(page, 'sample=household&currency=JPY');
    await chooseOption(page, 'Calendar', { exact: true });
    await captureState('recurring-german-calendar');
  });
});
