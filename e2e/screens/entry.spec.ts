import { enterFields, getField, openQuickEntry } from '../support/entryActions';
import { getButton } from '../support/fixtures';
import { chooseOption } from '../support/formActions';
import { getRow } from '../support/ledgerActions';
import { test } from '../support/screenTest';

test('Quick Entry is accessible', async ({ page, captureState }) => {
  await openQuickEntry(page, 'sample=household');
  await captureState('entry-blank');

  await page.keyboard.type('4.50');
  await chooseOption(page, 'Bean Cart');
  await getButton(page, 'Save').click();
  await page.getByRole('status').waitFor();
  await page.keyboard.type('45.50');
  await captureState('entry-saved');

  await enterFields(page, ['', 'Paws & Claws']);
  await captureState('entry-category');

  await enterFields(page, ['Pets', '31/31']);
  await getButton(page, 'Save').click();
  await captureState('entry-errors');

  await getField(page, 'Category').fill('');
  await getButton(page, 'All categories').click();
  await captureState('entry-category-list');

  await chooseOption(page, 'Split');
  await getField(page, 'Date').fill('');
  await getButton(page, 'Calendar').click();
  await captureState('entry-calendar');

  await chooseOption(page, 'January 5, 2027');
  await getField(page, 'Part 1 category').click();
  await enterFields(page, ['gro', '20', 'shop']);
  await captureState('entry-split');

  await getField(page, 'Category').fill('transfer');
  await chooseOption(page, 'Transfer');
  await captureState('entry-transfer');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureState('entry-discard');
});

test('the transaction editor is accessible', async ({ page, captureState }) => {
  await page.goto('/transactions?sample=household&today=2027-01-09');
  await getRow(page, 'Megamart, −$86.22').click();
  await getField(page, 'Part 1 amount').waitFor();
  await captureState('entry-editor-split');

  await getButton(page, 'Remove part 2').click();
  await getField(page, 'Date').click();
  await enterFields(page, ['1/1/25']);
  await page.getByRole('switch').click();
  await captureState('entry-editor-opening-balance');
});

test('Quick Entry without an account leads to adding one', async ({ page, captureState }) => {
  await page.goto('/quick-entry?sample=starter&today=2027-01-09');
  await getButton(page, 'Add an account').waitFor();
  await captureState('entry-no-account');

  await getButton(page, 'Add an account').click();
  await getField(page, 'Name').fill('Checking');
  await getButton(page, 'Save account').click();
  await getButton(page, 'Save').click();
  await captureState('entry-no-amount');

  await page.goto('/quick-entry?transactionId=missing');
  await getButton(page, 'Go back').waitFor();
  await captureState('entry-not-found');
});

test('Quick Entry fits long names and large amounts @layout', async ({ page, captureState }) => {
  await openQuickEntry(page, 'sample=extreme');
  await page.keyboard.type('987654321.99');
  await chooseOption(page, 'Bean Cart');
  await captureState('entry-extreme');

  await getButton(page, 'Save').click();
  await captureState('entry-extreme-saved');

  await enterFields(page, ['987654321.99', 'mega', 'split', '', '123456789.99', 'shop']);
  await captureState('entry-extreme-split');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('Quick Entry suggests for each field in German @layout', async ({ page, captureState }) => {
    await openQuickEntry(page, 'sample=household&currency=EUR');
    await enterFields(page, ['1900,5']);
    await page.keyboard.type('ac');
    await captureState('entry-german-payee');

    await enterFields(page, ['', '']);
    await page.keyboard.type('3.1.');
    await captureState('entry-german-date');

    await enterFields(page, ['', '']);
    await captureState('entry-german-memo');
  });
});
