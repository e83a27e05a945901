import type { ChunkedTask } from '@/lib/domain/chunkedTask';
import { splitIntoChunks } from '@/lib/domain/collections';

const TIME_SLICE_MS = 25;
const ITEMS_PER_CHUNK = 500;

export type TaskControl = {
  /** Aborting makes the service reject at its next pause, which rolls back its writes. */
  signal?: AbortSignal;
  /** Receives a ratio from 0 to 1, only during work that outlasts one time slice. */
  onProgress?: (ratio: number) => void;
  /** Called before the share sheet opens, which a progress dialog would cover on iOS. */
  onBeforeShare?: () => void;
};

/**
 * `endProgress` is the overall ratio once the work is done. By default the ratio stays as it is.
 */
export type Scheduler = {
  runTask: <Result>(task: ChunkedTask<Result>, endProgress?: number) => Promise<Result>;
  forEachChunk: <Item>(
    items: readonly Item[],
    visitChunk: (chunk: Item[]) => Promise<void>,
    endProgress?: number,
  ) => Promise<void>;
  /** Lets the UI run if the time slice has elapsed. */
  pauseIfDue: () => Promise<void>;
};

/** Runs one service's long work in time slices, between which the UI can run. */
export function createScheduler({ signal, onProgress }: TaskControl): Scheduler {
  let sliceStartTime = performance.now();
  let progress = 0;

  async function pauseIfDue() {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new Error('signal was aborted');
  }

  function createProgressRange(endProgress: number) {
    const startProgress = progress;
    return function advanceProgress(ratio: number) {
      progress = Math.max(progress, startProgress + (endProgress - startProgress) * ratio);
      return pauseIfDue();
    };
  }

  return {
    pauseIfDue,
    async runTask(task, endProgress = progress) {
      const advanceProgress = createProgressRange(endProgress);
      let step = task.next();
      while (!step.done) {
        await advanceProgress(step.value);
        step = task.next();
      }
      await advanceProgress(1);
      return step.value;
    },
    async forEachChunk(items, visitChunk, endProgress = progress) {
      const advanceProgress = createProgressRange(endProgress);
      const chunks = splitIntoChunks(items, ITEMS_PER_CHUNK);
      for (const [index, chunk] of chunks.entries()) {
        await visitChunk(chunk);
        await advanceProgress((index + 1) / chunks.length);
      }
    },
  };
}
