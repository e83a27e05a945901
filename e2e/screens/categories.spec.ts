import { getButton } from '../support/fixtures';
import { addCategory } from '../support/formActions';
import { test } from '../support/screenTest';

test('categories and their editor are accessible', async ({ page, captureState }) => {
  await page.goto('/categories?sample=household&today=2027-01-09');
  await getButton(page, /^Utilities/).waitFor();
  await captureState('categories-list');

  await getButton(page, /^Utilities/).click();
  await captureState('categories-edit');

  await getButton(page, /^Icon/).click();
  await captureState('categories-edit-icon');
  await page.getByRole('radio', { name: 'Water' }).click();

  await getButton(page, 'Delete').click();
  await captureState('categories-edit-delete');

  await getButton(page, 'Move to another category').click();
  await page.getByRole('radio', { name: 'Housing' }).click();
  await captureState('categories-edit-merge');
});

test('changing the method is accessible', async ({ page, captureState }) => {
  await page.goto('/method?sample=starter&today=2027-01-09');
  await page.getByRole('radio', { name: /^Custom/ }).click();
  await captureState('categories-method');

  await getButton(page, 'Continue').click();
  await page.getByLabel('Percentage for Needs').fill('60');
  await captureState('categories-method-groups');

  await page.getByLabel('Percentage for Wants').fill('40');
  await getButton(page, 'Continue').click();
  await captureState('categories-method-membership');
});

test('the first category @layout', async ({ page, captureState }) => {
  await page.goto('/categories?sample=empty&today=2027-01-09');
  await getButton(page, 'Add a category').waitFor();
  await captureState('categories-first-empty');

  await getButton(page, 'Add a category').click();
  await getButton(page, 'Save category').click();
  await captureState('categories-first-invalid');

  await page.getByLabel('Name').fill('Pets');
  await getButton(page, 'Save category').click();
  await getButton(page, /^Pets/).click();
  await getButton(page, 'Archive').click();
  await captureState('categories-first-archived');

  await getButton(page, 'Edit groups').click();
  await getButton(page, 'Add group').click();
  await getButton(page, 'Save groups').click();
  await captureState('categories-groups-invalid');
});

test('the free limit @layout', async ({ page, captureState }) => {
  await page.goto('/categories?sample=starter&today=2027-01-09');
  for (const name of ['Pets', 'Gifts', 'Books']) await addCategory(page, name);
  await getButton(page, 'Add category').click();
  await captureState('categories-limit');
});

test('long category and group names @layout', async ({ page, captureState }) => {
  await page.goto('/categories?sample=extreme&method=custom&today=2027-01-09');
  await getButton(page, /^Housing/).waitFor();
  await captureState('categories-extreme');

  await getButton(page, 'Edit groups').click();
  await page.getByLabel(/^Percentage for Needs/).fill('100');
  await captureState('categories-extreme-groups');

  await getButton(page, /^Delete Wants/).click();
  await captureState('categories-extreme-group-deletion');
});

test('categories that fail to load @layout', async ({ page, captureState }) => {
  await page.goto('/categories?sample=starter&today=2027-01-09&database=failingReads');
  await getButton(page, 'Try again').waitFor();
  await captureState('categories-load-error');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('targets in yen @layout', async ({ page, captureState }) => {
    await page.goto(
      '/categories?sample=household&method=fiftyThirtyTwenty&currency=JPY&today=2027-01-09',
    );
    await getButton(page, /^Housing/).waitFor();
    await captureState('categories-yen');

    await getButton(page, /^Housing/).click();
    await captureState('categories-yen-edit');
  });
});
