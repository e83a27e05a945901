import type { Page } from '@playwright/test';
import { BUDGET_METHODS } from '../../lib/domain/ledger/settings';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenTest';

async function openBudget(page: Page, parameters: string) {
  await page.goto(`/budget?today=2027-01-09&${parameters}`);
  await getButton(page, /^(Auto-assign|Add a category)$/).waitFor();
}

function closeSheet(page: Page) {
  return getButton(page, 'Close').last().click();
}

function scrollToButton(page: Page, name: string | RegExp) {
  return getButton(page, name)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a budgeted month and its sheets are accessible', async ({ page, captureState }) => {
  await openBudget(page, 'sample=household');
  await captureState('budget-month');

  await getButton(page, /^Assigned to Groceries/).click();
  await page.keyboard.type('62');
  await captureState('budget-month-editing');
  await getButton(page, 'Save').click();
  await getButton(page, 'Cover overspending in Groceries').waitFor();
  await captureState('budget-month-overspent');

  await getButton(page, 'Cover overspending in Groceries').click();
  await captureState('budget-sheet-cover');
  await closeSheet(page);

  await getButton(page, /^Starting balances/).click();
  await captureState('budget-sheet-starting-balances');
  await closeSheet(page);

  await getButton(page, /^To assign/).click();
  await captureState('budget-sheet-calculation');
});

test('planning a later month is accessible', async ({ page, captureState }) => {
  await openBudget(page, 'sample=household&method=fiftyThirtyTwenty');
  await getButton(page, /choose a month/).click();
  await captureState('budget-planning-month-picker');

  await page.getByRole('radio', { name: 'February 2027' }).click();
  await getButton(page, 'Auto-assign').click();
  await getButton(page, 'Assign to 12 categories').waitFor();
  await captureState('budget-planning-auto-assign');

  await getButton(page, 'Assign to 12 categories').click();
  await getButton(page, 'Assigned, $4,026.50').waitFor();
  await captureState('budget-planning-done');
});

test('a budget without categories is accessible', async ({ page, captureState }) => {
  await openBudget(page, 'sample=empty');
  await captureState('budget-no-categories');
});

for (const method of BUDGET_METHODS) {
  test(`the full ${method} budget @layout`, async ({ page, captureState }) => {
    await openBudget(page, `sample=household&method=${method}`);
    await captureState(`budget-full-${method}`);
  });

  test(`the empty ${method} budget @layout`, async ({ page, captureState }) => {
    await openBudget(page, `sample=starter&method=${method}`);
    await captureState(`budget-empty-${method}`);
  });
}

test('a group total and the end of the budget @layout', async ({ page, captureState }) => {
  await openBudget(page, 'sample=household');
  await scrollToButton(page, /^Assigned to Insurance/);
  await captureState('budget-rows');
  await scrollToButton(page, /^Starting balances/);
  await captureState('budget-rows-end');
});

test('a zero-based budget at zero and below it @layout', async ({ page, captureState }) => {
  await openBudget(page, 'sample=household');
  for (const [amount, statusText, stateName] of [
    ['2529', 'All your money has a job', 'budget-zero-exactly'],
    ['3000', 'You’ve assigned more than you have', 'budget-zero-exceeded'],
  ]) {
    await getButton(page, /^Assigned to Housing/).click();
    await page.keyboard.type(amount);
    await getButton(page, 'Save').click();
    await page.getByText(statusText).waitFor();
    await scrollToButton(page, 'Auto-assign');
    await captureState(stateName);
  }
});

test('empty and invalid budget sheets @layout', async ({ page, captureState }) => {
  await openBudget(page, 'sample=starter');
  await getButton(page, 'Auto-assign').click();
  await captureState('budget-invalid-auto-assign');
  await closeSheet(page);

  await getButton(page, 'Move money').click();
  await getButton(page, 'Move it').click();
  await captureState('budget-invalid-move');
  await closeSheet(page);

  await getButton(page, /^Assigned to Housing/).click();
  await page.keyboard.type('999999999999\n');
  await captureState('budget-invalid-amount');
});

test('unbudgeted history and starting balances @layout', async ({ page, captureState }) => {
  await openBudget(page, 'sample=household&method=envelope');
  await page.goto('/budget?today=2027-03-09');
  await getButton(page, /^Starting balances/).click();
  await page.getByRole('switch', { name: /^Checking/ }).click();
  await closeSheet(page);
  await getButton(page, /^Assigned to Housing/).click();
  await page.keyboard.type('20000');
  await getButton(page, 'Save').click();
  await page.getByText('Money you already had').waitFor();
  await scrollToButton(page, 'Budget your starting balances');
  await captureState('budget-offers');

  await getButton(page, 'Start budgeting from this month').click();
  await captureState('budget-offers-start-budgeting');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Total available/).click();
  await captureState('budget-offers-calculation');
});

test('long names and large amounts in the budget @layout', async ({ page, captureState }) => {
  await openBudget(page, 'sample=extreme&method=custom');
  await captureState('budget-extreme');

  await getButton(page, /^Income/).click();
  await captureState('budget-extreme-calculation');
  await closeSheet(page);

  await getButton(page, /^Assigned to Insurance/).click();
  await page.keyboard.type('-123456789.12');
  await captureState('budget-extreme-editing');
  await getButton(page, 'Save').click();
  await scrollToButton(page, /^Cover overspending in Insurance/);
  await captureState('budget-extreme-rows');

  await getButton(page, 'Auto-assign').click();
  await page.getByRole('radio', { name: 'Average' }).click();
  await captureState('budget-extreme-auto-assign');
});

test('a budget that fails to load @layout', async ({ page, captureState }) => {
  await page.goto('/budget?sample=starter&today=2027-01-09&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('budget-load-error');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a budget in yen @layout', async ({ page, captureState }) => {
    await openBudget(page, 'sample=household&currency=JPY');
    await getButton(page, 'Previous month').click();
    await getButton(page, 'Cover overspending in Groceries').waitFor();
    await captureState('budget-yen');
    await scrollToButton(page, /^Assigned to Insurance/);
    await captureState('budget-yen-rows');
  });
});
