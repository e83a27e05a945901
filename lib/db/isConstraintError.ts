/** Returns whether the schema refused a row's values, as opposed to a storage failure. */
export function isConstraintError(error: unknown): boolean {
  return error instanceof Error && /constraint failed|malformed JSON/.test(error.message);
}
