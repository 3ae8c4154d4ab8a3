import { checkedValues } from '@dealbook/domain/sync/check-change';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { differingGroups, groupValues, type Values } from '@dealbook/domain/sync/values';
import type { Change } from '@dealbook/domain/wire/sync';
import type { BookTransaction } from '../store/derivation';
import { readRows } from '../store/read-rows';
import { writeRows } from '../store/write-rows';
import { withChange } from './overlay';
import { enqueue } from './pending-changes';
import { requeueRefusedRows } from './requeue';
import { keepServerCopies, readServerCopies } from './server-copies';

/** Each write shows at once and joins the queue. Read through `db` here, never through the book. */
export interface Writer extends BookTransaction {
  /** Returns the new row's id. */
  create: <Row extends SyncedRow, Entry extends object>(
    table: SyncedTable<Row, Entry>,
    entry: NoInfer<Entry>,
  ) => Promise<string>;
  createAll: <Row extends SyncedRow, Entry extends object>(
    table: SyncedTable<Row, Entry>,
    entries: readonly NoInfer<Entry>[],
  ) => Promise<string[]>;
  /** As `createAll`, with ids that the caller supplies. No row of `table` may have one of them. */
  createWithIds: <Row extends SyncedRow, Entry extends object>(
    table: SyncedTable<Row, Entry>,
    entries: readonly { rowId: string; entry: NoInfer<Entry> }[],
  ) => Promise<void>;
  /** `shown` is the row as the form first showed it: only the groups that differ from it are sent. */
  update: <Row extends SyncedRow, Entry extends object>(
    table: SyncedTable<Row, Entry>,
    shown: NoInfer<Row>,
    edits: Partial<NoInfer<Entry>>,
  ) => Promise<void>;
  /** As `update`, for many rows in a fixed number of statements. A row may appear only once. */
  updateAll: <Row extends SyncedRow, Entry extends object>(
    table: SyncedTable<Row, Entry>,
    updates: readonly { shown: NoInfer<Row>; edits: Partial<NoInfer<Entry>> }[],
  ) => Promise<void>;
  delete: <Row extends SyncedRow>(
    table: SyncedTable<Row, object>,
    shown: NoInfer<Row>,
  ) => Promise<void>;
}

interface RowChange extends Pick<Change, 'op' | 'values'> {
  shown: SyncedRow;
  groups: string[];
}

function soundValues(table: SyncedTable, groups: readonly string[], row: object): Values {
  const values = checkedValues(table, groups, row);
  if (!values) throw new Error(`These values do not fit ${table.name}`);
  return values;
}

/** A group has a base if the form showed the server's value, and not an older or a queued one. */
function basesOf(
  table: SyncedTable,
  groups: readonly string[],
  shown: SyncedRow,
  copy: SyncedRow | undefined,
): Change['bases'] {
  if (!copy) return {};
  const unseen = differingGroups(table, shown, copy);
  const seen = groups.filter((group) => !unseen.includes(group));
  return Object.fromEntries(seen.map((group) => [group, copy.savedAt]));
}

export function createWriter(
  transaction: BookTransaction,
  at: number,
  newId: () => string,
): Writer {
  const { db, membership } = transaction;

  async function createWithIds(
    table: SyncedTable,
    entries: readonly { rowId: string; entry: object }[],
  ): Promise<void> {
    const groups = Object.keys(table.groups);
    const changes = entries.map(({ rowId, entry }): Change => {
      const values = { ...soundValues(table, groups, entry), ...table.logOnly?.parse(entry) };
      return { id: newId(), table: table.name, rowId, op: 'create', at, values, bases: {} };
    });
    await enqueue(db, changes);
    await writeRows(
      transaction,
      table,
      changes.map((change) => withChange(table, undefined, change, membership.userId)),
    );
  }

  async function changeRows(table: SyncedTable, rowChanges: readonly RowChange[]): Promise<void> {
    const ids = rowChanges.map(({ shown }) => shown.id);
    const rows = await readRows(db, table, ids);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const syncedRows = rows.filter(({ version }) => version !== 0);
    await keepServerCopies(db, table, syncedRows);
    const copies = await readServerCopies(db, table, ids);

    const changes: Change[] = [];
    const changedRows: SyncedRow[] = [];
    for (const { shown, groups, op, values } of rowChanges) {
      const row = rowsById.get(shown.id);
      if (!row) throw new Error(`The row is no longer in ${table.name}`);
      const bases = basesOf(table, groups, shown, copies.get(row.id));
      const change = { id: newId(), table: table.name, rowId: row.id, at, bases, op, values };
      changes.push(change);
      changedRows.push(withChange(table, row, change, membership.userId));
    }
    await enqueue(db, changes);
    await writeRows(transaction, table, changedRows);
  }

  async function updateAll(
    table: SyncedTable,
    updates: readonly { shown: SyncedRow; edits: object }[],
  ): Promise<void> {
    const rowChanges = updates.flatMap(({ shown, edits }): RowChange[] => {
      const edited = soundValues(table, Object.keys(table.groups), { ...shown, ...edits });
      const groups = differingGroups(table, shown, edited);
      if (groups.length === 0) return [];
      return [{ shown, groups, op: 'update', values: groupValues(table, groups, edited) }];
    });
    if (rowChanges.length === 0) return;
    await changeRows(table, rowChanges);
    const rowIds = rowChanges.map(({ shown }) => shown.id);
    await requeueRefusedRows(transaction, rowIds, newId);
  }

  return {
    ...transaction,
    async create(table, entry) {
      const rowId = newId();
      await createWithIds(table, [{ rowId, entry }]);
      return rowId;
    },
    async createAll(table, entries) {
      const identified = entries.map((entry) => ({ rowId: newId(), entry }));
      await createWithIds(table, identified);
      return identified.map(({ rowId }) => rowId);
    },
    createWithIds,
    update: (table, shown, edits) => updateAll(table, [{ shown, edits }]),
    updateAll,
    delete: (table, shown) =>
      changeRows(table, [{ shown, groups: Object.keys(table.groups), op: 'delete', values: {} }]),
  };
}
