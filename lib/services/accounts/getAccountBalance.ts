import { selectAccountWithBalance } from '@/lib/db/repositories/ledger/accounts';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { Dependencies } from '../dependencies';

export async function getAccountBalance(
  { database, clock }: Dependencies,
  accountId: string,
): Promise<MinorUnits> {
  const account = await database.runExclusive((connection) =>
    selectAccountWithBalance(connection, accountId, clock.getToday()),
  );
  return account.balance;
}
