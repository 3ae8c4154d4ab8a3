import {
  brokerageSlots,
  type BrokerageSlot,
  type PayingSide,
} from '@dealbook/domain/brokerage/brokerage';
import { useBook } from '../session/book-context';

export interface PayerSlot extends BrokerageSlot {
  /** Picks the wording: `own` where the business itself pays. */
  payer: PayingSide | 'own';
}

export function useBrokerageSlots(): PayerSlot[] {
  const { ownerRole } = useBook().membership.workspace;
  return brokerageSlots(ownerRole).map((slot) => ({
    ...slot,
    payer: slot.side === ownerRole ? 'own' : slot.side,
  }));
}
