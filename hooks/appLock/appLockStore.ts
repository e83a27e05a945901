import { Keyboard, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@/lib/services/ports/deviceAuthentication';

type AppLockState = {
  isLocked: boolean;
  /** False in the background, in the iOS app switcher and behind a system prompt. */
  isAppActive: boolean;
  isPromptVisible: boolean;
  /** Whether the next activation opens the prompt without a tap. */
  isPromptDue: boolean;
};

/** Has an effect only while `Settings.isAppLockEnabled` is set. */
export const useAppLockStore = create<AppLockState>(() => ({
  isLocked: true,
  isAppActive: true,
  isPromptVisible: false,
  isPromptDue: true,
}));

/** Opens the system prompt, and unlocks when it succeeds or the device has no passcode. */
export async function unlockApp(
  deviceAuthentication: DeviceAuthentication,
  promptMessage = 'Unlock Tallyfern',
): Promise<AuthenticationResult> {
  if (useAppLockStore.getState().isPromptVisible) return 'failed';
  useAppLockStore.setState({ isPromptVisible: true, isPromptDue: false });
  const result = await deviceAuthentication.authenticateUser(promptMessage);
  useAppLockStore.setState(({ isLocked }) => ({
    isPromptVisible: false,
    isLocked: isLocked && result === 'failed',
  }));
  return result;
}

export function applyAppState(
  deviceAuthentication: DeviceAuthentication,
  appState: AppStateStatus,
): void {
  const { isPromptVisible, isPromptDue } = useAppLockStore.getState();
  useAppLockStore.setState({ isAppActive: appState === 'active' });
  if (appState === 'background') {
    Keyboard.dismiss();
    // Android's passcode screen sends the app to the background. Prompting again would loop.
    useAppLockStore.setState({ isLocked: true, isPromptDue: !isPromptVisible });
  }
  if (appState === 'active' && isPromptDue) void unlockApp(deviceAuthentication);
}
