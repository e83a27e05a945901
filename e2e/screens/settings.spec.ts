import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { buildBackupFile, HEADER_LENGTH, invertByte } from '@/test/backupFiles';
import { getButton } from '../support/fixtures';
import { chooseFile } from '../support/formActions';
import { test } from '../support/screenTest';

const SETTINGS_URL = '/settings?today=2027-01-09';
const OTHER_RECOVERY_CODE = '008J-4CT4-ANK7-F24S-NAXW-SQFE-ZY20-EXCV';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

function chooseBackup(page: Page, bytes: Uint8Array) {
  const name = 'tallyfern-backup-2027-01-09.tallyfern';
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  return chooseFile(page, /^Choose (a backup|another) file/, file);
}

async function chooseCurrency(page: Page, currency: string) {
  await getButton(page, /^Currency/).click();
  await page.getByRole('searchbox').fill(currency);
  await page.getByRole('radio', { name: currency }).first().click();
}

async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await getButton(page, 'Unlock backup').click();
}

test('settings, currency change, export and the privacy note work', async ({
  page,
  captureState,
}) => {
  await page.goto(`${SETTINGS_URL}&sample=household&notifications=denied`);
  await getButton(page, /^Notifications are blocked/).scrollIntoViewIfNeeded();
  await captureState('settings-main');

  await getButton(page, /^Currency/).click();
  await captureState('settings-currency-picker');
  await page.getByRole('radio', { name: 'Euro' }).click();
  await captureState('settings-currency-exact');
  await getButton(page, 'Cancel').click();
  await chooseCurrency(page, 'JPY');
  await getButton(page, 'Round and switch').waitFor();
  await captureState('settings-currency-rounded');
  await getButton(page, 'Round and switch').click();

  expect(String(await downloadFile(page, /^Export transactions/))).toMatch(/,-\d+,JPY,/);
  expect(String(await downloadFile(page, /^Export all data/))).toContain('transactions.csv');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureState('settings-main-end');

  await getButton(page, /^Privacy note/).click();
  await captureState('settings-privacy');
});

test('an encrypted backup restores the ledger after an erase', async ({ page, captureState }) => {
  await page.goto('/?today=2027-01-09&sample=household');
  const accountRow = getButton(page, /projected for/).first();
  const expectedText = await accountRow.innerText();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Erase all data/).click();
  await captureState('settings-erase');

  await getButton(page, 'Back up first').click();
  await captureState('settings-backup');
  await page.getByRole('switch', { name: 'Lock with a code' }).click();
  await captureState('settings-backup-code');
  await getButton(page, 'Copy code').click();
  await page.getByText('Code copied').waitFor();
  const recoveryCode = await page.evaluate(() => navigator.clipboard.readText());
  const backupFile = await downloadFile(page, 'Save backup file');
  await captureState('settings-backup-question');
  await getButton(page, 'Yes, I saved both').click();
  await getButton(page, /Last backup today/).waitFor();

  await getButton(page, /^Erase all data/).click();
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, 'Erase everything').click();
  await getButton(page, 'Restore from a backup').click();
  await captureState('settings-restore');

  await chooseBackup(page, backupFile);
  await submitCode(page, OTHER_RECOVERY_CODE);
  await page.getByText('belongs to a different backup').waitFor();
  await captureState('settings-restore-code');
  await submitCode(page, recoveryCode.toLowerCase().replaceAll('-', ' '));
  await getButton(page, 'Restore this backup').waitFor();
  await captureState('settings-restore-review');
  await getButton(page, 'Restore this backup').click();

  await expect(accountRow).toHaveText(expectedText, { useInnerText: true });
});

test('restore names each problem, and replaces a ledger only after confirmation', async ({
  page,
  captureState,
}) => {
  await page.goto(`${SETTINGS_URL}&sample=starter`);
  await getButton(page, /^Allow notifications/).scrollIntoViewIfNeeded();
  await captureState('settings-main-permission');
  await getButton(page, /^Back up/).click();
  const backupFile = await downloadFile(page, 'Save backup file');
  await getButton(page, 'Yes, I saved it').click();
  await getButton(page, /^Restore/).click();

  const filesByTitle = {
    'That isn’t a backup': Buffer.from('Date,Payee,Amount'),
    'That backup is damaged': invertByte(backupFile, HEADER_LENGTH),
    'Update Tallyfern first': buildBackupFile('', 2),
    'That file is too large': buildBackupFile(' '.repeat(17_000_000)),
    'That backup is incomplete': backupFile.subarray(0, -1),
  };
  for (const [title, bytes] of Object.entries(filesByTitle)) {
    await chooseBackup(page, bytes);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
  await captureState('settings-restore-refused');

  await chooseBackup(page, backupFile);
  await getButton(page, 'Restore this backup').click();
  await captureState('settings-restore-replace');
  await getButton(page, 'Replace and restore').click();
  await expect(getButton(page, 'Add your first account')).toBeVisible();
});

test('long names and large amounts fit @layout', async ({ page, captureState }) => {
  await page.goto(`${SETTINGS_URL}&sample=extreme`);
  await chooseCurrency(page, 'JPY');
  await getButton(page, 'Round and switch').waitFor();
  await captureState('settings-extreme-rounded');

  await getButton(page, 'Back up first').click();
  const backupFile = await downloadFile(page, 'Save backup file');
  await getButton(page, 'Yes, I saved it').click();
  await getButton(page, /^Export all data/).scrollIntoViewIfNeeded();
  await captureState('settings-main-backed-up');
  await getButton(page, /^Restore/).click();
  await chooseBackup(page, backupFile);
  await getButton(page, 'Restore this backup').waitFor();
  await captureState('settings-extreme-review');
});

test('a currency change above the amount limit is refused @layout', async ({
  page,
  captureState,
}) => {
  await page.goto(`${SETTINGS_URL}&sample=extreme&currency=JPY`);
  await chooseCurrency(page, 'KWD');
  await getButton(page, 'Choose another currency').waitFor();
  await captureState('settings-extreme-too-large');
});
