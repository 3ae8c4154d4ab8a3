import { contactsTable } from '@dealbook/domain/contacts/contact';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import {
  businessColumns,
  contactColumns,
  deliveryColumns,
  memberColumns,
  responseColumns,
  sendColumns,
  templateColumns,
  type Names,
} from '@dealbook/domain/export/book-columns';
import { tableOf } from '@dealbook/domain/export/columns';
import { UNNUMBERED, workbookColumns } from '@dealbook/domain/export/deal-columns';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import { stage, type Progress } from '@dealbook/domain/sheets/progress';
import type { Table } from '@dealbook/domain/sheets/table';
import { templateKinds } from '@dealbook/domain/templates/template';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import type { Book } from '../book';
import { creatorNames } from '../deals/creators';
import { standingRows } from '../store/standing-rows';
import { bodyFor, readStationery } from '../templates/templates';
import { listMembers } from '../workspace/members';
import { billingTables } from './export-bills';
import { tableOfDeals } from './export-deals';
import { workbookFile, type ExportFile } from './export-file';
import { partyNamer } from './party-namer';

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

async function dealingTables(book: Book): Promise<Table[]> {
  const names = await readNames(book);
  const sends = await standingRows(book.db, sendsTable);
  const responses = await standingRows(book.db, responsesTable);
  return [
    tableOf('Deliveries', deliveryColumns(names), await standingRows(book.db, deliveriesTable)),
    tableOf('Messages Sent', sendColumns(names), sends),
    tableOf(
      'Confirmations',
      responseColumns(names, sends),
      responses.filter(({ answer }) => answer !== 'lapsed'),
    ),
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

/** The whole workspace, with a sheet for each thing that it has any of. Only for its owner. */
export async function bookWorkbook(
  book: Book,
  progress: Progress,
): Promise<ExportFile<Uint8Array>> {
  const { role } = book.membership;
  if (role !== 'owner') throw new ServiceError('not_allowed');
  const columns = workbookColumns(book.membership);
  const deals = book.db.selectFrom('deals');
  const standing = await tableOfDeals(
    book,
    deals.where('deals.deleted', '=', 0),
    columns,
    stage(progress, 0, 0.5),
  );
  const deleted = await tableOfDeals(
    book,
    deals.where('deals.deleted', '=', 1),
    columns,
    stage(progress, 0.5, 0.55),
  );
  const others = [
    tableOf('Contacts', contactColumns, await standingRows(book.db, contactsTable)),
    ...(await dealingTables(book)),
    ...(await billingTables(book)),
    { ...deleted, name: 'Deleted Deals' },
    ...(await settingTables(book)),
  ];
  return workbookFile(
    `deal-book_${book.today()}`,
    [standing, ...others.filter(({ rows }) => rows.length > 0)],
    stage(progress, 0.55, 1),
  );
}
