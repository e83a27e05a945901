export const RECURRING_TABLES = `
  CREATE TABLE recurring_rules (
    id                  TEXT    PRIMARY KEY,
    account_id          TEXT    NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    kind                TEXT    NOT NULL CHECK (kind IN ('standard', 'income', 'transfer')),
    category_id         TEXT    REFERENCES categories (id) ON DELETE SET NULL,
    transfer_account_id TEXT    REFERENCES accounts (id) ON DELETE CASCADE,
    payee               TEXT    NOT NULL,
    memo                TEXT    NOT NULL,
    amount              INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 999999999999),
    frequency           TEXT    NOT NULL CHECK (frequency IN ('weekly', 'biweekly', 'monthly', 'yearly')),
    start_date          TEXT    NOT NULL CHECK (start_date BETWEEN '1970-01-01' AND '2100-12-31'),
    end_date            TEXT    CHECK (end_date BETWEEN start_date AND '2100-12-31'),
    next_date           TEXT    NOT NULL CHECK (next_date >= start_date),
    active              INTEGER NOT NULL CHECK (active IN (0, 1)),
    CHECK (category_id IS NULL OR kind = 'standard'),
    CHECK (transfer_account_id IS NULL OR (kind = 'transfer' AND transfer_account_id <> account_id))
  ) STRICT;

  CREATE TABLE dismissed_suggestions (
    account_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    payee_key  TEXT NOT NULL,
    PRIMARY KEY (account_id, payee_key)
  ) STRICT;
`;
