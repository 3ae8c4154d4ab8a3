import type { TradeRole } from '../workspaces/workspace';

export type PartyField = `${TradeRole}Id`;

export type Parties = Record<PartyField, string | null>;

export interface PartySlot {
  side: TradeRole;
  field: PartyField;
  required: boolean;
}

const SELLER: PartySlot = { side: 'seller', field: 'sellerId', required: true };
const BUYER: PartySlot = { side: 'buyer', field: 'buyerId', required: true };
const BROKER: PartySlot = { side: 'broker', field: 'brokerId', required: false };

/** The sides that a workspace fills with contacts. Its own side is the business itself. */
export function partySlots(ownerRole: TradeRole): PartySlot[] {
  return [SELLER, BUYER, BROKER].filter(({ side }) => side !== ownerRole);
}
