import type { Page } from '@playwright/test';
import { getButton } from '../support/fixtures';
import { saveCheckingAccount } from '../support/formActions';
import { test } from '../support/screenTest';

async function openForecast(page: Page, parameters: string) {
  await page.goto(`/forecast?today=2027-01-09&${parameters}`);
  await page.getByRole('heading', { name: 'Forecast' }).waitFor();
}

function selectAccount(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function selectRange(page: Page, name: RegExp) {
  await getButton(page, /^Range/).click();
  await page.getByRole('radio', { name }).click();
}

function tapChart(page: Page, x: number) {
  return page.getByRole('slider').click({ position: { x, y: 60 } });
}

async function addWeeklyRule(
  page: Page,
  fields: { type: string; payee: string; amount: string; date: string },
) {
  await page.goto('/rule?today=2027-01-09');
  await page.getByRole('radio', { name: fields.type }).click();
  await page.getByLabel('Payee').fill(fields.payee);
  await page.getByLabel('Amount', { exact: true }).fill(fields.amount);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await getButton(page, /^Starts/).click();
  await page.getByRole('radio', { name: fields.date }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'New recurring' }).waitFor({ state: 'hidden' });
}

async function addAccount(page: Page, balance: string, minimum: string) {
  await getButton(page, 'Add an account').click();
  await saveCheckingAccount(page, balance, minimum);
  await page.getByRole('slider').waitFor();
}

test('the forecast is accessible without accounts and without rules', async ({
  page,
  captureState,
}) => {
  await openForecast(page, 'sample=starter');
  await captureState('forecast-state-no-accounts');

  await addAccount(page, '1200', '');
  await captureState('forecast-state-no-rules');
});

test('the chart fits a negative balance @layout', async ({ page, captureState }) => {
  await openForecast(page, 'sample=starter');
  await addAccount(page, '-120', '200');
  await captureState('forecast-state-negative-flat');

  await addWeeklyRule(page, { type: 'Expense', payee: 'Rent', amount: '350', date: 'January 11' });
  await openForecast(page, 'sample=starter');
  await captureState('forecast-state-negative');

  await selectRange(page, /^1 month/);
  await captureState('forecast-state-negative-1-month');
});

test('the chart fits a shortfall in every week @layout', async ({ page, captureState }) => {
  await openForecast(page, 'sample=starter');
  await addAccount(page, '450', '200');
  await addWeeklyRule(page, { type: 'Expense', payee: 'Rent', amount: '350', date: 'January 11' });
  await addWeeklyRule(page, { type: 'Income', payee: 'Pay', amount: '346', date: 'January 15' });
  await openForecast(page, 'sample=starter');
  await captureState('forecast-state-many-markers');

  await selectRange(page, /^3 months/);
  await getButton(page, /more shortfalls/).click();
  await captureState('forecast-state-many-markers-3-months');
});

test('the forecast is accessible for each kind of account and range', async ({
  page,
  captureState,
}) => {
  await openForecast(page, 'sample=household');
  await captureState('forecast-12-months');

  await tapChart(page, 66);
  await captureState('forecast-scrubbed');

  await selectAccount(page, 'All accounts');
  await captureState('forecast-all-accounts');

  await selectAccount(page, 'Everyday Visa');
  await captureState('forecast-credit');

  await selectAccount(page, 'Checking');
  await getButton(page, /^Range/).click();
  await captureState('forecast-range-sheet');

  await page.getByRole('radio', { name: /^3 months/ }).click();
  await captureState('forecast-3-months');

  await getButton(page, 'Plan this transfer').click();
  await getButton(page, 'Undo').waitFor();
  await captureState('forecast-transfer-planned');

  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  await captureState('forecast-upcoming');
});

test('the forecast sheets are accessible', async ({ page, captureState }) => {
  await openForecast(page, 'sample=household');
  await getButton(page, /^Safe to spend/).click();
  await captureState('forecast-safe-to-spend');

  await getButton(page, 'Close').click();
  await getButton(page, 'Try a purchase').click();
  await captureState('forecast-afford-blank');

  await page.getByLabel('Amount', { exact: true }).fill('90');
  await captureState('forecast-afford-for-now');

  await page.getByLabel('Amount', { exact: true }).fill('2400');
  await captureState('forecast-afford-no');

  await page.getByRole('dialog').getByRole('radio', { name: 'Savings' }).click();
  await captureState('forecast-afford-yes');

  await getButton(page, /^Date/).click();
  await page.getByRole('radio', { name: 'January 4' }).click();
  await captureState('forecast-afford-past-date');
});

test('the forecast fits long names and nine-digit amounts @layout', async ({
  page,
  captureState,
}) => {
  await openForecast(page, 'sample=extreme');
  await tapChart(page, 50);
  await captureState('forecast-extreme');

  await page.getByRole('heading', { name: 'Coming up' }).scrollIntoViewIfNeeded();
  await captureState('forecast-extreme-list');

  await selectAccount(page, 'All accounts');
  await getButton(page, /^Safe to spend/).click();
  await captureState('forecast-extreme-safe-to-spend');
});

test('a forecast that fails to load @layout', async ({ page, captureState }) => {
  await page.goto('/forecast?sample=starter&today=2027-01-09&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('forecast-load-error');
});

test.describe('in German with yen', () => {
  test.use({ locale: 'de-DE' });

  test('the axes fit their labels @layout', async ({ page, captureState }) => {
    await openForecast(page, 'sample=household&currency=JPY');
    await captureState('forecast-german-12-months');

    await selectRange(page, /^1 month/);
    await captureState('forecast-german-1-month');
  });
});
