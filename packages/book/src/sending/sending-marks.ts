import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { marksOf, type SendingMarks } from '@dealbook/domain/sending/marks';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import type { Derivation } from '../store/derivation';
import { readCorrespondence } from './correspondence';

export const sendingMarks: Derivation<Deal, SendingMarks> = {
  table: dealsTable,
  columns: ['lastSharedAt', 'needsSending', 'disputed'],
  dependsOn: [sendsTable, responsesTable],
  async compute(deals, { db }) {
    const correspondenceOf = await readCorrespondence(db, deals);
    return deals.map((deal) => marksOf(deal, correspondenceOf(deal.id)));
  },
};
