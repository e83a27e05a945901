import { expect, type Page } from '@playwright/test';
import { enterFields, getField, openQuickEntry } from './support/entryActions';
import { getButton, openTab, test } from './support/fixtures';
import { getRow } from './support/ledgerActions';

const FIELD_LABELS = ['Amount', 'Payee', 'Category', 'Date', 'Account', 'Memo'];

async function openTransactions(page: Page) {
  await getButton(page, 'Close').click();
  await openTab(page, 'Transactions');
}

test('consecutive expenses are entered with only the keyboard', async ({ page }) => {
  await openQuickEntry(page, 'sample=household');

  await enterFields(page, ['45.50', 'mega', 'shop', 'y', 'wal', 'Lamp']);
  await expect(page.getByLabel('Saved Megamart, −$45.50')).toBeVisible();
  await enterFields(page, ['7,85', 'Kiosk', 'fun', '', 'che', '']);
  await expect(page.getByLabel('Saved Kiosk, −$7.85')).toBeVisible();

  await openTransactions(page);
  await expect(getRow(page, 'Megamart, −$45.50')).toHaveAccessibleName(/Shopping, Wallet/);
  await expect(getRow(page, 'Kiosk, −$7.85')).toHaveAccessibleName(/Fun, Checking/);
});

test('Next gives a blank split part the remainder', async ({ page }) => {
  await openQuickEntry(page, 'sample=household');

  await enterFields(page, ['30', 'Kiosk', 'split', 'gro', '7,85', 'fun', '']);

  await expect(getField(page, 'Part 2 amount')).toHaveValue('22.15');
});

test('a small phone keeps the focused field and Save in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openQuickEntry(page, 'sample=household');

  for (const label of FIELD_LABELS) {
    await expect(getField(page, label)).toBeFocused();
    await expect(getField(page, label)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Next').click();
  }
});
