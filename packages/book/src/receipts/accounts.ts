import { settle, type Account, type AccountRows } from '@dealbook/domain/receipts/account';
import { openingBalancesTable } from '@dealbook/domain/receipts/opening-balance';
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

async function rowsByParty({ db }: Book, only?: string): Promise<Map<string, AccountRows>> {
  const counts = sql<boolean>`deleted = 0 and ${only === undefined ? sql`true` : sql`partyId = ${only}`}`;
  const byParty = new Map<string, AccountRows>();
  const rowsOf = ({ partyId }: { partyId: string }): AccountRows => {
    const rows = byParty.get(partyId) ?? noRows();
    byParty.set(partyId, rows);
    return rows;
  };
  const openings = db.selectFrom('openingBalances').selectAll().orderBy('updatedAt').orderBy('id');
  const bills = db
    .selectFrom('bills')
    .select(['id', 'partyId', 'billDate', 'series', 'serial', 'totalPaise'])
    .where('cancelledAt', 'is', null);
  for (const row of await openings.where(counts).execute()) {
    rowsOf(row).opening = fromStored(openingBalancesTable, row);
  }
  for (const row of await bills.where(counts).execute()) rowsOf(row).bills.push(row);
  for (const row of await db.selectFrom('receipts').selectAll().where(counts).execute()) {
    rowsOf(row).receipts.push(fromStored(receiptsTable, row));
  }
  return byParty;
}

export async function readAccount(book: Book, partyId: string): Promise<PartyAccount> {
  const rows = (await rowsByParty(book, partyId)).get(partyId) ?? noRows();
  return { ...settle(rows), opening: rows.opening };
}

/** Every party that owes money or has paid in advance, the largest debt first. */
export async function openAccounts(book: Book): Promise<NamedAccount[]> {
  const byParty = await rowsByParty(book);
  const names = await partyNames(book, [...byParty.keys()]);
  return [...byParty]
    .map(([partyId, rows]) => ({ ...settle(rows), partyId, name: names.get(partyId) ?? '' }))
    .filter(({ balance }) => balance !== 0n)
    .sort((one, other) => Number(other.balance - one.balance));
}
