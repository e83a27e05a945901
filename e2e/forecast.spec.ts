import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { getBoundingBox } from './support/ledgerActions';

const DRAG_STEP_COUNT = 10;

test.use({ hasTouch: true });

test.beforeEach(({ page }) => page.goto('/forecast?sample=household&today=2027-01-09'));

/** Drags a finger from the center of the chart, and leaves it on the screen. */
async function dragOnChart(page: Page, offset: { x: number; y: number }) {
  await page.getByText('Dec', { exact: true }).waitFor(); // The labels appear once the chart is measured.
  const box = await getBoundingBox(page.getByRole('slider'));
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (offset.x * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (offset.y * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
}

test('a horizontal drag on the chart shows the day under the finger', async ({ page }) => {
  await dragOnChart(page, { x: 150, y: 0 });

  await expect(page.getByRole('slider')).toContainText('Sun, Jan 9, 2028');
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await dragOnChart(page, { x: 0, y: -200 });

  await expect(page.getByRole('radio', { name: 'All accounts' })).not.toBeInViewport();
});
