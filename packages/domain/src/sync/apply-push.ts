import type { ChangeResult, PushRequest, Refusal } from '../wire/sync';
import { checkChange, type CheckedChange, type PushContext } from './check-change';
import type { KeptRow, LockedBook, LogEntry, Verdict } from './locked-book';
import { mergeChange, nextSavedAt, type Merge } from './merge';
import { noticesTable, type Notice } from './notice';
import { newRow, type SyncedTable } from './synced-table';
import { pushSequels, tableNamed } from './tables';
import { fieldValue, referencesIn } from './values';
import { loadWorkingRows, type WorkingRows } from './working-rows';

interface Push extends PushContext {
  book: LockedBook;
  rows: WorkingRows;
}

function tell(
  push: Push,
  deviceId: string,
  kind: Notice['kind'],
  { table, rowId }: CheckedChange,
): void {
  const row: Notice = {
    ...newRow(push.newId(), push.membership.userId, push.now),
    deviceId,
    kind,
    tableName: table.name,
    rowId,
  };
  push.rows.set(noticesTable, { row, stamps: {} });
}

function keptInsteadOfDeleted(table: SyncedTable, { row, stamps }: KeptRow, now: number): KeptRow {
  return {
    row: { ...row, ...table.insteadOfDelete, deleted: false, savedAt: nextSavedAt(row, now) },
    stamps,
  };
}

/** The merge, with the rules that reach across rows: nothing refers to a row that is not there. */
async function mergeWithReferences(push: Push, change: CheckedChange): Promise<Merge | Refusal> {
  const { book, rows, now } = push;
  const { table, rowId } = change;
  const merge = mergeChange(change, rows.get(table, rowId), push);
  if (typeof merge === 'string' || merge.kept === null) return merge;

  const targets = referencesIn(table, merge.after).map(({ table: name, id }) => {
    const target = tableNamed(name);
    return { target, kept: rows.get(target, id) };
  });
  if (targets.some(({ kept }) => !kept)) return 'missing';
  for (const { target, kept } of targets) {
    if (kept?.row.deleted && target.insteadOfDelete)
      rows.set(target, keptInsteadOfDeleted(target, kept, now));
  }

  if (!merge.kept.row.deleted || !table.insteadOfDelete) return merge;
  // Earlier changes of this push may be the ones that refer to it.
  await rows.save();
  if (!(await book.isReferenced(table, rowId))) return merge;
  return {
    verdict: 'superseded',
    kept: keptInsteadOfDeleted(table, merge.kept, now),
    before: {},
    after: table.insteadOfDelete,
    lost: merge.after,
    losers: [change.deviceId],
  };
}

async function applyChange(push: Push, change: CheckedChange): Promise<LogEntry> {
  const { id, table, rowId, op, at } = change;
  const entry = {
    id,
    tableName: table.name,
    rowId,
    subjectId: rowId,
    op,
    at,
    userId: push.membership.userId,
  };
  const merge = await mergeWithReferences(push, change);
  if (typeof merge === 'string') {
    return { ...entry, verdict: 'refused', refusal: merge, before: {}, after: {}, lost: {} };
  }
  const { kept, losers, ...outcome } = merge;
  if (kept) push.rows.set(table, kept);
  for (const deviceId of new Set(losers)) tell(push, deviceId, 'lost_conflict', change);
  const subjectId = fieldValue(push.rows.get(table, rowId)?.row ?? {}, table.parentField ?? 'id');
  return { refusal: null, ...entry, ...outcome, subjectId: String(subjectId) };
}

function wasRenumbered({ rows }: Push, { table, rowId, offered }: CheckedChange): boolean {
  const { numberField } = table;
  const saved = rows.get(table, rowId)?.row;
  if (!offered || !saved || numberField === undefined) return false;
  return fieldValue(saved, numberField) !== fieldValue(offered, numberField);
}

/** Most offered rows were never lost, and offering one again changes nothing. */
function isWorthLogging({ op, verdict, after }: LogEntry): boolean {
  return op !== 'offer' || verdict !== 'applied' || Object.keys(after).length > 0;
}

/** Applies a batch in order. Each change gets its own verdict, and a replayed one its first again. */
export async function applyPush(
  book: LockedBook,
  request: PushRequest,
  context: PushContext,
): Promise<ChangeResult[]> {
  const checked = request.changes.map((sent) => ({
    changeId: sent.id,
    change: checkChange(sent, request, context),
  }));
  const changes = checked.flatMap(({ change }) => (typeof change === 'string' ? [] : [change]));
  const verdicts = await book.verdicts(changes.map(({ id }) => id));
  const push: Push = { ...context, book, rows: await loadWorkingRows(book, changes) };

  const entries: LogEntry[] = [];
  const fresh: CheckedChange[] = [];
  for (const change of changes) {
    if (verdicts.has(change.id)) continue;
    const entry = await applyChange(push, change);
    verdicts.set(change.id, entry);
    entries.push(entry);
    fresh.push(change);
  }
  await push.rows.save();
  for (const change of fresh) {
    if (wasRenumbered(push, change)) tell(push, change.deviceId, 'renumbered', change);
  }
  await push.rows.save();
  for (const sequel of pushSequels) await sequel(book, entries, context);
  await book.log(entries.filter(isWorthLogging));

  return checked.map(({ changeId, change }) => {
    if (typeof change === 'string')
      return { changeId, verdict: 'refused', refusal: change, row: null };
    const { verdict, refusal }: Verdict = verdicts.get(changeId) ?? {
      verdict: 'refused',
      refusal: 'invalid',
    };
    const kept = push.rows.get(change.table, change.rowId);
    return { changeId, verdict, refusal, row: kept ? { ...kept.row } : null };
  });
}
