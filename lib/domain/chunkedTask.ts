/** Long work that yields its progress, from 0 to 1, wherever the caller may pause or cancel it. */
export type ChunkedTask<Result> = Generator<number, Result, void>;

const CHUNK_ITEM_COUNT = 250;

/** Calls `visitItem` for each item in order, and yields between chunks. */
export function* visitInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): ChunkedTask<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_ITEM_COUNT) {
    yield startIndex / items.length;
    const endIndex = Math.min(startIndex + CHUNK_ITEM_COUNT, items.length);
    for (let index = startIndex; index < endIndex; index += 1) visitItem(items[index], index);
  }
}

/** Runs `task` as the part of a longer task from `startProgress` to `endProgress`. */
export function* scaleProgress<Result>(
  task: ChunkedTask<Result>,
  startProgress: number,
  endProgress: number,
): ChunkedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startProgress + step.value * (endProgress - startProgress);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
