import { selectAccountWithBalance } from '@/lib/db/repositories/ledger/accounts';
import { insertTransactions } from '@/lib/db/repositories/ledger/transactions';
import { buildTransaction, getDefaultKind } from '@/lib/domain/ledger/transaction';
import { exceedsMaxAmount, type MinorUnits } from '@/lib/domain/money/money';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

type Input = { accountId: string; bankBalance: MinorUnits };

/** Adds a transaction dated today that brings the account's balance to `bankBalance`. */
export function addBalanceAdjustment(
  dependencies: Dependencies,
  { accountId, bankBalance }: Input,
): Promise<'adjusted' | 'unchanged' | 'tooLarge'> {
  const { clock, crypto } = dependencies;
  return commitChange(dependencies, async (connection) => {
    const today = clock.getToday();
    const account = await selectAccountWithBalance(connection, accountId, today);
    const amount = bankBalance - account.balance;
    if (amount === 0) return 'unchanged';
    if (exceedsMaxAmount(amount)) return 'tooLarge';
    await insertTransactions(connection, [
      buildTransaction({
        id: crypto.createId(),
        accountId,
        date: today,
        amount,
        payee: 'Balance adjustment',
        kind: getDefaultKind(amount, account.type),
        source: 'manual',
        createdAt: clock.getTimestamp(),
      }),
    ]);
    return 'adjusted';
  });
}
