import type { SqlConnection } from '../../sqlConnection';

/** Returns the id of every account, category, rule and import that a transaction can refer to. */
export async function selectReferenceableIds(connection: SqlConnection): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM accounts
     UNION ALL SELECT id FROM categories
     UNION ALL SELECT id FROM recurring_rules
     UNION ALL SELECT id FROM import_batches`,
  );
  return new Set(rows.map(({ id }) => id));
}
