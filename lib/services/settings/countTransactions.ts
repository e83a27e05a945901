import { selectTransactionSpan } from '@/lib/db/repositories/ledger/transactionSpan';
import type { Dependencies } from '../dependencies';

export async function countTransactions({ database }: Dependencies): Promise<number> {
  return (await database.runExclusive(selectTransactionSpan)).transactionCount;
}
