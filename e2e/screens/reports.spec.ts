import { expect, type Page } from '@playwright/test';
import { getButton } from '../support/fixtures';
import { test } from '../support/screenTest';

function getChart(page: Page, name: RegExp) {
  return page.getByRole('slider', { name });
}

async function openCategoryDetail(page: Page, buttonName: RegExp) {
  await getButton(page, buttonName).click({ position: { x: 24, y: 24 } });
  await getButton(page, 'Edit category').waitFor();
}

async function openGroceriesDetail(page: Page, parameters: string) {
  await page.goto(`/budget?today=2027-01-09&${parameters}`);
  await openCategoryDetail(page, /^Groceries.* details$/);
}

test('Spending is accessible', async ({ page, captureState }) => {
  await page.goto('/spending?today=2027-01-09&sample=household');
  await getChart(page, /^Spending by day/).waitFor();
  await captureState('reports-spending');

  await getChart(page, /^Spending by day/).click({ position: { x: 60, y: 60 } });
  await expect(page.getByText(/^Through day/)).toBeVisible();
  await captureState('reports-spending-scrubbed');

  await getButton(page, 'Show figures by month').click();
  await getButton(page, /^Spent in December/).scrollIntoViewIfNeeded();
  await captureState('reports-spending-history');

  await getButton(page, 'Next month').click();
  await page.getByText('No spending in February').waitFor();
  await captureState('reports-spending-empty');
});

test('category detail is accessible', async ({ page, captureState }) => {
  await openGroceriesDetail(page, 'sample=household');
  await captureState('reports-category');

  await getButton(page, /^Farmers Market.*transactions/).scrollIntoViewIfNeeded();
  await captureState('reports-category-payees');

  await page.goto('/category-detail?today=2027-01-09&categoryId=deleted');
  await getButton(page, 'Go back').waitFor();
  await captureState('reports-category-missing');
});

test('reports fit an empty ledger @layout', async ({ page, captureState }) => {
  await openGroceriesDetail(page, 'sample=starter');
  await captureState('reports-starter-category');

  await page.goto('/spending?today=2027-01-09');
  await page.getByText('No spending in January').waitFor();
  await captureState('reports-starter-spending');
});

test('reports fit long names and large amounts @layout', async ({ page, captureState }) => {
  await openGroceriesDetail(page, 'sample=extreme');
  await captureState('reports-extreme-category');
  await getButton(page, 'See all').scrollIntoViewIfNeeded();
  await captureState('reports-extreme-category-history');

  await page.goto('/spending?today=2027-01-09&month=2026-12');
  await getChart(page, /^Spending by day/).waitFor();
  await captureState('reports-extreme-spending');
  await getButton(page, 'Show figures by month').click();
  await captureState('reports-extreme-spending-history');
});

test('an overspent category offers to cover it @layout', async ({ page, captureState }) => {
  await page.goto('/budget?today=2027-01-09&sample=household');
  await openCategoryDetail(page, /^Fun details$/);
  await captureState('reports-overspent');

  await getButton(page, 'Cover overspending').click();
  await getButton(page, 'Cover it').click();
  await getButton(page, 'Undo').waitFor();
  await captureState('reports-overspent-covered');
});

test('reports that fail to load @layout', async ({ page, captureState }) => {
  await page.goto('/spending?sample=starter&today=2027-01-09&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('reports-load-error');

  await page.goto('/category-detail?today=2027-01-09&categoryId=any&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('reports-load-error-category');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('reports fit JPY @layout', async ({ page, captureState }) => {
    await openGroceriesDetail(page, 'sample=household&currency=JPY');
    await captureState('reports-german-category');

    await page.goto('/spending?today=2027-01-09&month=2026-09');
    await getChart(page, /^Spending by day/).waitFor();
    await captureState('reports-german-spending');
  });
});
