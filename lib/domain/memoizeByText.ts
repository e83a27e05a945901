const MAX_CACHE_SIZE = 20_000;

/** Caches `compute`, for inputs that repeat over many rows, such as payees. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return (text) => {
    let entry = cache.get(text);
    if (!entry) {
      entry = { result: compute(text) };
      if (cache.size < MAX_CACHE_SIZE) cache.set(text, entry);
    }
    return entry.result;
  };
}
