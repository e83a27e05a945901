import * as fc from 'fast-check';
import { completeOnboarding } from '@/lib/services/onboarding/completeOnboarding';
import { createTestDependencies } from '../testDependencies';
import { ACCOUNT_ACTIONS } from './actions/accountActions';
import { BUDGET_ACTIONS } from './actions/budgetActions';
import { DELETION_ACTIONS } from './actions/deletionActions';
import { ENTRY_ACTIONS } from './actions/entryActions';
import { IMPORT_ACTIONS } from './actions/importActions';
import { RULE_ACTIONS } from './actions/ruleActions';
import { SETTINGS_ACTIONS } from './actions/settingsActions';
import { expectSameLedger } from './comparisons';
import { createRandom } from './createRandom';
import type { Simulation } from './simulation';

const ACTIONS = {
  ...ACCOUNT_ACTIONS,
  ...BUDGET_ACTIONS,
  ...DELETION_ACTIONS,
  ...ENTRY_ACTIONS,
  ...IMPORT_ACTIONS,
  ...RULE_ACTIONS,
  ...SETTINGS_ACTIONS,
};

/** Every other action has the weight 1. */
const ACTION_WEIGHTS: Record<string, number> = {
  addEntry: 6,
  editEntry: 6,
  importStatement: 6,
  undoImport: 3,
  addRule: 2,
  advanceClock: 2,
  deleteEntries: 2,
  undoDeletion: 2,
};

const INITIAL_ACTION_NAMES = ['addAccount', 'addAccount', 'addCategory', 'addCategory'];

/** `seed` determines every value that the action picks, so that steps are independent. */
type Step = { name: string; seed: number };

const weightedNames = Object.keys(ACTIONS).map((name) => ({
  arbitrary: fc.constant(name),
  weight: ACTION_WEIGHTS[name] ?? 1,
}));

/** A smaller seed is no simpler, so a counterexample shrinks only by losing steps. */
export const stepArbitrary: fc.Arbitrary<Step> = fc.noShrink(
  fc.record({ name: fc.oneof(...weightedNames), seed: fc.nat() }),
);

async function createSimulation(): Promise<Simulation> {
  // The picked dates reach a year end and a leap day.
  const dependencies = createTestDependencies({ today: '2028-01-10' });
  await completeOnboarding(dependencies, {
    currency: 'USD',
    method: 'zeroBased',
    hasStarterCategories: false,
  });
  const model = {
    minorUnitDigits: 2,
    accounts: [],
    assignments: {},
    rows: [],
    rules: [],
    imports: [],
    deletedBankRows: [],
  };
  return { dependencies, model, actionCount: 0, bankLines: [], pendingUndos: [] };
}

/** Runs `steps` on a new ledger and a new model, and compares the two after each step. */
export async function runSteps(steps: Step[]) {
  const simulation = await createSimulation();
  const initialSteps = INITIAL_ACTION_NAMES.map((name, seed) => ({ name, seed }));
  for (const { name, seed } of [...initialSteps, ...steps]) {
    const random = createRandom(simulation, seed);
    simulation.actionCount += 1;
    await ACTIONS[name](simulation, random);
    await expectSameLedger(simulation, random.pickDate());
  }
  simulation.dependencies.connection.close();
}
