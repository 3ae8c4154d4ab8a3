import { contactsTable } from '@dealbook/domain/contacts/contact';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import {
  businessColumns,
  contactColumns,
  getDeliveryColumns,
  getSendColumns,
  memberColumns,
  responseColumns,
  templateColumns,
  type Names,
} from '@dealbook/domain/export/book-columns';
import { tableOf } from '@dealbook/domain/export/columns';
import { UNNUMBERED, workbookColumns } from '@dealbook/domain/export/deal-columns';
import { createHistoryTable } from '@dealbook/domain/export/history-table';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import { stage, type Progress } from '@dealbook/domain/sheets/progress';
import type { Table } from '@dealbook/domain/sheets/table';
import { templateKinds } from '@dealbook/domain/templates/template';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import type { Book } from '../book';
import { creatorNames } from '../deals/creators';
import { downloadBookHistory, type BookHistory, type HistoryClient } from '../history/book-history';
import { standingRows } from '../store/standing-rows';
import { bodyFor, readStationery } from '../templates/templates';
import { listMembers } from '../workspace/members';
import { createBillingTables } from './export-bills';
import { tableOfDeals } from './export-deals';
import { workbookFile, type ExportFile } from './export-file';
import { partyNamer } from './party-namer';
import { createRowTables } from './row-tables';

async function readNames(book: Book): Promise<Names> {
  const deals = await book.db.selectFrom('deals').select(['id', 'dealNo']).execute();
  const numbers = new Map(deals.map(({ id, dealNo }) => [id, dealNo ?? UNNUMBERED]));
  const members = await creatorNames(book);
  return {
    deal: (id) => numbers.get(id),
    party: await partyNamer(book),
    member: (id) => members.get(id),
  };
}

async function createActivityTables(
  book: Book,
  { events, messages }: BookHistory,
): Promise<Table[]> {
  const names = await readNames(book);
  const sends = await standingRows(book.db, sendsTable);
  const responses = await standingRows(book.db, responsesTable);
  return [
    ...(await createRowTables(book, deliveriesTable, {
      name: 'Deliveries',
      columns: getDeliveryColumns(names),
      sortField: 'deliveryDate',
    })),
    tableOf('Messages Sent', getSendColumns(names, messages), sends),
    tableOf(
      'Confirmations',
      responseColumns(names, sends),
      responses.filter(({ answer }) => answer !== 'lapsed'),
    ),
    createHistoryTable(names, events),
  ];
}

async function settingTables(book: Book): Promise<Table[]> {
  const stationery = await readStationery(book);
  const templates = stationery
    ? templateKinds.map((kind) => ({ kind, body: bodyFor(stationery, kind) }))
    : [];
  return [
    tableOf('Business', businessColumns, await standingRows(book.db, profilesTable)),
    tableOf('Members', memberColumns, await listMembers(book)),
    tableOf('Templates', templateColumns, templates),
  ];
}

async function createDealTable(book: Book, deleted: 0 | 1, progress: Progress): Promise<Table> {
  const query = book.db.selectFrom('deals').where('deals.deleted', '=', deleted);
  const table = await tableOfDeals(book, query, workbookColumns(book.membership), progress);
  return deleted ? { ...table, name: 'Deleted Deals' } : table;
}

/**
 * The whole workspace, for its owner only. Empty sheets are omitted. If `client` is null, the
 * history and the message texts are omitted too, because only the server has them.
 */
export async function createBookWorkbook(
  book: Book,
  client: HistoryClient | null,
  progress: Progress,
): Promise<ExportFile<Uint8Array>> {
  if (book.membership.role !== 'owner') throw new ServiceError('not_allowed');
  const history: BookHistory = client
    ? await downloadBookHistory(book, client, stage(progress, 0, 0.4))
    : { events: [], messages: new Map() };
  const deals = await createDealTable(book, 0, stage(progress, 0.4, 0.65));
  const otherTables = [
    await createDealTable(book, 1, stage(progress, 0.65, 0.7)),
    ...(await createRowTables(book, contactsTable, { name: 'Contacts', columns: contactColumns })),
    ...(await createActivityTables(book, history)),
    ...(await createBillingTables(book)),
    ...(await settingTables(book)),
  ];
  return workbookFile(
    `deal-book_${book.today()}${client ? '' : '_without-history'}`,
    [deals, ...otherTables.filter(({ rows }) => rows.length > 0)],
    stage(progress, 0.7, 1),
  );
}
