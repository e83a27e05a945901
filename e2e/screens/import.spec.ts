import { expect, type Page } from '@playwright/test';
import { getButton } from '../support/fixtures';
import { chooseStatement } from '../support/formActions';
import { test } from '../support/screenTest';

const HOUSEHOLD_QUERY = '?sample=household&today=2027-01-09';

/** Its dates are valid in both orders. */
const AMBIGUOUS_CSV = `Posted,Description,Amount
01/02/2027,MEGAMART #0412,-86.22
01/02/2027,BEAN CART,-4.50
01/02/2027,METRO,-2.80`;

const STATEMENT_CSV = `Posted,Description,Amount,Running balance
12/28/2026,BEAN CART 2231,-4.50,2995.50
12/29/2026,MEGAMART #0412,-54.18,2941.32
13/45/2026,HILLTOP FUEL 88104,-41.07,
01/04/2027,OAK PROPERTY ACH,-1450.00,1491.32
01/04/2027,SQ *WILLOW FLORIST,-28.00,1463.32
01/05/2027,MAPLE PHARMACY #77,0.00,1463.32
01/07/2027,GARAGE SALE DEPOSIT,120.00,1583.32
01/08/2027,CARD CREDIT MOVED,23.99,1607.31`;

async function changeMapping(page: Page, fieldName: string, optionName: string) {
  await getButton(page, fieldName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function showReview(page: Page) {
  await getButton(page, /^Review \d+/).click();
  await page.getByRole('heading', { name: 'Review' }).waitFor();
}

async function confirmImport(page: Page) {
  await getButton(page, /^Import \d+/).click();
  await getButton(page, 'See transactions').waitFor();
}

async function startNextImport(page: Page) {
  await getButton(page, 'Done').click();
  await getButton(page, /^Import/)
    .first()
    .click();
}

test('a first import is accessible', async ({ page, captureState }) => {
  await page.goto(`/import${HOUSEHOLD_QUERY}`);
  await getButton(page, 'Choose a CSV file').waitFor();
  await captureState('import-file');

  await chooseStatement(page, '%PDF-1.7', 'statement.pdf');
  await captureState('import-file-error');

  await chooseStatement(page, STATEMENT_CSV);
  await getButton(page, 'More options').waitFor();
  await captureState('import-mapping');

  await getButton(page, 'More options').click();
  await getButton(page, 'Amount, Amount').click();
  await captureState('import-mapping-column');

  await getButton(page, 'Close').click();
  await page.getByLabel('Bank name').fill('');
  await getButton(page, /^Review \d+/).click();
  await expect(page.getByText('Enter a name.')).toBeInViewport();
  await captureState('import-mapping-name-error');

  await page.getByLabel('Bank name').fill('Harbor Bank');
  await showReview(page);
  await captureState('import-review-differs');

  await getButton(page, /See why/).click();
  await captureState('import-review-skipped');

  await getButton(page, 'Close').click();
  await page.getByRole('switch', { name: /from your bank/ }).click();
  await getButton(page, /^Transfer from/).click();
  await getButton(page, /^Category of SQ/).click();
  await captureState('import-review-category');

  await page.getByRole('radio', { name: 'Groceries' }).click();
  await page.getByRole('checkbox', { name: /^GARAGE SALE/ }).click();
  await getButton(page, /Not the same$/).click();
  await captureState('import-review-rows');

  await getButton(page, /^Same as Rent/).click();
  await getButton(page, 'Back').click();
  await showReview(page);

  await getButton(page, 'Cancel import').click();
  await captureState('import-review-discard');

  await getButton(page, 'Keep going').click();
  await confirmImport(page);
  await expect(page.getByText('4 imported, 4 skipped')).toBeVisible();
  await captureState('import-result');

  await getButton(page, 'See transactions').click();
  await expect(page).toHaveURL(/\/transactions\?accountId=/);
});

test('later imports, saved banks and the history are accessible', async ({
  page,
  captureState,
}) => {
  await page.goto(`/import${HOUSEHOLD_QUERY}&statement=sample`);
  await getButton(page, 'Choose a CSV file').click();
  await showReview(page);
  await captureState('import-review-matches');

  await confirmImport(page);
  await startNextImport(page);
  await captureState('import-file-returning');

  await getButton(page, /Saved banks/).click();
  await captureState('import-banks');
  await getButton(page, 'Back').click();

  await getButton(page, /Import history/).click();
  await captureState('import-history');
  await getButton(page, /Undo/).click();
  await captureState('import-history-undo');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Choose a CSV file').click();
  await getButton(page, 'Finish with nothing new').waitFor();
  await captureState('import-review-duplicates');

  await page.goto('/banks?today=2027-01-09');
  await getButton(page, /Imports into Checking/).click();
  await captureState('import-banks-edit');
  await getButton(page, 'Delete').click();
  await captureState('import-banks-delete');
  await getButton(page, 'Delete bank').click();
  await expect(page.getByText('No banks yet')).toBeVisible();
});

test('the questions and warnings are accessible', async ({ page, captureState }) => {
  await page.goto(`/import${HOUSEHOLD_QUERY}`);
  await chooseStatement(page, AMBIGUOUS_CSV);
  await page.getByText('Which date is 01/02/2027?').waitFor();
  await captureState('import-question');

  await changeMapping(page, 'Amount, Amount', 'Description');
  await getButton(page, /^Review \d+/).click();
  await page.getByText('No transactions found').waitFor();
  await captureState('import-mapping-no-transactions');

  await getButton(page, 'Close').click();
  await changeMapping(page, 'Amount, Description', 'Amount');
  await changeMapping(page, 'Spending, Has a minus sign', 'Is positive');
  await showReview(page);
  await captureState('import-review-signs');

  await getButton(page, 'Check the columns').click();
  await changeMapping(page, 'Spending, Is positive', 'Has a minus sign');

  await showReview(page);
  await confirmImport(page);
  await startNextImport(page);
  await chooseStatement(
    page,
    Buffer.from('Datum;Empfänger;Betrag\n28.12.2026;Bäckerei;-3,20', 'latin1'),
  );
  await getButton(page, 'Choose encoding').waitFor();
  await captureState('import-question-second-bank');

  await getButton(page, 'Choose encoding').click();
  await captureState('import-question-encoding');
});

test('a large import shows progress and can be canceled', async ({ page, captureState }) => {
  const lines = Array.from({ length: 60_000 }, (_, index) => `2026-12-15,MEGAMART #${index},-1.25`);
  await page.goto(`/import${HOUSEHOLD_QUERY}`);
  await chooseStatement(page, ['Date,Description,Amount', ...lines].join('\n'));
  await showReview(page);

  await getButton(page, /^Import \d+/).click();
  await page.getByRole('progressbar', { name: 'Importing' }).waitFor();
  await captureState('import-progress');
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, /^Import \d+/)).toBeEnabled();
});

