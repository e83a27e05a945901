import { seedAccount, seedTransaction, seedTransfer } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getEntryData } from './getEntryData';

it('defaults to the account of the latest manual transaction', async () => {
  const dependencies = await createTestLedger();
  const checkingId = await seedAccount(dependencies);
  const walletId = await seedAccount(dependencies, { name: 'Wallet' });
  await seedTransaction(dependencies, { accountId: walletId });
  await seedTransaction(dependencies, { accountId: checkingId, source: 'import' });

  expect(await getEntryData(dependencies)).toMatchObject({ defaultAccount: { id: walletId } });
});

it('has no form for a new transaction when every account is archived', async () => {
  const dependencies = await createTestLedger();
  await seedAccount(dependencies, { archived: true });

  expect(await getEntryData(dependencies)).toEqual({ unavailableReason: 'noAccount' });
});

it('preserves the archived accounts of an edited transfer', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { archived: true });
  const transferAccountId = await seedAccount(dependencies, { archived: true });
  const [transactionId] = await seedTransfer(dependencies, { accountId, transferAccountId });

  expect(await getEntryData(dependencies, transactionId)).toMatchObject({
    accounts: [{ id: accountId }, { id: transferAccountId }],
  });
});

it('reports a transactionId that does not exist', async () => {
  const dependencies = await createTestLedger();

  expect(await getEntryData(dependencies, 'missing')).toEqual({
    unavailableReason: 'transactionNotFound',
  });
});
