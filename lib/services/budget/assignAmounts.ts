import type { Assignment, AssignmentResult } from '@/lib/domain/budget/assignment';
import type { Dependencies } from '../dependencies';
import { writeAssignments } from './writeAssignments';

/** Replaces the assigned amount of each category and month in `assignments`. */
export function assignAmounts(
  { database, crypto }: Dependencies,
  assignments: readonly Assignment[],
): Promise<AssignmentResult> {
  return database.runTransaction((connection) =>
    writeAssignments(connection, assignments, crypto.createId),
  );
}
