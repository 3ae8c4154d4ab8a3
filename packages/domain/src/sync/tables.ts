import { billsTable } from '../bills/bill';
import { billLinesTable } from '../bills/bill-line';
import { contactsTable } from '../contacts/contact';
import { dealsTable } from '../deals/deals-table';
import { deliveriesTable } from '../deliveries/delivery';
import { openingBalancesTable } from '../receipts/opening-balance';
import { receiptsTable } from '../receipts/receipt';
import { lapseRevivedSends } from '../sending/lapses';
import { responsesTable } from '../sending/response';
import { sendsTable } from '../sending/send';
import { templatesTable } from '../templates/template';
import { membersTable } from '../workspaces/member';
import { profilesTable } from '../workspaces/profile';
import type { MemberRole } from '../workspaces/workspace';
import { noticesTable } from './notice';
import { may, type SyncedTable } from './synced-table';

/** In restore order: a table comes after those that it refers to. */
export const syncedTables: readonly SyncedTable[] = [
  membersTable,
  profilesTable,
  templatesTable,
  contactsTable,
  dealsTable,
  deliveriesTable,
  sendsTable,
  responsesTable,
  billsTable,
  billLinesTable,
  receiptsTable,
  openingBalancesTable,
  noticesTable,
];

/** What the server writes of its own accord once a push is applied, under the same lock. */
export const pushSequels = [lapseRevivedSends];

export function findTable(name: string): SyncedTable | undefined {
  return syncedTables.find((table) => table.name === name);
}

export function tableNamed(name: string): SyncedTable {
  const table = findTable(name);
  if (!table) throw new Error(`No synced table is named ${name}`);
  return table;
}

export function readableTables(role: MemberRole): SyncedTable[] {
  return syncedTables.filter((table) => may(role, 'read', table));
}
