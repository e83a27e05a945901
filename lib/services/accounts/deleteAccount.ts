import { deleteAccountRow } from '@/lib/db/repositories/accounts/accountWrites';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

export function deleteAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  return commitChange(dependencies, (connection) => deleteAccountRow(connection, accountId));
}
