import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { PremiumReason } from '@/lib/domain/premium/premiumReason';

type PremiumRequest = { reason: PremiumReason; resolve: (isOwned: boolean) => void };

const usePremiumRequestStore = create<{ request?: PremiumRequest }>(() => ({}));

/**
 * Opens Premium above the current route and resolves when it closes: true when the user now owns
 * Premium. A call made while another is open resolves to false, so a double tap retries only once.
 */
export function requestPremium(reason: PremiumReason): Promise<boolean> {
  if (usePremiumRequestStore.getState().request) return Promise.resolve(false);
  return new Promise((resolve) => {
    usePremiumRequestStore.setState({ request: { reason, resolve } });
    Keyboard.dismiss();
    router.push('/premium');
  });
}

/** Returns why the Premium screen opened, and resolves that request when the screen unmounts. */
export function usePremiumRequest(isOwned: boolean): PremiumReason | undefined {
  const resolveRequest = useEffectEvent(() => {
    usePremiumRequestStore.getState().request?.resolve(isOwned);
    usePremiumRequestStore.setState({ request: undefined });
  });
  useEffect(() => () => resolveRequest(), []);
  return usePremiumRequestStore((state) => state.request?.reason);
}
