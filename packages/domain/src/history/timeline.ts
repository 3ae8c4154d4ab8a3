import type { z } from 'zod';
import { dealSchema, type Deal, type NewDeal } from '../deals/deal';
import { dealsTable } from '../deals/deals-table';
import { deliveriesTable, deliverySchema, type NewDelivery } from '../deliveries/delivery';
import type { Correspondence } from '../sending/party-state';
import { inAnswerOrder } from '../sending/response';
import { sendsTable, sentMessageSchema, type SentMessage } from '../sending/send';
import type { LoggedChange } from '../wire/history';

/** A whole row on either side of one change. */
export interface Revision<Row> {
  action: 'added' | 'edited' | 'deleted';
  before: Row;
  after: Row;
  /** The row as it would be with the values that lost a conflict, if any did. */
  lost: Row | null;
}

type MemberEvent =
  | ({ kind: 'deal' } & Revision<NewDeal>)
  | ({ kind: 'delivery' } & Revision<NewDelivery>)
  /** The message is null where a server lost its log and got the send back from a device. */
  | { kind: 'sent'; sendId: string; message: SentMessage | null };

interface Answer {
  kind: 'confirmed' | 'disputed';
  partyId: string | null;
  remark: string | null;
}

export type TimelineEvent = { id: string; at: number; userId: string | null } & (
  MemberEvent | Answer
);

function revise<Row>(
  schema: z.ZodType<Row>,
  change: LoggedChange,
  known: object | undefined,
): Revision<Row> | null {
  const before = schema.safeParse({ ...known, ...change.after, ...change.before }).data;
  const after = schema.safeParse({ ...known, ...change.after }).data;
  const [hadValues, hasValues, hasLost] = [change.before, change.after, change.lost].map(
    (values) => Object.keys(values).length > 0,
  );
  if (!before || !after || !(hasValues || hasLost)) return null;
  const written = hasValues && !hadValues ? 'added' : 'edited';
  return {
    action: change.after.deleted === true ? 'deleted' : written,
    before,
    after,
    lost: hasLost ? (schema.safeParse({ ...after, ...change.lost }).data ?? null) : null,
  };
}

function toMemberEvent(change: LoggedChange, known: object | undefined): MemberEvent | null {
  switch (change.tableName) {
    case dealsTable.name: {
      const revision = revise(dealSchema, change, known);
      return revision && { kind: 'deal', ...revision };
    }
    case deliveriesTable.name: {
      const revision = revise(deliverySchema, change, known);
      return revision && { kind: 'delivery', ...revision };
    }
    case sendsTable.name:
      return {
        kind: 'sent',
        sendId: change.rowId,
        message: sentMessageSchema.safeParse(change.after).data ?? null,
      };
    default:
      return null;
  }
}

/** The events in `changes`, in the same order. */
export function listMemberEvents(deal: Deal, changes: readonly LoggedChange[]): TimelineEvent[] {
  const rows = new Map<string, object>([[deal.id, deal]]);
  return changes.flatMap((change) => {
    const { id, at, userId, rowId } = change;
    const event = toMemberEvent(change, rows.get(rowId));
    rows.set(rowId, { ...rows.get(rowId), ...change.after });
    return event ? [{ id, at, userId, ...event }] : [];
  });
}

/**
 * Newest first. Changes keep the server's order, in which each "from" is the previous "to" even if
 * one was made offline hours earlier. Answers are set among them by their time.
 */
export function dealTimeline(
  deal: Deal,
  changes: readonly LoggedChange[],
  { sends, responses }: Correspondence,
): TimelineEvent[] {
  const events = listMemberEvents(deal, changes);
  const inOrder = [...responses].sort(inAnswerOrder);
  for (const { id, updatedAt: at, answer, sendId, remark } of inOrder) {
    if (answer === 'lapsed') continue;
    const partyId = sends.find((send) => send.id === sendId)?.partyId ?? null;
    const next = events.findIndex((event) => event.at > at);
    const event = { id, at, userId: null, kind: answer, partyId, remark };
    events.splice(next === -1 ? events.length : next, 0, event);
  }
  return events.reverse();
}
