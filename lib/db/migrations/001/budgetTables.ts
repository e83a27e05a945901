export const BUDGET_TABLES = `
  CREATE TABLE category_groups (
    id             TEXT    PRIMARY KEY,
    name           TEXT    NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 40),
    target_percent INTEGER CHECK (target_percent BETWEEN 0 AND 100),
    sort           INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE categories (
    id            TEXT    PRIMARY KEY,
    group_id      TEXT    NOT NULL REFERENCES category_groups (id),
    name          TEXT    NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 40),
    icon          TEXT    NOT NULL,
    target_amount INTEGER CHECK (target_amount BETWEEN 0 AND 999999999999),
    sort          INTEGER NOT NULL,
    archived      INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT;

  CREATE TABLE budget_entries (
    id          TEXT    NOT NULL UNIQUE,
    category_id TEXT    NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    month       TEXT    NOT NULL CHECK (length(month) = 7 AND month BETWEEN '1970-01' AND '2100-12'),
    assigned    INTEGER NOT NULL CHECK (abs(assigned) <= 999999999999),
    PRIMARY KEY (category_id, month)
  ) STRICT, WITHOUT ROWID;
`;
