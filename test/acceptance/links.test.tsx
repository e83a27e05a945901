import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { renderApp } from '@/test/renderApp';
import { createTestDependencies, createTestLedger } from '@/test/testDependencies';

/** Every route file except layouts, special routes and the two that work without a ledger. */
const LEDGER_URLS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx'))
  .map((filePath) => basename(filePath, '.tsx'))
  .filter((routeName) => !/^([_+]|onboarding$|restore$)/.test(routeName))
  .map((routeName) => (routeName === 'index' ? '/' : `/${routeName}`));

it.each(LEDGER_URLS)('opens onboarding for a link to %s on a fresh install', async (url) => {
  renderApp(createTestDependencies(), url);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('ignores the invalid dates of a link to Activity', async () => {
  renderApp(await createTestLedger(), '/activity?startDate=yesterday&endDate=2027-02-31');

  expect(await screen.findByText('All time')).toBeOnTheScreen();
});

it.each([
  ['/reconcile', 'Account not found'],
  ['/category-detail', 'This category is gone'],
])('shows the not-found state for a link to %s without an id', async (url, expectedTitle) => {
  renderApp(await createTestLedger(), url);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
