import { expect } from '@playwright/test';
import { getButton, test } from './support/fixtures';
import { getRow, swipeRowLeft } from './support/ledgerActions';

test.beforeEach(({ page }) => page.goto('/transactions?sample=household&today=2027-01-09'));

test('undo restores a row that was deleted with a swipe', async ({ page }) => {
  const row = getRow(page, 'SQ *PAPER & INK');
  await swipeRowLeft(page, row);
  await getButton(page, 'Delete').click();
  await row.waitFor({ state: 'hidden' });

  await getButton(page, 'Undo').click();

  await expect(row).toBeVisible();
});

test('the swipe actions belong to the row that was swiped last', async ({ page }) => {
  await swipeRowLeft(page, getRow(page, 'Megamart'));
  await swipeRowLeft(page, getRow(page, 'SQ *PAPER & INK'));

  await getButton(page, 'Edit').click();

  await expect(page.getByLabel('Payee', { exact: true })).toHaveValue('SQ *PAPER & INK');
});

test('scrolling loads later pages', async ({ page }) => {
  await getRow(page, 'Megamart').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: /Oct \d+, 2026/ }).first()).toBeVisible({
      timeout: 500,
    });
  }).toPass({ intervals: [0] });
});
