import type { SqlRow, SqlValue } from '@dealbook/book/ports/sql-database';

export type SqliteRequest =
  | { action: 'open' | 'close' | 'erase'; name: string }
  | { action: 'execute'; name: string; sql: string; parameters: readonly SqlValue[] };

export type SqliteCall = SqliteRequest & { id: number };

export type SqliteReply = { id: number; rows: SqlRow[] } | { id: number; error: string };
