import { useEffect, useState } from 'react';
import { subscribeToForeground } from '@/hooks/app/subscribeToForeground';
import { useDependencies } from '@/hooks/app/useDependencies';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';

/** Polling, unlike a timeout until midnight, also detects a changed clock or time zone. */
const DATE_POLL_INTERVAL_MS = 15_000;

const ERROR_MESSAGE =
  'Your recurring transactions weren’t updated. Tallyfern will try again next time you open it.';

/**
 * Creates due transactions once enabled, on foreground and when the date changes. As a mutation,
 * each run also refetches `today`. Returns whether the first run has succeeded or failed.
 */
export function useCatchUp(isEnabled: boolean): boolean {
  const { clock } = useDependencies();
  const { mutate } = useServiceMutation(createDueTransactions, ERROR_MESSAGE);
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let lastRunDate = clock.getToday();

    function runCatchUp() {
      lastRunDate = clock.getToday();
      mutate(undefined, { onSettled: () => setHasSettled(true) });
    }

    runCatchUp();
    const intervalId = setInterval(() => {
      if (clock.getToday() !== lastRunDate) runCatchUp();
    }, DATE_POLL_INTERVAL_MS);
    const unsubscribeFromForeground = subscribeToForeground(runCatchUp);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromForeground();
    };
  }, [clock, isEnabled, mutate]);

  return hasSettled;
}
