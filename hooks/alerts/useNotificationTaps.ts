import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '@/hooks/app/useDependencies';

function openForecast(accountId: string) {
  const href = { pathname: '/forecast', params: { accountId } };
  // From a sheet or a stack screen, navigate would push a second tab navigator.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens an account's forecast when the user taps a notification about it. */
export function useNotificationTaps(): void {
  const { notifications } = useDependencies();
  useEffect(() => notifications.subscribeToTaps(openForecast), [notifications]);
}
