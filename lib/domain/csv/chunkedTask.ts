/** Long work that yields its progress, from 0 to 1, wherever the caller may pause or cancel it. */
export type ChunkedTask<Result> = Generator<number, Result, void>;

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
