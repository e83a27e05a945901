/** Caches `compute`, for columns that repeat a few values over many rows. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return (text) => {
    let entry = cache.get(text);
    if (!entry) {
      entry = { result: compute(text) };
      cache.set(text, entry);
    }
    return entry.result;
  };
}
