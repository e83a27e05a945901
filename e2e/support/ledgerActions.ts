import type { Locator, Page } from '@playwright/test';

export const LONG_PRESS_DELAY_MS = 900;

/** Returns the first account or transaction row whose title is `title`. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` }).first();
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} has no bounding box`);
  return box;
}

export async function swipeRowLeft(page: Page, row: Locator) {
  await row.hover(); // Waits until the row is stable, and moves the pointer to its center.
  const box = await getBoundingBox(row);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

export function longPressRow(row: Locator) {
  return row.click({ delay: LONG_PRESS_DELAY_MS });
}
