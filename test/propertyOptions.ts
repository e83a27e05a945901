export function readIntegerVariable(name: string, defaultValue: number) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isSafeInteger(value) || value < 1)
    throw new RangeError(`${name} must be a positive integer, received "${process.env[name]}"`);
  return value;
}

export const TEST_SEED = readIntegerVariable('TEST_SEED', 1);

/** For tests whose size an environment variable sets. */
export const SCALED_TEST_TIMEOUT_MS = 3_600_000;

/** Returns fast-check parameters that FUZZ_CASE_COUNT scales. */
export function getFuzzOptions(defaultCaseCount: number) {
  return { seed: TEST_SEED, numRuns: readIntegerVariable('FUZZ_CASE_COUNT', defaultCaseCount) };
}
