import type { Correspondence } from '@dealbook/domain/sending/party-state';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import { readRows } from '../store/read-rows';
import type { BookDb } from '../store/schema';

function byDeal<Row extends { dealId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.dealId, [...(groups.get(row.dealId) ?? []), row]);
  return groups;
}

/** Reads for all the deals at once, and returns the look-up for each. */
export async function readCorrespondence(
  db: BookDb,
  deals: readonly { id: string }[],
): Promise<(dealId: string) => Correspondence> {
  const ids = deals.map(({ id }) => id);
  const sends = byDeal(await readRows(db, sendsTable, ids, 'dealId'));
  const responses = byDeal(await readRows(db, responsesTable, [...sends.keys()], 'dealId'));
  return (dealId) => ({ sends: sends.get(dealId) ?? [], responses: responses.get(dealId) ?? [] });
}
