import type { Page } from '@playwright/test';

const KEY_DELAY_MS = 30;

/** A field's accessible name is its label, followed by its selection if it has one. */
export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: new RegExp(`^${label}(,|$)`) });
}

/** Types each text into the focused field, and presses Enter after it. */
export async function enterFields(page: Page, texts: string[]) {
  for (const text of texts) {
    await page.keyboard.type(text, { delay: KEY_DELAY_MS });
    await page.keyboard.press('Enter', { delay: KEY_DELAY_MS });
  }
}

export async function openQuickEntry(page: Page, parameters: string) {
  await page.goto(`/quick-entry?today=2027-01-09&${parameters}`);
  await getField(page, 'Amount').waitFor();
}
