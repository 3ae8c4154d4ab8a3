import type { Proposal, Ruling, SyncedTable } from '../sync/synced-table';
import { memberRoles } from '../workspaces/workspace';
import { dealSchema, type Deal, type NewDeal } from './deal';
import {
  isDateWithinLimit,
  isValueTooLarge,
  isWholeWhereCounted,
  partyProblems,
} from './deal-rules';
import { isStatusStep, maySetStatus } from './status';
import { isCounted } from './units';

function isValid({ current, next, membership, now }: Proposal<Deal>): boolean {
  const { ownerRole } = membership.workspace;
  return (
    isDateWithinLimit(next.dealDate, current?.dealDate, now) &&
    isWholeWhereCounted(next) &&
    (isCounted(next.quantityUnit) || next.unitWeightGrams === null) &&
    !isValueTooLarge(next) &&
    next[`${ownerRole}Id`] === null &&
    partyProblems(next, ownerRole).length === 0
  );
}

function ruleOnStatus({ current, next, op, membership }: Proposal<Deal>): Ruling {
  if (current === null || current.status === next.status) return {};
  const isAllowed = maySetStatus(membership.role, next.status);
  if (op === 'offer') {
    // An offered row may be several steps ahead of the backup.
    return isAllowed && current.status !== 'delivered' ? {} : { loses: ['status'] };
  }
  if (!isAllowed) return { refusal: 'not_allowed' };
  if (!isStatusStep(current.status, next.status)) return { loses: ['status'] };
  return next.status === 'delivered' ? { wins: ['status'] } : {};
}

export const dealsTable: SyncedTable<Deal, NewDeal> = {
  name: 'deals',
  kind: 'merged',
  schema: dealSchema,
  groups: {
    date: ['dealDate'],
    // Merged one by one, these could come out as cotton at wheat's price.
    goods: [
      'item',
      'quality',
      'quantityMilli',
      'quantityUnit',
      'unitWeightGrams',
      'ratePaise',
      'rateUnit',
    ],
    parties: ['buyerId', 'sellerId', 'brokerId', 'brokerage'],
    delivery: ['deliveryTerms'],
    payment: ['paymentTerms'],
    notes: ['notes'],
    status: ['status'],
    origin: ['imported', 'reference', 'billedElsewhere'],
  },
  access: { read: memberRoles, create: memberRoles, update: memberRoles, delete: ['owner'] },
  references: { buyerId: 'contacts', sellerId: 'contacts', brokerId: 'contacts' },
  numberField: 'dealNo',
  dateField: 'dealDate',
  rule: (proposal) => (isValid(proposal) ? ruleOnStatus(proposal) : { refusal: 'invalid' }),
};
