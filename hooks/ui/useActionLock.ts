import { useRef } from 'react';

/**
 * Admits one run of an action at a time. It uses a ref, because the second tap of a double tap can
 * arrive before a render has disabled the button.
 */
export function useActionLock() {
  const isLockedRef = useRef(false);

  /** Returns false when the lock is already held. */
  function acquireLock(): boolean {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    return true;
  }

  function releaseLock(): void {
    isLockedRef.current = false;
  }

  return { acquireLock, releaseLock };
}
