import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test as baseTest } from './fixtures';

type Fixtures = {
  /** Set by `npm run screenshots`. */
  screenshotDirectory: string | undefined;
  /** Scans the visible state for accessibility faults, or saves it under `screenshotDirectory`. */
  captureState: (stateName: string) => Promise<void>;
};

const RENDER_DELAY_MS = 400;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The document and keyboard scrolling belong to the browser, and do not exist on a phone.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const test = baseTest.extend<Fixtures>({
  screenshotDirectory: [undefined, { option: true }],
  captureState: async ({ page, screenshotDirectory }, runTest) => {
    await runTest(async (stateName) => {
      // Skia draws after layout, which no locator can wait for.
      await page.waitForTimeout(RENDER_DELAY_MS);
      if (screenshotDirectory)
        await page.screenshot({ path: `${screenshotDirectory}/${stateName}.png` });
      else expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
    });
  },
});