test('the empty states are accessible', async ({ page, captureState }) => {
  await page.goto('/banks?sample=starter&today=2027-01-09');
  await page.getByText('No banks yet').waitFor();
  await captureState('import-banks-empty');

  await page.goto('/import-history?today=2027-01-09');
  await page.getByText('No imports yet').waitFor();
  await captureState('import-history-empty');

  await getButton(page, 'Import a statement').click();
  await getButton(page, 'Add an account').waitFor();
  await captureState('import-no-account');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('long names and amounts fit @layout', async ({ page, captureState }) => {
    await page.goto('/import?sample=extreme&today=2027-01-09');
    await chooseStatement(
      page,
      `Booking date of the transaction,Name of the other party,Amount in account currency,Balance
2027-01-07,INTERNATIONAL WIDGET MANUFACTURING COMPANY OF SPRINGFIELD,123456789.12,223456789.12
2027-01-08,GREATER METROPOLITAN PROPERTY MANAGEMENT AND TRUST,-987654321.98,-764197532.86`,
      'Account-statement-0123456789-2027-01-01-to-2027-01-31.csv',
    );
    await getButton(page, 'More options').waitFor();
    await captureState('import-extreme-mapping');

    await showReview(page);
    await captureState('import-extreme-review');
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 600);
    await captureState('import-extreme-rows');

    await confirmImport(page);
    await captureState('import-extreme-result');
  });
});
