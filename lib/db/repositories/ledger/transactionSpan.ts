import type { TransactionSpan } from '@/lib/domain/backup/backupContents';
import type { SqlConnection } from '../../sqlConnection';

export async function selectTransactionSpan(connection: SqlConnection): Promise<TransactionSpan> {
  const [span] = await connection.getAllAsync<TransactionSpan>(
    `SELECT (SELECT COUNT(*) FROM transactions) AS transactionCount,
            (SELECT MIN(date) FROM transactions) AS firstDate,
            (SELECT MAX(date) FROM transactions) AS lastDate`,
  );
  return span;
}
