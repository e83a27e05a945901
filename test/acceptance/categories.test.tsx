import { screen, waitFor } from '@testing-library/react-native';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import { listCategories } from '@/lib/services/ledger/ledgerLists';
import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedCategory, seedCategoryGroup } from '@/test/database/seeds';
import { enterText, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestLedger } from '@/test/testDependencies';

async function submitSixteenthCategory() {
  const dependencies = await createTestLedger();
  for (let index = 1; index <= 15; index += 1)
    await seedCategory(dependencies, { name: `Category ${index}` });
  renderApp(dependencies, '/categories');
  await screen.findByText('15 of 15');
  await pressButton('Add category');
  await enterText('Name', 'Pets');
  await pressButton('Save category');
  return dependencies;
}

it('check 6: a 16th category opens Premium and is not saved', async () => {
  const dependencies = await submitSixteenthCategory();

  expect(await screen.findByText(/Unlock Premium to add “Pets”/)).toBeOnTheScreen();
  expect(await listCategories(dependencies)).toHaveLength(15);
});

it('saves the 16th category once Premium is bought', async () => {
  await submitSixteenthCategory();

  await pressButton(/^Unlock/);

  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});

it('saves the group chosen for a category when moving to 50/30/20', async () => {
  const { dependencies } = await createBudgetLedger();
  renderApp(dependencies, '/method');

  await pressControl('radio', /50\/30\/20/);
  await pressButton('Continue');
  await pressControl('radio', 'Food in Wants');
  await pressButton('Switch method');
  await screen.findByText('Budgeting method changed');

  expect((await getBudgetMonth(dependencies, '2027-05')).groups).toMatchObject([
    { name: 'Needs', targetPercent: 50, categories: [] },
    { name: 'Wants', targetPercent: 30, categories: [{ name: 'Food' }] },
    { name: 'Savings', targetPercent: 20, categories: [] },
  ]);
});

it('does not save percentages that total less than 100', async () => {
  const dependencies = await createTestLedger({ settings: { method: 'custom' } });
  await seedCategoryGroup(dependencies, { name: 'Living', targetPercent: 100 });
  renderApp(dependencies, '/groups');

  await enterText('Percentage for Living', '90');

  expect(await screen.findByText('Total 90%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save groups' })).toBeDisabled();
});

it('moves the categories of a deleted group to the chosen group', async () => {
  const { dependencies } = await createBudgetLedger();
  const groupId = await seedCategoryGroup(dependencies, { name: 'Bills' });
  renderApp(dependencies, '/groups');

  await pressButton('Delete Everyday');
  await pressControl('radio', 'Bills');
  await pressButton('Save groups');

  await waitFor(async () =>
    expect(await listCategories(dependencies)).toMatchObject([{ groupId }]),
  );
});
