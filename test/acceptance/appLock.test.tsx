import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppLoader } from '@/components/app/AppLoader';
import { AppLock } from '@/components/appLock/AppLock';
import { AppLockRow } from '@/components/appLock/AppLockRow';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Text } from '@/components/ui/text/Text';
import { ServicesProvider } from '@/hooks/app/ServicesProvider';
import { emitAppStates, installFakeAppState } from '@/test/doubles/fakeAppState';
import { enterText, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';

const LOCKED_TITLE = 'Tallyfern is locked';

const createLockedLedger = () => createTestLedger({ settings: { isAppLockEnabled: true } });
const findAccountsHeading = () => screen.findByRole('heading', { name: 'Accounts' });
const queryAccountsHeading = () => screen.queryByRole('heading', { name: 'Accounts' });

function renderInsideAppLock(dependencies: TestDependencies, content: ReactNode) {
  renderRouter({
    index: () => (
      <ServicesProvider dependencies={dependencies}>
        <AppLoader>
          <AppLock>{content}</AppLock>
        </AppLoader>
      </ServicesProvider>
    ),
  });
}

beforeEach(installFakeAppState);

it('hides the ledger at launch when authentication fails', async () => {
  const dependencies = await createLockedLedger();
  dependencies.deviceAuthentication.result = 'failed';

  renderApp(dependencies);

  await screen.findByText(LOCKED_TITLE);
  expect(queryAccountsHeading()).toBeNull();
});

it('opens on a device whose passcode was removed', async () => {
  const dependencies = await createLockedLedger();
  dependencies.deviceAuthentication.result = 'unavailable';

  renderApp(dependencies);

  expect(await findAccountsHeading()).toBeOnTheScreen();
});

it('hides the ledger in the app switcher', async () => {
  const dependencies = await createLockedLedger();
  renderApp(dependencies);
  await findAccountsHeading();

  await emitAppStates('inactive');

  expect(queryAccountsHeading()).toBeNull();
});

it('blocks the app switcher’s screenshot while the lock is on', async () => {
  const dependencies = await createLockedLedger();

  renderApp(dependencies);
  await findAccountsHeading();

  expect(dependencies.deviceAuthentication.isAppSwitcherProtected).toBe(true);
});

it('preserves typed input through a lock after the background', async () => {
  const dependencies = await createLockedLedger();
  renderApp(dependencies, '/account');
  await enterText('Name', 'Checking');
  dependencies.deviceAuthentication.result = 'failed';
  await emitAppStates('background', 'active');
  dependencies.deviceAuthentication.result = 'success';

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));

  expect(await screen.findByDisplayValue('Checking')).toBeOnTheScreen();
});

it.each(['inactive', 'background'] as const)(
  'does not prompt again after a canceled prompt that made the app %s',
  async (promptAppState) => {
    const dependencies = await createLockedLedger();
    let cancelPrompt = () => {};
    const authenticateUser = jest
      .spyOn(dependencies.deviceAuthentication, 'authenticateUser')
      .mockImplementation(() => new Promise((resolve) => (cancelPrompt = () => resolve('failed'))));
    renderApp(dependencies);
    await screen.findByText(LOCKED_TITLE);

    await emitAppStates(promptAppState);
    await act(async () => cancelPrompt());
    await emitAppStates('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  },
);

it.each([
  { outcome: 'stays unlocked', minuteCount: 1, promptCount: 0 },
  { outcome: 'locks', minuteCount: 3, promptCount: 1 },
])(
  '$outcome after $minuteCount min in the Android file picker',
  async ({ minuteCount, promptCount }) => {
    const dependencies = await createLockedLedger();
    renderApp(dependencies);
    await findAccountsHeading();
    const authenticateUser = jest.spyOn(dependencies.deviceAuthentication, 'authenticateUser');
    jest.spyOn(dependencies.deviceAuthentication, 'isAwaitingActivity').mockReturnValue(true);

    await emitAppStates('background');
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    await emitAppStates('active');

    expect(authenticateUser).toHaveBeenCalledTimes(promptCount);
  },
);

it('does not open a dialog above the lock screen', async () => {
  const dependencies = await createLockedLedger();
  dependencies.deviceAuthentication.result = 'failed';

  renderInsideAppLock(
    dependencies,
    <Dialog label="Restore" onClose={jest.fn()}>
      <Text>Dialog content</Text>
    </Dialog>,
  );

  await screen.findByText(LOCKED_TITLE);
  expect(screen.queryByText('Dialog content', { includeHiddenElements: true })).toBeNull();
});

describe('AppLockRow', () => {
  it('turns the lock on with a single prompt', async () => {
    const dependencies = await createTestLedger();
    const authenticateUser = jest.spyOn(dependencies.deviceAuthentication, 'authenticateUser');
    renderInsideAppLock(dependencies, <AppLockRow />);

    await pressControl('switch', /App lock/);

    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it.each(['failed', 'unavailable'] as const)(
    'leaves the lock off when authentication is %s',
    async (result) => {
      const dependencies = await createTestLedger();
      dependencies.deviceAuthentication.result = result;
      renderInsideAppLock(dependencies, <AppLockRow />);

      await pressControl('switch', /App lock/);
      await act(() => jest.advanceTimersByTimeAsync(1000));

      expect(screen.getByRole('switch')).not.toBeChecked();
    },
  );
});
