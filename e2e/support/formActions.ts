import type { Page } from '@playwright/test';
import { getButton } from './fixtures';

type FilePayload = { name: string; mimeType: string; buffer: Buffer };

/** Chooses the option of the topmost sheet or dialog whose name matches `name`. */
export function chooseOption(page: Page, name: string | RegExp, { exact = false } = {}) {
  return page.getByRole('radio', { name, exact }).last().click();
}

export async function chooseFile(page: Page, buttonName: string | RegExp, file: FilePayload) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(file);
}

export function chooseStatement(
  page: Page,
  content: string | Buffer,
  name = 'statement-january.csv',
) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFile(page, /^Choose (a CSV|another) file/, file);
}

/** Submits the open account sheet with the name "Checking". */
export async function saveCheckingAccount(page: Page, openingBalance: string, minimumBalance = '') {
  await page.getByRole('textbox', { name: 'Name' }).fill('Checking');
  await page.getByRole('textbox', { name: 'Opening balance' }).fill(openingBalance);
  await page.getByRole('textbox', { name: 'Minimum balance' }).fill(minimumBalance);
  await getButton(page, 'Save account').click();
}

/** Starts on the Categories screen. */
export async function addCategory(page: Page, name: string) {
  await getButton(page, 'Add category').click();
  await page.getByLabel('Name').fill(name);
  await getButton(page, 'Save category').click();
}
