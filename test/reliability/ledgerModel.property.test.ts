import fc from 'fast-check';
import { runSteps, stepArbitrary } from '@/test/ledgerModel/runSteps';
import { readIntegerVariable, SCALED_TEST_TIMEOUT_MS, TEST_SEED } from '@/test/propertyOptions';

const STEPS_PER_LEDGER = 200;
const ACTION_COUNT = readIntegerVariable('MODEL_ACTION_COUNT', 1200);

jest.setTimeout(SCALED_TEST_TIMEOUT_MS);

it('agrees with a naive ledger after each of a sequence of random user actions', async () => {
  // A step is never generated as null, but shrinks to it, which removes it from a counterexample.
  const removableStepArbitrary = fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(null), weight: 1 },
    { arbitrary: stepArbitrary, weight: 1_000_000_000 },
  );
  const stepsArbitrary = fc
    .array(removableStepArbitrary, { minLength: STEPS_PER_LEDGER, maxLength: STEPS_PER_LEDGER })
    .map((steps) => steps.filter((step) => step !== null));

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: TEST_SEED,
    numRuns: Math.ceil(ACTION_COUNT / STEPS_PER_LEDGER),
    includeErrorInReport: true,
  });
});
