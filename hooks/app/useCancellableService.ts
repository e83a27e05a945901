import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Dependencies } from '@/lib/services/dependencies';
import type { TaskControl } from '@/lib/services/tasks/scheduler';
import { useServiceMutation } from './useServiceMutation';

/** A ratio from 0 to 1. It is in a store so that a report renders the dialog, and not the screen. */
export type TaskProgress = StoreApi<{ ratio: number }>;

/** Most tasks finish sooner, so their progress does not flash. */
const PROGRESS_DELAY_MS = 250;

/** Runs a long service, one call at a time. Unmounting cancels the call. */
export function useCancellableService<Input, Result>(
  runService: (dependencies: Dependencies, input: Input, control: TaskControl) => Promise<Result>,
  errorMessage?: string,
) {
  const [progress, setProgress] = useState<TaskProgress>();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useServiceMutation(
    async (dependencies, { input, signal }: { input: Input; signal: AbortSignal }) => {
      const progressStore = createStore(() => ({ ratio: 0 }));
      let firstReportTime: number | undefined;
      function reportProgress(ratio: number) {
        progressStore.setState({ ratio });
        firstReportTime ??= performance.now();
        if (performance.now() - firstReportTime >= PROGRESS_DELAY_MS) setProgress(progressStore);
      }
      try {
        return await runService(dependencies, input, {
          signal,
          onProgress: reportProgress,
          onBeforeShare: () => setProgress(undefined),
        });
      } catch (error) {
        if (signal.aborted) return undefined;
        throw error;
      }
    },
    errorMessage,
  );

  function startTask(input: Input, onSuccess: (result: Result) => void) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutation.mutate(
      { input, signal: controllerRef.current.signal },
      {
        onSettled: (result) => {
          controllerRef.current = null;
          setProgress(undefined);
          if (result !== undefined) onSuccess(result);
        },
      },
    );
  }

  return {
    startTask,
    cancelTask: () => controllerRef.current?.abort(),
    isRunning: mutation.isPending,
    /** Undefined unless the call is taking long enough to show it. */
    progress,
  };
}
