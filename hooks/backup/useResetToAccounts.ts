import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

const TABS_ROUTE_NAME = '(tabs)';

/** Replaces the whole stack once enabled, which also discards tab filters that hold stale ids. */
export function useResetToAccounts(isEnabled: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return;

    // After a restore from onboarding, the navigator gains the tabs only when the settings refetch.
    function resetWhenAvailable() {
      const routeNames: string[] = navigation.getState()?.routeNames ?? [];
      if (!routeNames.includes(TABS_ROUTE_NAME)) return;
      removeListener();
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: TABS_ROUTE_NAME }] } });
    }

    const removeListener = navigation.addListener('state', resetWhenAvailable);
    resetWhenAvailable();
    return removeListener;
  }, [isEnabled, navigation]);
}
