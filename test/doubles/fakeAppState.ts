import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Sets the AppState mock to "active" and records its listeners. Call it before rendering. */
export function installFakeAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
}

export async function emitAppStates(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    AppState.currentState = appState;
    await act(async () => listeners.forEach((listener) => listener(appState)));
  }
}
