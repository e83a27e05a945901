import { expect } from '@playwright/test';
import { getButton } from '../support/fixtures';
import { addCategory } from '../support/formActions';
import { test } from '../support/screenTest';

const PREMIUM_URL = '/premium?sample=starter&today=2027-01-09';

const NOTICE_TITLES = {
  cancelled: 'Canceled',
  offline: 'Purchase needs a connection',
  pending: 'Waiting for approval',
  refused: 'That didn’t go through',
  slow: 'Waiting for the store',
};

test('the Premium offer and the owner state are accessible', async ({ page, captureState }) => {
  await page.goto(PREMIUM_URL);
  await getButton(page, 'Unlock for $14.99').waitFor();
  await captureState('premium-offer');

  await getButton(page, 'Restore purchase').click();
  await page.getByText('No purchase to restore').waitFor();
  await captureState('premium-nothing-to-restore');

  await getButton(page, 'Unlock for $14.99').click();
  await getButton(page, 'Done').waitFor();
  await captureState('premium-owner');
});

test('each purchase result is accessible', async ({ page, captureState }) => {
  for (const [result, title] of Object.entries(NOTICE_TITLES)) {
    await page.goto(`${PREMIUM_URL}&billing=${result}`);
    await getButton(page, /^Unlock/).click();
    await page.getByText(title).waitFor();
    await captureState(`premium-result-${result}`);
  }
});

test('an unavailable store is explained @layout', async ({ page, captureState }) => {
  await page.goto(`${PREMIUM_URL}&billing=unavailable`);
  await page.getByText('The store isn’t available').waitFor();
  await captureState('premium-store-unavailable');
});

test('a purchase persists after a restart', async ({ page }) => {
  await page.goto(PREMIUM_URL);
  await getButton(page, /^Unlock/).click();
  await getButton(page, 'Done').waitFor();

  await page.goto('/premium');

  await expect(page.getByText(/It’s all yours/)).toBeVisible();
});

test('the lock screen is accessible', async ({ page, captureState }) => {
  await page.goto('/?sample=household&today=2027-01-09&appLock=on&authentication=failed');
  await getButton(page, 'Unlock').waitFor();
  await captureState('premium-app-lock');
});

test('Premium opens above the sheet of a 16th category @layout', async ({ page, captureState }) => {
  const longName = 'Weekend trips and other small adventures';
  await page.goto('/categories?sample=starter&today=2027-01-09');
  for (const name of ['Books', 'Garden', 'Tools', longName]) await addCategory(page, name);
  await getButton(page, 'Unlock for $14.99').waitFor();
  await captureState('premium-category-limit');

  await getButton(page, 'Unlock for $14.99').click();
  await getButton(page, new RegExp(`^${longName}`)).waitFor();
  await captureState('premium-category-saved');
});
