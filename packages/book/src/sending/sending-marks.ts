import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { activeStatuses, isActive } from '@dealbook/domain/deals/status';
import { computeMarks, type SendingMarks } from '@dealbook/domain/sending/marks';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import { sql } from 'kysely';
import type { Derivation } from '../store/derivation';
import { readCorrespondence } from './correspondence';

export const sendingMarks: Derivation<Deal, SendingMarks> = {
  table: dealsTable,
  columns: ['needsSending', 'disputed'],
  dependsOn: [sendsTable, responsesTable],
  // The unary plus keeps SQLite on the primary key instead of the status index.
  refreshCondition: sql`+status in (${sql.join(activeStatuses)})`,
  async compute(deals, { db }) {
    const correspondenceOf = await readCorrespondence(db, deals.filter(isActive));
    return deals.map((deal) => computeMarks(deal, correspondenceOf(deal.id)));
  },
};
