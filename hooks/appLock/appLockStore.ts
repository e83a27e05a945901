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
  /** When an activity that the app started sent it to the background, in epoch milliseconds. */
  activityStartTime?: number;
};

/** The app locks after this time in a picker or share sheet, which the user may have left. */
const ACTIVITY_TIMEOUT_MS = 120_000;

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

function enterBackground(deviceAuthentication: DeviceAuthentication) {
  Keyboard.dismiss();
  if (deviceAuthentication.isAwaitingActivity()) {
    // Not performance.now, which stops while the device sleeps.
    useAppLockStore.setState({ activityStartTime: Date.now() });
    return;
  }
  // Android's passcode screen sends the app to the background. Prompting again would loop.
  const { isPromptVisible } = useAppLockStore.getState();
  useAppLockStore.setState({ isLocked: true, isPromptDue: !isPromptVisible });
}

function enterForeground(deviceAuthentication: DeviceAuthentication) {
  const { activityStartTime } = useAppLockStore.getState();
  // The absolute value also covers a clock that was set back.
  const elapsedMs = activityStartTime === undefined ? 0 : Math.abs(Date.now() - activityStartTime);
  useAppLockStore.setState({ activityStartTime: undefined });
  if (elapsedMs > ACTIVITY_TIMEOUT_MS)
    useAppLockStore.setState({ isLocked: true, isPromptDue: true });
  if (useAppLockStore.getState().isPromptDue) void unlockApp(deviceAuthentication);
}

export function applyAppState(
  deviceAuthentication: DeviceAuthentication,
  appState: AppStateStatus,
): void {
  if (appState === 'background') enterBackground(deviceAuthentication);
  if (appState === 'active') enterForeground(deviceAuthentication);
  useAppLockStore.setState({ isAppActive: appState === 'active' });
}
