import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { readableTables } from '@dealbook/domain/sync/tables';
import { fieldValue } from '@dealbook/domain/sync/values';
import type {
  Head,
  Page,
  PullReply,
  PullRequest,
  RestorePlace,
  RestoreReply,
  RestoreRequest,
} from '@dealbook/domain/wire/sync';
import type { MemberRole } from '@dealbook/domain/workspaces/workspace';
import type { MemoryBook } from './memory-book';

interface TableRow {
  table: SyncedTable;
  row: SyncedRow;
}

/** Memory is never put back on a backup, so one token serves every version. */
export function headOf(book: MemoryBook): Head {
  return { version: book.version(), token: 'memory' };
}

function readableRows(book: MemoryBook, role: MemberRole): TableRow[] {
  return readableTables(role).flatMap((table) => book.all(table).map((row) => ({ table, row })));
}

function pageOf(book: MemoryBook, rows: readonly TableRow[]): Page {
  const tables = [...new Set(rows.map(({ table }) => table))].map((table) => {
    const own = rows.filter((entry) => entry.table === table);
    const lists = fieldsOf(table).map(
      (field) => [field, own.map(({ row }) => fieldValue(row, field))] as const,
    );
    return { name: table.name, columns: Object.fromEntries(lists) };
  });
  return { head: headOf(book), tables };
}

export function pullPage(book: MemoryBook, role: MemberRole, request: PullRequest): PullReply {
  const cursor = Math.min(book.version(), request.cursor + request.limit);
  const rows = readableRows(book, role).filter(
    ({ row }) => row.version > request.cursor && row.version <= cursor,
  );
  return { ...pageOf(book, rows), cursor };
}

function placeOf({ table, row }: TableRow): RestorePlace {
  const date = table.dateField === undefined ? null : String(fieldValue(row, table.dateField));
  return { table: table.name, id: row.id, date };
}

export function restorePage(
  book: MemoryBook,
  role: MemberRole,
  { after, limit }: RestoreRequest,
): RestoreReply {
  const names = readableTables(role).map(({ name }) => name);
  const keyOf = ({ date, id }: RestorePlace): string => (date ?? '') + id;
  const compare = (one: RestorePlace, other: RestorePlace): number =>
    names.indexOf(one.table) - names.indexOf(other.table) || keyOf(other).localeCompare(keyOf(one));
  const remaining = readableRows(book, role)
    .filter((row) => !after || compare(placeOf(row), after) > 0)
    .sort((one, other) => compare(placeOf(one), placeOf(other)));
  const last = remaining.length > limit ? remaining[limit - 1] : undefined;
  return {
    ...pageOf(book, remaining.slice(0, limit)),
    total: after ? null : remaining.length,
    next: last ? placeOf(last) : null,
  };
}
