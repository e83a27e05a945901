import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { THEMES } from '@/constants/colors';
import { renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

// The Jest preset fixes useColorScheme to "light". The real hook listens to this native module.
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: { getColorScheme: () => 'dark', addListener: jest.fn(), removeListeners: jest.fn() },
}));

it('check 12: the appearance follows the system from dark to light without a restart', async () => {
  renderApp(await createTestLedger());
  const title = await screen.findByRole('heading', { name: 'Accounts' });
  expect(title).toHaveStyle({ color: THEMES.dark.text });

  act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme: 'light' }));

  expect(title).toHaveStyle({ color: THEMES.light.text });
});
