export const IMPORT_TABLES = `
  CREATE TABLE bank_profiles (
    id            TEXT    PRIMARY KEY,
    name          TEXT    NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 40),
    account_id    TEXT    REFERENCES accounts (id) ON DELETE SET NULL,
    encoding      TEXT    NOT NULL,
    has_header    INTEGER NOT NULL CHECK (has_header IN (0, 1)),
    header_names  TEXT    NOT NULL CHECK (json_type(header_names) = 'array'),
    column_count  INTEGER NOT NULL,
    date_col      INTEGER NOT NULL,
    date_format   TEXT    NOT NULL CHECK (date_format IN ('DMY', 'MDY', 'YMD')),
    amount_col    INTEGER,
    debit_col     INTEGER,
    credit_col    INTEGER,
    decimal_sep   TEXT    NOT NULL CHECK (decimal_sep IN ('.', ',')),
    sign_rule     TEXT    NOT NULL
                  CHECK (sign_rule IN ('negativeIsOutflow', 'positiveIsOutflow', 'unsignedIsOutflow')),
    direction_col INTEGER,
    inflow_label  TEXT,
    fee_col       INTEGER,
    payee_col     INTEGER NOT NULL,
    payer_col     INTEGER,
    memo_col      INTEGER,
    balance_col   INTEGER,
    balance_kind  TEXT    NOT NULL CHECK (balance_kind IN ('afterRow', 'beforeRow', 'amountOwed')),
    status_col    INTEGER,
    currency_col  INTEGER
  ) STRICT;

  CREATE TABLE import_batches (
    sequence                 INTEGER PRIMARY KEY,
    id                       TEXT    NOT NULL UNIQUE,
    profile_id               TEXT    REFERENCES bank_profiles (id) ON DELETE SET NULL,
    account_id               TEXT    NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    file_name                TEXT    NOT NULL,
    imported_at              TEXT    NOT NULL,
    -- The device's local date at imported_at.
    import_date              TEXT    NOT NULL,
    rows_imported            INTEGER NOT NULL CHECK (rows_imported >= 0),
    rows_skipped             INTEGER NOT NULL CHECK (rows_skipped >= 0),
    -- Null unless the import replaced the account's opening balance.
    previous_opening_balance INTEGER CHECK (abs(previous_opening_balance) <= 999999999999)
  ) STRICT;

  -- The values that an import replaced in an existing transaction, for undoing the import.
  CREATE TABLE import_transaction_changes (
    import_batch_id                TEXT    NOT NULL REFERENCES import_batches (id) ON DELETE CASCADE,
    -- Not a foreign key: the row must outlive a deletion that is then undone.
    transaction_id                 TEXT    NOT NULL,
    change_type                    TEXT    NOT NULL CHECK (change_type IN ('match', 'transferLink')),
    date                           TEXT    NOT NULL,
    amount                         INTEGER NOT NULL,
    kind                           TEXT    NOT NULL,
    is_included_in_opening_balance INTEGER NOT NULL CHECK (is_included_in_opening_balance IN (0, 1)),
    PRIMARY KEY (import_batch_id, transaction_id)
  ) STRICT;

  -- A rule whose next occurrence an import created early, for undoing the import.
  CREATE TABLE import_rule_changes (
    import_batch_id    TEXT NOT NULL REFERENCES import_batches (id) ON DELETE CASCADE,
    recurring_rule_id  TEXT NOT NULL REFERENCES recurring_rules (id) ON DELETE CASCADE,
    -- The occurrence's row. Not a foreign key, for the same reason as above.
    transaction_id     TEXT NOT NULL,
    previous_next_date TEXT NOT NULL,
    advanced_next_date TEXT NOT NULL,
    PRIMARY KEY (import_batch_id, recurring_rule_id)
  ) STRICT;

  -- One row per deleted transaction that had a fingerprint. Duplicates are counted, so no key is unique.
  CREATE TABLE deleted_fingerprints (
    account_id  TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    date        TEXT NOT NULL,
    fingerprint TEXT NOT NULL
  ) STRICT;

  CREATE INDEX deleted_fingerprints_by_account ON deleted_fingerprints (account_id, date);
`;
