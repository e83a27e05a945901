import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, test } from './support/fixtures';
import { getBoundingBox, LONG_PRESS_DELAY_MS } from './support/ledgerActions';

const STARTER_BUDGET_URL = '/budget?sample=starter&today=2027-01-09';
/** react-native-sortables ignores a press until 100 ms after it has measured a new list. */
const LIST_LAYOUT_DELAY_MS = 1500;

async function getCenter(locator: Locator) {
  const box = await getBoundingBox(locator);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, height: box.height };
}

/** Holds the upper part of `source` and releases it over the lower part of `target`. */
async function dragBelow(page: Page, source: Locator, target: Locator) {
  await source.hover({ position: { x: 10, y: 10 } });
  await page.waitForTimeout(LIST_LAYOUT_DELAY_MS);
  const start = await getCenter(source);
  const end = await getCenter(target);
  await page.mouse.move(start.x, start.y - start.height / 4);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DELAY_MS);
  await page.mouse.move(end.x, end.y + end.height / 4, { steps: 12 });
  // The list reorders on a later animation frame, and an earlier release cancels the move.
  await expect.poll(async () => (await getCenter(target)).y).toBeLessThan(end.y - 1);
  await page.mouse.up();
}

test('Next on the keypad saves the amount and edits the following category', async ({ page }) => {
  await page.goto(STARTER_BUDGET_URL);

  await getButton(page, /^Assigned to Housing/).click();
  for (const key of ['9', '00', 'Decimal point', '5', 'Next']) await getButton(page, key).click();

  await expect(getButton(page, 'Assigned to Housing, $900.50')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Assigned to Groceries' })).toBeFocused();
});

test('the edited row stays visible on a small phone while Enter moves down', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(STARTER_BUDGET_URL);

  await getButton(page, /^Assigned to Transport/).click();
  // A negative amount overspends the row, which increases its height after the focus has moved.
  for (const name of ['Transport', 'Health', 'Insurance', 'Eating out'])
    await page.getByRole('textbox', { name: `Assigned to ${name}` }).pressSequentially('-5\n');
  await getButton(page, 'Cover overspending in Eating out').waitFor();

  await expect(page.getByRole('textbox', { name: 'Assigned to Shopping' })).toBeInViewport({
    ratio: 1,
  });
});

test('a dragged category keeps its new position after a reload', async ({ page }) => {
  await page.goto(STARTER_BUDGET_URL);
  const rows = getButton(page, / details$/);

  await dragBelow(page, getButton(page, 'Housing details'), getButton(page, 'Groceries details'));
  await expect(rows.nth(1)).toHaveAccessibleName('Housing details');
  await page.reload();

  await expect(rows.nth(1)).toHaveAccessibleName('Housing details');
});

test('a dragged group is saved in its new position', async ({ page }) => {
  await page.goto('/categories?sample=starter&today=2027-01-09');
  await getButton(page, 'Edit groups').click();

  await dragBelow(page, getButton(page, 'Reorder Needs'), getButton(page, 'Reorder Wants'));
  await expect(page.getByLabel('Name of group 1')).toHaveValue('Wants');
  await getButton(page, 'Save groups').click();

  const groupHeadings = page.getByRole('heading', { name: /Needs|Wants|Savings/ });
  await expect(groupHeadings).toHaveText(['Wants', 'Needs', 'Savings']);
});
