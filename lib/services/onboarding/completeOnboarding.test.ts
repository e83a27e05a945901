import { BUDGET_METHODS } from '@/lib/domain/ledger/settings';
import type { OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';
import { createTestDependencies } from '@/test/testDependencies';
import { getAppEnvironment } from '../app/getAppEnvironment';
import { listCategories, listCategoryGroups } from '../ledger/ledgerLists';
import { completeOnboarding } from './completeOnboarding';

const CHOICES: OnboardingChoices = {
  currency: 'EUR',
  method: 'zeroBased',
  hasStarterCategories: false,
};

it('stores the currency and the method', async () => {
  const dependencies = createTestDependencies();

  await completeOnboarding(dependencies, CHOICES);

  const { settings } = await getAppEnvironment(dependencies);
  expect(settings).toMatchObject({ currency: 'EUR', method: 'zeroBased', onboarded: true });
});

it('creates Needs 50, Wants 30 and Savings 20 for the 50/30/20 method', async () => {
  const dependencies = createTestDependencies();

  await completeOnboarding(dependencies, { ...CHOICES, method: 'fiftyThirtyTwenty' });

  expect(await listCategoryGroups(dependencies)).toMatchObject([
    { name: 'Needs', targetPercent: 50 },
    { name: 'Wants', targetPercent: 30 },
    { name: 'Savings', targetPercent: 20 },
  ]);
});

it.each(BUDGET_METHODS)('creates at least one group for the %s method', async (method) => {
  const dependencies = createTestDependencies();

  await completeOnboarding(dependencies, { ...CHOICES, method });

  expect(await listCategoryGroups(dependencies)).not.toHaveLength(0);
});

it('creates the starter categories once when called twice', async () => {
  const dependencies = createTestDependencies();
  const choices = { ...CHOICES, hasStarterCategories: true };

  await Promise.all([
    completeOnboarding(dependencies, choices),
    completeOnboarding(dependencies, choices),
  ]);

  expect(await listCategories(dependencies)).toHaveLength(12);
});
