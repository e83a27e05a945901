import { createScheduler, type TaskControl } from './scheduler';

/**
 * Returns the function to await after each page of rows. It reports progress and lets the UI run.
 */
export function createRowProgress(
  { signal, onProgress }: TaskControl,
  totalRowCount: number,
): (pageRowCount: number) => Promise<void> {
  let rowCount = 0;
  const scheduler = createScheduler({
    signal,
    onProgress: () => onProgress?.(Math.min(rowCount / totalRowCount, 1)),
  });
  return function advanceProgress(pageRowCount) {
    rowCount += pageRowCount;
    return scheduler.pauseIfDue();
  };
}
