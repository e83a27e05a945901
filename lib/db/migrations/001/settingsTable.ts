export const SETTINGS_TABLE = `
  CREATE TABLE settings (
    id                        INTEGER PRIMARY KEY CHECK (id = 1),
    currency                  TEXT    NOT NULL CHECK (length(currency) = 3),
    method                    TEXT    NOT NULL
                              CHECK (method IN ('envelope', 'zeroBased', 'fiftyThirtyTwenty', 'custom')),
    alerts_enabled            INTEGER NOT NULL CHECK (alerts_enabled IN (0, 1)),
    premium                   INTEGER NOT NULL CHECK (premium IN (0, 1)),
    free_category_limit       INTEGER NOT NULL CHECK (free_category_limit > 0),
    onboarded                 INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    has_attempted_purchase    INTEGER NOT NULL CHECK (has_attempted_purchase IN (0, 1)),
    is_app_lock_enabled       INTEGER NOT NULL CHECK (is_app_lock_enabled IN (0, 1)),
    are_amounts_hidden        INTEGER NOT NULL CHECK (are_amounts_hidden IN (0, 1)),
    last_backup_date          TEXT,
    backup_reminder_base_date TEXT    NOT NULL
  ) STRICT;
`;
