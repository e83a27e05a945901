import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { closeScreen } from '@/hooks/ui/navigation';
import { clearToasts, showToast } from '@/hooks/ui/toastStore';
import type { PremiumReason } from '@/lib/domain/premium/premiumReason';

type PremiumRequest = { reason: PremiumReason; resolve: (isOwned: boolean) => void };

const usePremiumRequestStore = create<{ request?: PremiumRequest }>(() => ({}));

/**
 * Opens Premium above the current route and resolves when it closes: true when the user now owns
 * Premium. A call while another is open resolves to false, so a double tap retries only once.
 */
export function requestPremium(reason: PremiumReason): Promise<boolean> {
  if (usePremiumRequestStore.getState().request) return Promise.resolve(false);
  return new Promise((resolve) => {
    usePremiumRequestStore.setState({ request: { reason, resolve } });
    Keyboard.dismiss();
    clearToasts(); // An earlier confirmation would suggest that the blocked action succeeded.
    router.push('/premium');
  });
}

/**
 * Returns why the Premium screen opened, and resolves that request when the screen unmounts. A
 * requested screen closes once `isOwned`, so that the interrupted action resumes.
 */
export function usePremiumRequest(isOwned: boolean): PremiumReason | undefined {
  const request = usePremiumRequestStore((state) => state.request);
  const resolveRequest = useEffectEvent(() => {
    usePremiumRequestStore.setState({ request: undefined });
    request?.resolve(isOwned);
  });
  useEffect(() => () => resolveRequest(), []);

  useEffect(() => {
    if (!request || !isOwned) return;
    closeScreen();
    showToast({ message: 'Premium is unlocked. Thank you!' });
  }, [request, isOwned]);

  return request?.reason;
}
