import { screen } from '@testing-library/react-native';
import { createDatabase } from '@/lib/db/database';
import { pressButton, renderApp } from '@/test/renderApp';
import { createTestDependencies, createTestLedger } from '@/test/testDependencies';

it('opens the existing ledger on retry after the database failed to open', async () => {
  const dependencies = await createTestLedger();
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('unable to open database file'))
    .mockResolvedValue(dependencies.connection);
  renderApp({ ...dependencies, database: createDatabase(openConnection) });
  await screen.findByText('Your budget didn’t open');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Accounts' })).toBeOnTheScreen();
});

it('prompts for an update when the database is from a newer version', async () => {
  const dependencies = createTestDependencies();
  await dependencies.connection.execAsync('PRAGMA user_version = 99');

  renderApp(dependencies);

  expect(await screen.findByText('Update Tallyfern')).toBeOnTheScreen();
});
