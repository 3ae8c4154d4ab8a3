import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import {
  awaitsMessage,
  isUnderWay,
  lastSentAt,
  partyStates,
} from '@dealbook/domain/sending/party-state';
import { responsesTable } from '@dealbook/domain/sending/response';
import { sendsTable } from '@dealbook/domain/sending/send';
import type { Derivation } from '../store/derivation';
import { readCorrespondence } from './correspondence';

export interface SendingMarks {
  lastSharedAt: number | null;
  needsSending: boolean;
  disputed: boolean;
}

export const sendingMarks: Derivation<Deal, SendingMarks> = {
  table: dealsTable,
  columns: ['lastSharedAt', 'needsSending', 'disputed'],
  dependsOn: [sendsTable, responsesTable],
  async compute(deals, { db }) {
    const correspondenceOf = await readCorrespondence(db, deals);
    return deals.map((deal) => {
      const correspondence = correspondenceOf(deal.id);
      // Most of a large book is settled, and so is spared the fingerprint.
      const parties = isUnderWay(deal) ? partyStates(deal, correspondence) : [];
      return {
        lastSharedAt: lastSentAt(correspondence.sends),
        needsSending: parties.some((party) => awaitsMessage(deal, party)),
        disputed: parties.some(({ state }) => state === 'disputed'),
      };
    });
  },
};
