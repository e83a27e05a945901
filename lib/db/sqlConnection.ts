export type SqlValue = string | number | boolean | null;

/** Keyed by parameter name without its "$". A boolean binds as 0 or 1. Unused keys are ignored. */
export type SqlParameters = Record<string, SqlValue>;

/** The shape in which SQLite returns `Entity`: each boolean is 0 or 1. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? 0 | 1 : Entity[Key];
};

export type SqlConnection = {
  /** Runs several statements that have no parameters. */
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters?: SqlParameters) => Promise<void>;
  getAllAsync: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
};
