import { expect, type Page } from '@playwright/test';
import { getButton, openTab, test } from './support/fixtures';
import { chooseStatement } from './support/formActions';
import { getRow } from './support/ledgerActions';

const STATEMENT_CSV = `Date,Description,Amount
2027-01-04,ACME PAYROLL,1900.00
2027-01-05,MEGAMART #0412,-86.22
2027-01-07,BEAN CART,-4.50`;

async function completeOnboarding(page: Page) {
  for (const label of ['Get started', 'Continue', 'Start budgeting'])
    await getButton(page, label).click();
}

async function addCheckingAccount(page: Page, openingBalance: string) {
  await getButton(page, 'Add your first account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Checking');
  await page.getByRole('textbox', { name: 'Opening balance' }).fill(openingBalance);
  await getButton(page, /, Today$/).click();
  await page.getByRole('radio', { name: 'January 1, 2027' }).click();
  await getButton(page, 'Save account').click();
}

async function importStatement(page: Page, csvText: string) {
  await getButton(page, 'Import a statement').click();
  await chooseStatement(page, csvText);
  await getButton(page, /^Review \d/).click();
  await getButton(page, /^Import \d/).click();
  await getButton(page, 'Done').click();
}

async function assignAmount(page: Page, categoryName: string, amountText: string) {
  await openTab(page, 'Budget');
  await page.getByRole('button', { name: `Assigned to ${categoryName}` }).click();
  await page
    .getByRole('textbox', { name: `Assigned to ${categoryName}` })
    .pressSequentially(amountText);
  await getButton(page, 'Save').click();
}

async function addMonthlyBill(page: Page, payee: string, amountText: string) {
  await openTab(page, 'Recurring');
  await getButton(page, 'Add recurring').click();
  await page.getByRole('textbox', { name: 'Payee' }).fill(payee);
  await page.getByRole('textbox', { name: 'Amount' }).fill(amountText);
  await getButton(page, /^Starts/).click();
  await page.getByRole('radio', { name: 'January 20, 2027' }).click();
  await getButton(page, /^Save/).click();
  await page.getByText('Left to pay').waitFor();
}

test('check 1: onboarding leads to the empty Accounts screen without an external request', async ({
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  page.context().on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.goto('/');

  await completeOnboarding(page);

  await expect(getButton(page, 'Add your first account')).toBeVisible();
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test('a new user’s statement, budget and forecast persist after a reload', async ({ page }) => {
  await page.goto('/?today=2027-01-09');
  await completeOnboarding(page);
  await addCheckingAccount(page, '1000');
  await importStatement(page, STATEMENT_CSV);
  await assignAmount(page, 'Groceries', '400');
  await addMonthlyBill(page, 'Phone', '50');

  await page.reload();

  await openTab(page, 'Accounts');
  await expect(getRow(page, 'Checking')).toContainText('$2,809.28');
  await openTab(page, 'Transactions');
  await expect(getRow(page, 'MEGAMART #0412')).toContainText('−$86.22');
  await openTab(page, 'Budget');
  await expect(getButton(page, 'Assigned to Groceries, $400.00')).toBeVisible();
  await openTab(page, 'Forecast');
  await expect(page.getByRole('slider')).toHaveAccessibleName(/2,209\.28/);
});
