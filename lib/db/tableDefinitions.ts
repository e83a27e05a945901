/** "derived" is text that the app computes for look-ups: it is backed up, but not exported. */
export type ColumnType =
  'text' | 'derived' | 'date' | 'month' | 'integer' | 'money' | 'nonZeroMoney';

export type TableDefinition = {
  name: string;
  columns: Record<string, ColumnType>;
  /** The unique, indexed column that orders a table without a rowid. */
  keyColumn?: string;
};

// Backup, export, erase and currency change all read these lists. Changing LEDGER_TABLE_DEFINITIONS
// changes the backup format: see docs/backup-and-export.md.

// prettier-ignore
export const SETTINGS_TABLE_DEFINITION: TableDefinition = {
  name: 'settings',
  columns: {
    id: 'integer', currency: 'text', method: 'text', alerts_enabled: 'integer', premium: 'integer',
    free_category_limit: 'integer', onboarded: 'integer', has_attempted_purchase: 'integer',
    is_app_lock_enabled: 'integer', are_amounts_hidden: 'integer', last_backup_date: 'date',
    backup_reminder_base_date: 'date',
  },
};

/** Each table follows the tables that it references. */
// prettier-ignore
export const LEDGER_TABLE_DEFINITIONS: readonly TableDefinition[] = [
  {
    name: 'accounts',
    columns: {
      id: 'text', name: 'text', type: 'text', opening_balance: 'money', opening_date: 'date',
      min_threshold: 'money', archived: 'integer', last_alert_state: 'text',
      notified_shortfall_date: 'date', is_opening_balance_budgeted: 'integer', sort: 'integer',
    },
  },
  {
    name: 'category_groups',
    columns: { id: 'text', name: 'text', target_percent: 'integer', sort: 'integer' },
  },
  {
    name: 'categories',
    columns: {
      id: 'text', group_id: 'text', name: 'text', icon: 'text', target_amount: 'money',
      sort: 'integer', archived: 'integer',
    },
  },
  {
    name: 'budget_entries',
    keyColumn: 'id',
    columns: { id: 'text', category_id: 'text', month: 'month', assigned: 'money' },
  },
  {
    name: 'recurring_rules',
    columns: {
      id: 'text', account_id: 'text', kind: 'text', category_id: 'text',
      transfer_account_id: 'text', payee: 'text', memo: 'text', amount: 'nonZeroMoney',
      frequency: 'text', start_date: 'date', end_date: 'date', next_date: 'date', active: 'integer',
    },
  },
  { name: 'dismissed_suggestions', columns: { account_id: 'text', payee_key: 'text' } },
  {
    name: 'bank_profiles',
    columns: {
      id: 'text', name: 'text', account_id: 'text', encoding: 'text', has_header: 'integer',
      header_names: 'text', column_count: 'integer', date_col: 'integer', date_format: 'text',
      amount_col: 'integer', debit_col: 'integer', credit_col: 'integer', decimal_sep: 'text',
      sign_rule: 'text', direction_col: 'integer', inflow_label: 'text', fee_col: 'integer',
      payee_col: 'integer', payer_col: 'integer', memo_col: 'integer', balance_col: 'integer',
      balance_kind: 'text', status_col: 'integer', currency_col: 'integer',
    },
  },
  {
    name: 'import_batches',
    columns: {
      sequence: 'integer', id: 'text', profile_id: 'text', account_id: 'text', file_name: 'text',
      imported_at: 'text', import_date: 'date', rows_imported: 'integer', rows_skipped: 'integer',
      previous_opening_balance: 'money',
    },
  },
  {
    name: 'transactions',
    columns: {
      sequence: 'integer', id: 'text', account_id: 'text', date: 'date', amount: 'nonZeroMoney',
      payee: 'text', memo: 'text', kind: 'text', source: 'text', category_id: 'text',
      linked_transaction_id: 'text', is_included_in_opening_balance: 'integer',
      import_batch_id: 'text', recurring_rule_id: 'text', fingerprint: 'text',
      bank_payee_key: 'text', bank_date: 'date', created_at: 'text', payee_key: 'derived',
      search_text: 'derived',
    },
  },
  {
    name: 'split_parts',
    columns: {
      transaction_id: 'text', part_index: 'integer', category_id: 'text', amount: 'nonZeroMoney',
    },
  },
  {
    name: 'import_transaction_changes',
    columns: {
      import_batch_id: 'text', transaction_id: 'text', change_type: 'text', date: 'date',
      amount: 'nonZeroMoney', kind: 'text', is_included_in_opening_balance: 'integer',
    },
  },
  {
    name: 'import_rule_changes',
    columns: {
      import_batch_id: 'text', recurring_rule_id: 'text', transaction_id: 'text',
      previous_next_date: 'date', advanced_next_date: 'date',
    },
  },
  {
    name: 'deleted_fingerprints',
    columns: { account_id: 'text', date: 'date', fingerprint: 'text' },
  },
];
