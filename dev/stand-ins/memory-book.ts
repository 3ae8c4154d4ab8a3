import type { KeptRow, LockedBook, LogEntry } from '@dealbook/domain/sync/locked-book';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import { fieldValue, referencesIn } from '@dealbook/domain/sync/values';

/** One workspace's tables and log, in memory. */
export interface MemoryBook extends LockedBook {
  all: <Row extends SyncedRow>(table: SyncedTable<Row, object>) => Row[];
  entries: () => LogEntry[];
  version: () => number;
}

/** Does the work of the database's numbering trigger. */
function createNumbering(): (table: SyncedTable, row: SyncedRow) => object {
  const holders = new Map<number, string>();
  let last = 0;
  return ({ numberField }, row) => {
    if (numberField === undefined) return {};
    const own = fieldValue(row, numberField);
    const number =
      typeof own === 'number' && (holders.get(own) ?? row.id) === row.id ? own : last + 1;
    holders.set(number, row.id);
    last = Math.max(last, number);
    return { [numberField]: number };
  };
}

export function createMemoryBook(): MemoryBook {
  const tables = new Map(syncedTables.map(({ name }) => [name, new Map<string, KeptRow>()]));
  const log = new Map<string, LogEntry>();
  const numberOf = createNumbering();
  let version = 0;

  function rowsOf<Row extends SyncedRow>(
    table: SyncedTable<Row, object>,
  ): Map<string, KeptRow<Row>> {
    return tables.get(table.name) as Map<string, KeptRow<Row>>;
  }
  const all: MemoryBook['all'] = (table) => [...rowsOf(table).values()].map(({ row }) => row);

  return {
    all,
    entries: () => [...log.values()],
    version: () => version,
    rows(table, ids, field) {
      const kept = rowsOf(table);
      const idSet = new Set(ids);
      return Promise.resolve(
        field === undefined
          ? ids.flatMap((id) => kept.get(id) ?? [])
          : [...kept.values()].filter(({ row }) => idSet.has(String(fieldValue(row, field)))),
      );
    },
    isReferenced({ name }, id) {
      const references = syncedTables.flatMap((table) =>
        all(table).flatMap((row) => referencesIn(table, row)),
      );
      return Promise.resolve(
        references.some((target) => target.table === name && target.id === id),
      );
    },
    save(table, rows) {
      const saved = rows.map(({ row, stamps }) => {
        const numbered = { ...row, ...numberOf(table, row), version: ++version };
        rowsOf(table).set(row.id, { row: numbered, stamps });
        return numbered;
      });
      return Promise.resolve(saved);
    },
    verdicts(changeIds) {
      const entries = changeIds.flatMap((id) => log.get(id) ?? []);
      return Promise.resolve(new Map(entries.map((entry) => [entry.id, entry])));
    },
    log(entries) {
      for (const entry of entries) log.set(entry.id, entry);
      return Promise.resolve();
    },
  };
}
