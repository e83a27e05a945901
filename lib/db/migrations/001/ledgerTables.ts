export const LEDGER_TABLES = `
  CREATE TABLE accounts (
    id                          TEXT    PRIMARY KEY,
    name                        TEXT    NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 40),
    type                        TEXT    NOT NULL CHECK (type IN ('checking', 'savings', 'credit', 'cash')),
    opening_balance             INTEGER NOT NULL CHECK (abs(opening_balance) <= 999999999999),
    opening_date                TEXT    NOT NULL CHECK (opening_date BETWEEN '1970-01-01' AND '2100-12-31'),
    min_threshold               INTEGER CHECK (abs(min_threshold) <= 999999999999),
    archived                    INTEGER NOT NULL CHECK (archived IN (0, 1)),
    last_alert_state            TEXT    NOT NULL CHECK (last_alert_state IN ('ok', 'below')),
    notified_shortfall_date     TEXT,
    is_opening_balance_budgeted INTEGER NOT NULL CHECK (is_opening_balance_budgeted IN (0, 1)),
    sort                        INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE transactions (
    -- AUTOINCREMENT never reuses a value, so undoing a deletion can restore the same one.
    sequence                       INTEGER PRIMARY KEY AUTOINCREMENT,
    id                             TEXT    NOT NULL UNIQUE,
    account_id                     TEXT    NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    date                           TEXT    NOT NULL CHECK (date BETWEEN '1970-01-01' AND '2100-12-31'),
    amount                         INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 999999999999),
    payee                          TEXT    NOT NULL,
    memo                           TEXT    NOT NULL,
    -- OR, because SQLite builds a temporary index per checked row for an IN list of three or more.
    kind                           TEXT    NOT NULL
                                   CHECK (kind = 'standard' OR kind = 'income' OR kind = 'transfer' OR kind = 'split'),
    source                         TEXT    NOT NULL
                                   CHECK (source = 'manual' OR source = 'import' OR source = 'recurring'),
    category_id                    TEXT    REFERENCES categories (id) ON DELETE SET NULL,
    linked_transaction_id          TEXT    REFERENCES transactions (id) ON DELETE SET NULL
                                   DEFERRABLE INITIALLY DEFERRED,
    is_included_in_opening_balance INTEGER NOT NULL CHECK (is_included_in_opening_balance IN (0, 1)),
    import_batch_id                TEXT    REFERENCES import_batches (id) ON DELETE SET NULL,
    recurring_rule_id              TEXT    REFERENCES recurring_rules (id) ON DELETE SET NULL,
    fingerprint                    TEXT,
    bank_payee_key                 TEXT,
    bank_date                      TEXT,
    created_at                     TEXT    NOT NULL,
    -- Derived from payee and memo in TypeScript, because SQLite folds only ASCII.
    payee_key                      TEXT    NOT NULL,
    search_text                    TEXT    NOT NULL,
    CHECK (category_id IS NULL OR kind = 'standard'),
    CHECK (linked_transaction_id IS NULL OR kind = 'transfer')
  ) STRICT;

  CREATE INDEX transactions_by_date     ON transactions (date);
  CREATE INDEX transactions_by_account  ON transactions (account_id, date, amount);
  CREATE INDEX transactions_by_payee    ON transactions (payee_key, date);
  CREATE INDEX transactions_by_category ON transactions (category_id, date, amount)
    WHERE category_id IS NOT NULL;
  CREATE INDEX transactions_without_category ON transactions (kind, date, amount, category_id)
    WHERE category_id IS NULL;
  CREATE INDEX transactions_in_opening_balance
    ON transactions (account_id, is_included_in_opening_balance, amount)
    WHERE is_included_in_opening_balance = 1;
  CREATE INDEX transactions_by_bank_date ON transactions (bank_date) WHERE bank_date IS NOT NULL;
  CREATE INDEX transactions_by_bank_payee ON transactions (bank_payee_key, date)
    WHERE bank_payee_key <> payee_key;
  CREATE INDEX transactions_by_link  ON transactions (linked_transaction_id)
    WHERE linked_transaction_id IS NOT NULL;
  CREATE INDEX transactions_by_batch ON transactions (import_batch_id)
    WHERE import_batch_id IS NOT NULL;
  CREATE INDEX transactions_by_rule  ON transactions (recurring_rule_id, date)
    WHERE recurring_rule_id IS NOT NULL;

  CREATE TABLE split_parts (
    transaction_id TEXT    NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    part_index     INTEGER NOT NULL,
    category_id    TEXT    REFERENCES categories (id) ON DELETE SET NULL,
    amount         INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 999999999999),
    PRIMARY KEY (transaction_id, part_index)
  ) STRICT;

  CREATE INDEX split_parts_by_category ON split_parts (category_id, transaction_id, amount);
`;
