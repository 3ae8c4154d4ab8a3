import { checkedValues } from '@dealbook/domain/sync/check-change';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { differingGroups, groupValues, type Values } from '@dealbook/domain/sync/values';
import type { Change } from '@dealbook/domain/wire/sync';
import type { BookTransaction } from '../store/derivation';
import { findRow } from '../store/read-rows';
import { writeRows } from '../store/write-rows';
import { withChange } from './overlay';
import { enqueue } from './pending-changes';
import { requeueRefusedRow } from './requeue';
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
  delete: <Row extends SyncedRow>(
    table: SyncedTable<Row, object>,
    shown: NoInfer<Row>,
  ) => Promise<void>;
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

  async function alter(
    table: SyncedTable,
    shown: SyncedRow,
    groups: string[],
    what: Pick<Change, 'op' | 'values'>,
  ): Promise<void> {
    const row = await findRow(db, table, shown.id);
    if (!row) throw new Error(`The row is no longer in ${table.name}`);
    if (row.version !== 0) await keepServerCopies(db, table, [row]);
    const copies = await readServerCopies(db, table, [row.id]);
    const bases = basesOf(table, groups, shown, copies.get(row.id));
    const change = { id: newId(), table: table.name, rowId: row.id, at, bases, ...what };
    await enqueue(db, [change]);
    await writeRows(transaction, table, [withChange(table, row, change, membership.userId)]);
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
    async update(table, shown, edits) {
      const edited = soundValues(table, Object.keys(table.groups), { ...shown, ...edits });
      const groups = differingGroups(table, shown, edited);
      if (groups.length === 0) return;
      await alter(table, shown, groups, {
        op: 'update',
        values: groupValues(table, groups, edited),
      });
      await requeueRefusedRow(transaction, shown.id, newId);
    },
    delete: (table, shown) =>
      alter(table, shown, Object.keys(table.groups), { op: 'delete', values: {} }),
  };
}
