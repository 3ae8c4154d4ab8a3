import type { LockedBook } from '../sync/locked-book';
import type { Correspondence } from './party-state';
import { responsesTable } from './response';
import { sendsTable } from './send';

/** From the server's rows, for all the deals together. */
export async function readKeptCorrespondence(
  book: Pick<LockedBook, 'rows'>,
  dealIds: readonly string[],
): Promise<Correspondence> {
  const sends = await book.rows(sendsTable, dealIds, 'dealId');
  const responses = await book.rows(responsesTable, dealIds, 'dealId');
  return { sends: sends.map(({ row }) => row), responses: responses.map(({ row }) => row) };
}
