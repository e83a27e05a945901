import { AppState } from 'react-native';

/** Calls `onForeground` each time the app becomes active. Returns the function that unsubscribes. */
export function subscribeToForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') onForeground();
  });
  return () => subscription.remove();
}
