import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { computeMarks, type SendingMarks } from '@dealbook/domain/sending/marks';
import { isUnderWay } from '@dealbook/domain/sending/party-state';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import type { Derivation } from '../store/derivation';
import { readCorrespondence } from './correspondence';

export const sendingMarks: Derivation<Deal, SendingMarks> = {
  table: dealsTable,
  columns: ['needsSending', 'disputed'],
  dependsOn: [sendsTable, responsesTable],
  async compute(deals, { db }) {
    const correspondenceOf = await readCorrespondence(db, deals.filter(isUnderWay));
    return deals.map((deal) => computeMarks(deal, correspondenceOf(deal.id)));
  },
};
