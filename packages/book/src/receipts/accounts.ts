import { settle, type Account, type AccountRows } from '@dealbook/domain/receipts/account';
import {
  openingBalancesTable,
  type OpeningBalance,
} from '@dealbook/domain/receipts/opening-balance';
import { receiptsTable } from '@dealbook/domain/receipts/receipt';
import { sql } from 'kysely';
import type { Book } from '../book';
import { partyNames } from '../reports/group-names';
import { fromStored } from '../store/stored-row';

export type PartyAccount = Account & Pick<AccountRows, 'opening'>;

export type NamedAccount = Account & { partyId: string; name: string };

function noRows(): AccountRows {
  return { opening: null, bills: [], receipts: [] };
}

/** One for each party, or for `partyId` alone: the latest, if two devices each made one. */
export async function listOpeningBalances(
  { db }: Book,
  partyId?: string,
): Promise<OpeningBalance[]> {
  const query = db.selectFrom('openingBalances').selectAll().orderBy('updatedAt').orderBy('id');
  const rows = await (
    partyId === undefined ? query : query.where('partyId', '=', partyId)
  ).execute();
  const latestByParty = new Map(rows.map((row) => [row.partyId, row]));
  return [...latestByParty.values()].map((row) => fromStored(openingBalancesTable, row));
}

async function readRowsByParty(
  book: Book,
  onlyPartyId?: string,
): Promise<Map<string, AccountRows>> {
  const { db } = book;
  const isIncluded = sql<boolean>`deleted = 0 and ${onlyPartyId === undefined ? sql`true` : sql`partyId = ${onlyPartyId}`}`;
  const byParty = new Map<string, AccountRows>();
  const getPartyRows = ({ partyId }: { partyId: string }): AccountRows => {
    const rows = byParty.get(partyId) ?? noRows();
    byParty.set(partyId, rows);
    return rows;
  };
  const bills = db
    .selectFrom('bills')
    .select(['id', 'partyId', 'billDate', 'series', 'serial', 'totalPaise'])
    .where('cancelledAt', 'is', null);
  for (const opening of await listOpeningBalances(book, onlyPartyId))
    getPartyRows(opening).opening = opening;
  for (const row of await bills.where(isIncluded).execute()) getPartyRows(row).bills.push(row);
  for (const row of await db.selectFrom('receipts').selectAll().where(isIncluded).execute()) {
    getPartyRows(row).receipts.push(fromStored(receiptsTable, row));
  }
  return byParty;
}

export async function readAccount(book: Book, partyId: string): Promise<PartyAccount> {
  const rows = (await readRowsByParty(book, partyId)).get(partyId) ?? noRows();
  return { ...settle(rows), opening: rows.opening };
}

/** Every party that owes money or has paid in advance, the largest debt first. */
export async function openAccounts(book: Book): Promise<NamedAccount[]> {
  const byParty = await readRowsByParty(book);
  const names = await partyNames(book, [...byParty.keys()]);
  return [...byParty]
    .map(([partyId, rows]) => ({ ...settle(rows), partyId, name: names.get(partyId) ?? '' }))
    .filter(({ balance }) => balance !== 0n)
    .sort((one, other) => Number(other.balance - one.balance));
}
