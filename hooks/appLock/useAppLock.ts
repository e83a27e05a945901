import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useDependencies } from '@/hooks/app/useDependencies';
import { applyAppState, unlockApp, useAppLockStore } from './appLockStore';

function useIsAppCovered(): boolean {
  const { isAppLockEnabled } = useAppEnvironment().settings;
  return useAppLockStore((state) => isAppLockEnabled && (state.isLocked || !state.isAppActive));
}

/** Locks at launch and in the background. Call it once, at the root. */
export function useAppLock() {
  const { deviceAuthentication } = useDependencies();
  const { isAppLockEnabled } = useAppEnvironment().settings;
  const isLocked = useAppLockStore((state) => isAppLockEnabled && state.isLocked);
  const isCovered = useIsAppCovered();

  useEffect(() => {
    if (!isAppLockEnabled) return;
    void deviceAuthentication.setAppSwitcherProtection(true);
    if (AppState.currentState === 'active') applyAppState(deviceAuthentication, 'active');
    const subscription = AppState.addEventListener('change', (appState) =>
      applyAppState(deviceAuthentication, appState),
    );
    return () => {
      subscription.remove();
      void deviceAuthentication.setAppSwitcherProtection(false);
    };
  }, [deviceAuthentication, isAppLockEnabled]);

  return {
    isLocked,
    isCovered,
    requestUnlock: () => void unlockApp(deviceAuthentication),
  };
}

/**
 * A new modal would be drawn above the lock screen, so one that mounts while the app is covered
 * waits. One that is already visible stays, with its input, beneath the lock screen.
 */
export function useCanShowModal(): boolean {
  const isCovered = useIsAppCovered();
  const [canShowModal, setCanShowModal] = useState(!isCovered);
  if (!isCovered && !canShowModal) setCanShowModal(true);
  return canShowModal;
}
