import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of fixed identity that calls the latest `callback`, as an event handler for a
 * memoized child. React does not allow passing the result of `useEffectEvent` to a child.
 */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
