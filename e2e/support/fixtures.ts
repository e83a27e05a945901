import { test as baseTest, expect, type Page } from '@playwright/test';

/** Fails each test that logs an error or sends a request outside the preview's origin. */
export const test = baseTest.extend<{ pageMonitor: void }>({
  pageMonitor: [
    async ({ page, baseURL }, runTest) => {
      const errors: string[] = [];
      const externalUrls: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      page.context().on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') externalUrls.push(request.url());
      });
      // Against a dev server, an edit must not reload the page during a test.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);

      await runTest();

      expect(errors).toEqual([]);
      expect(externalUrls).toEqual([]);
    },
    { auto: true },
  ],
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
