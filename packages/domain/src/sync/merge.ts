import type { Refusal } from '../wire/sync';
import type { CheckedChange, PushContext } from './check-change';
import type { KeptRow } from './locked-book';
import {
  hasSeen,
  mergeEditedGroup,
  mergeOfferedGroup,
  stampOf,
  type GroupOutcome,
} from './merge-group';
import { may, type Ruling, type SyncedRow } from './synced-table';
import { blankRow, differingGroups, groupsIn, groupValues, type Values } from './values';

export interface Merge {
  verdict: 'applied' | 'superseded';
  /** Null when there is nothing to store. */
  kept: KeptRow | null;
  before: Values;
  after: Values;
  lost: Values;
  /** The devices to tell that a value of theirs lost. */
  losers: string[];
}

type Context = Pick<PushContext, 'membership' | 'now'>;

const NOTHING_TO_DO: Merge = {
  verdict: 'applied',
  kept: null,
  before: {},
  after: {},
  lost: {},
  losers: [],
};

export function nextSavedAt(row: SyncedRow, now: number): number {
  return Math.max(now, row.savedAt + 1);
}

function rulingOn(
  change: CheckedChange,
  current: SyncedRow | null,
  next: SyncedRow,
  { membership, now }: Context,
): Ruling {
  return change.table.rule?.({ op: change.op, current, next, membership, now }) ?? {};
}

function create(change: CheckedChange, context: Context): Merge | Refusal {
  const { table, values, at } = change;
  if (!may(context.membership.role, 'create', table)) return 'not_allowed';
  const blank = blankRow(table, change, context.membership.userId);
  const row = { ...blank, ...values, savedAt: context.now, ...change.offered };
  const created = { at, savedAt: row.savedAt, devices: [change.deviceId] };
  return (
    rulingOn(change, null, row, context).refusal ?? {
      ...NOTHING_TO_DO,
      kept: { row, stamps: { created } },
      after: { ...values, ...change.logOnly },
    }
  );
}

function remove(change: CheckedChange, current: KeptRow, context: Context): Merge | Refusal {
  const { table } = change;
  const { row, stamps } = current;
  if (!may(context.membership.role, 'delete', table)) return 'not_allowed';
  if (row.deleted) return NOTHING_TO_DO;
  const unseen = Object.keys(table.groups).filter(
    (group) => !hasSeen(change, group, stampOf(current, group)),
  );
  const times = {
    updatedAt: Math.max(row.updatedAt, change.at),
    savedAt: nextSavedAt(row, context.now),
  };
  return {
    verdict: 'applied',
    kept: { row: { ...row, ...times, deleted: true }, stamps },
    before: { deleted: false },
    after: { deleted: true },
    lost: groupValues(table, unseen, row),
    losers: unseen.flatMap((group) => stampOf(current, group).devices),
  };
}

function settle(
  change: CheckedChange,
  { row, stamps }: KeptRow,
  outcomes: GroupOutcome[],
  savedAt: number,
): Merge {
  const valuesOf = (source: object, chosen: (outcome: GroupOutcome) => boolean): Values =>
    groupValues(
      change.table,
      outcomes.filter(chosen).map(({ group }) => group),
      source,
    );
  const applied = ({ result }: GroupOutcome): boolean => result === 'applied';
  const lost = ({ result }: GroupOutcome): boolean => result === 'lost';
  const after = valuesOf(change.values, applied);
  const times = {
    updatedAt: Math.max(row.updatedAt, change.at),
    savedAt: Math.max(row.savedAt, savedAt),
  };
  return {
    verdict: outcomes.some(lost) ? 'superseded' : 'applied',
    kept: {
      row: outcomes.some(applied) ? { ...row, ...after, ...times } : row,
      stamps: {
        ...stamps,
        ...Object.fromEntries(outcomes.map(({ group, stamp }) => [group, stamp])),
      },
    },
    before: valuesOf(row, applied),
    after,
    lost: {
      ...valuesOf(row, (outcome) => applied(outcome) && outcome.losers.length > 0),
      ...valuesOf(change.values, lost),
    },
    losers: outcomes.flatMap(({ losers }) => losers),
  };
}

function mergeEdit(change: CheckedChange, current: KeptRow, context: Context): Merge | Refusal {
  const { table, values, offered } = change;
  const { row } = current;
  if (!may(context.membership.role, 'update', table)) return 'not_allowed';
  if (row.deleted)
    return { ...NOTHING_TO_DO, verdict: 'superseded', lost: values, losers: [change.deviceId] };
  const next = { ...row, ...values };
  // Two devices that import one file create the same row ids. The stored values take precedence.
  const ruling: Ruling =
    change.sentOp === 'create'
      ? { loses: Object.keys(table.groups) }
      : rulingOn(change, row, next, context);
  if (ruling.refusal) return ruling.refusal;
  const differing = differingGroups(table, row, next);
  const savedAt = offered?.savedAt ?? nextSavedAt(row, context.now);
  const mergeGroup = offered ? mergeOfferedGroup : mergeEditedGroup;
  const outcomes = groupsIn(table, values).map((group) => {
    const contest = {
      group,
      stamp: stampOf(current, group),
      differs: differing.includes(group),
      ruling,
    };
    return mergeGroup(contest, change, savedAt);
  });
  return settle(change, current, outcomes, savedAt);
}

/** What one change makes of one row, or why it is refused. */
export function mergeChange(
  change: CheckedChange,
  current: KeptRow | undefined,
  context: Context,
): Merge | Refusal {
  const { op, offered, table } = change;
  const carriesRow = op === 'create' || op === 'offer';
  if (!current) return carriesRow ? create(change, context) : 'missing';
  if (carriesRow && table.kind === 'append_only') return NOTHING_TO_DO;
  if (offered && current.row.deleted) return NOTHING_TO_DO;
  if (op === 'delete' || offered?.deleted) return remove(change, current, context);
  const isSameCopy =
    offered !== null &&
    offered.savedAt <= current.row.savedAt &&
    differingGroups(table, current.row, change.values).length === 0;
  return isSameCopy ? NOTHING_TO_DO : mergeEdit(change, current, context);
}
