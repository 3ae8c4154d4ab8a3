export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/**
 * One SQLite connection. The book runs one statement at a time, and sets its own PRAGMAs and
 * transactions through `execute`.
 */
export interface SqlDatabase {
  execute: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlRow[]>;
  close: () => Promise<void>;
}

/** The device's databases. Names hold letters, digits and hyphens. */
export interface SqlDatabases {
  open: (name: string) => Promise<SqlDatabase>;
  /** Erases a closed database with its journal. Does nothing if there is none. */
  erase: (name: string) => Promise<void>;
}
