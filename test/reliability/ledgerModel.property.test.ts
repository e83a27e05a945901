import * as fc from 'fast-check';
import { runSteps, stepArbitrary } from '@/test/ledgerModel/runSteps';
import { readIntegerVariable, SCALED_TEST_TIMEOUT_MS, TEST_SEED } from '@/test/propertyOptions';

const MIN_ACTION_COUNT = readIntegerVariable('MODEL_ACTION_COUNT', 800);

const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 250, size: 'max' }));

jest.setTimeout(SCALED_TEST_TIMEOUT_MS);

it('agrees with a naive ledger after each of a sequence of random user actions', async () => {
  let actionCount = 0;
  const property = fc.asyncProperty(stepsArbitrary, (steps) => {
    actionCount += steps.length;
    return runSteps(steps);
  });

  // Each sequence has its own seed, so TEST_SEED replays a failure of a long run at once.
  for (let seed = TEST_SEED; actionCount < MIN_ACTION_COUNT; seed += 1)
    await fc.assert(property, { seed, numRuns: 1, includeErrorInReport: true });
});
