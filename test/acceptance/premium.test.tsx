import { act, screen, waitFor } from '@testing-library/react-native';
import { requestPremium } from '@/hooks/premium/requestPremium';
import { emitAppStates, installFakeAppState } from '@/test/doubles/fakeAppState';
import { pressButton, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

const PURCHASE_LABEL = 'Unlock for $14.99';
const OWNER_HEADLINE = /It’s all yours/;

async function renderRequestedPremium() {
  renderApp(await createTestLedger());
  await screen.findByRole('heading', { name: 'Accounts' });
  const onResolved = jest.fn();
  act(() => void requestPremium({ kind: 'secondBank' }).then(onResolved));
  await screen.findByText(/import from another bank/);
  return onResolved;
}

beforeEach(installFakeAppState);

it('makes no billing call until Premium opens', async () => {
  const dependencies = await createTestLedger();
  renderApp(dependencies);
  await screen.findByRole('heading', { name: 'Accounts' });

  await emitAppStates('background', 'active');

  expect(dependencies.billing.callCount).toBe(0);
});

it('resolves a request to true after a purchase', async () => {
  const onResolved = await renderRequestedPremium();

  await pressButton(PURCHASE_LABEL);

  await waitFor(() => expect(onResolved).toHaveBeenCalledWith(true));
});

it('resolves a request to false when the screen is closed', async () => {
  const onResolved = await renderRequestedPremium();

  await pressButton('Close');

  await waitFor(() => expect(onResolved).toHaveBeenCalledWith(false));
});

it('reports that a purchase needs a connection when offline', async () => {
  const dependencies = await createTestLedger();
  renderApp(dependencies, '/premium');
  await screen.findByText(PURCHASE_LABEL);
  dependencies.billing.result = 'offline';

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText('Purchase needs a connection')).toBeOnTheScreen();
});

it('unlocks when a pending purchase is approved', async () => {
  const dependencies = await createTestLedger();
  dependencies.billing.result = 'pending';
  renderApp(dependencies, '/premium');
  await pressButton(PURCHASE_LABEL);
  await screen.findByText('Waiting for approval');

  dependencies.billing.emitEntitlement('owned');

  expect(await screen.findByText(OWNER_HEADLINE)).toBeOnTheScreen();
});

it('offers Premium again when a foreground finds a lapse', async () => {
  const dependencies = await createTestLedger({ settings: { premium: true } });
  renderApp(dependencies, '/premium');
  await screen.findByText(OWNER_HEADLINE);
  dependencies.billing.entitlement = 'notOwned';

  await emitAppStates('background', 'active');

  expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
});
