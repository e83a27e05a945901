import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useDependencies } from '@/hooks/app/useDependencies';
import { applyAppState, unlockApp, useAppLockStore } from './appLockStore';

function useIsAppLocked(): boolean {
  const { isAppLockEnabled } = useAppEnvironment().settings;
  return useAppLockStore((state) => isAppLockEnabled && state.isLocked);
}

/** Locks at launch and in the background. Call it once, at the root. */
export function useAppLock() {
  const { deviceAuthentication } = useDependencies();
  const { isAppLockEnabled } = useAppEnvironment().settings;
  const isLocked = useIsAppLocked();
  const isAppActive = useAppLockStore((state) => state.isAppActive);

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
    isCovered: isLocked || (isAppLockEnabled && !isAppActive),
    requestUnlock: () => void unlockApp(deviceAuthentication),
  };
}

/**
 * Android stacks each new modal above the lock screen, so one that mounts while the app is locked
 * waits for the unlock. One that is already visible stays, with its input, beneath the lock screen.
 */
export function useCanShowModal(): boolean {
  const isLocked = useIsAppLocked();
  const [canShowModal, setCanShowModal] = useState(!isLocked);
  if (!isLocked && !canShowModal) setCanShowModal(true);
  return canShowModal;
}
