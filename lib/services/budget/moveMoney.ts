import { selectAssignments } from '@/lib/db/repositories/ledger/budgetEntries';
import type { AssignmentResult } from '@/lib/domain/budget/assignment';
import { TO_ASSIGN_ID, type MoneyMove } from '@/lib/domain/budget/moneyMove';
import type { Dependencies } from '../dependencies';
import { writeAssignments } from './writeAssignments';

/** Moving money that was carried over makes the source's assigned amount negative. */
export function moveMoney(
  { database, crypto }: Dependencies,
  { month, sourceId, destinationId, amount }: MoneyMove,
): Promise<AssignmentResult> {
  return database.runTransaction(async (connection) => {
    if (sourceId === destinationId)
      throw new RangeError(`destinationId must differ from sourceId, received ${sourceId} twice`);

    const storedAssignments = await selectAssignments(connection, [month]);
    const getAssigned = (id: string) =>
      storedAssignments.find(({ categoryId }) => categoryId === id)?.assigned ?? 0;
    const assignments = [
      { categoryId: sourceId, month, assigned: getAssigned(sourceId) - amount },
      { categoryId: destinationId, month, assigned: getAssigned(destinationId) + amount },
    ].filter(({ categoryId }) => categoryId !== TO_ASSIGN_ID);
    return writeAssignments(connection, assignments, crypto.createId);
  });
}
