import { screen } from '@testing-library/react-native';
import { getAppEnvironment } from '@/lib/services/app/getAppEnvironment';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDependencies } from '@/test/testDependencies';

const BILLING_REQUESTS = ['getPrice', 'purchasePremium', 'restore', 'isPremium'] as const;

it('check 1: onboarding leads to the empty Accounts screen without a network call', async () => {
  const dependencies = createTestDependencies();
  const networkSpies: jest.SpyInstance[] = [
    jest.spyOn(globalThis, 'fetch'),
    ...BILLING_REQUESTS.map((methodName) => jest.spyOn(dependencies.billing, methodName)),
  ];
  renderApp(dependencies);

  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Start budgeting');

  expect(await screen.findByRole('button', { name: 'Add your first account' })).toBeOnTheScreen();
  expect(networkSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('preselects the currency of the device', async () => {
  renderApp(createTestDependencies({ locale: { currencyCode: 'SEK' } }));

  await pressButton('Get started');

  expect(await screen.findByRole('radio', { name: 'Swedish Krona' })).toBeChecked();
});

it('saves a currency that was found by its country', async () => {
  const dependencies = createTestDependencies();
  renderApp(dependencies);

  await pressButton('Get started');
  await enterText('Search currency or country', 'japan');
  await pressControl('radio', 'Yen');
  await pressButton('Continue');
  await pressButton('Start budgeting');
  await screen.findByRole('heading', { name: 'Accounts' });

  expect((await getAppEnvironment(dependencies)).settings.currency).toBe('JPY');
});
