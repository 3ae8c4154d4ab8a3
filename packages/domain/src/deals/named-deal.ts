import { partyName, type Contact } from '../contacts/contact';
import type { TradeRole } from '../workspaces/workspace';
import type { Deal } from './deal';

export interface DealParty {
  name: string;
  /** Null for the workspace's own side. */
  contact: Contact | null;
}

/** A deal with its parties looked up, ready to be shown, sent or exported. */
export interface NamedDeal extends Deal {
  parties: Record<TradeRole, DealParty | null>;
}

/** The workspace's own side reads as its firm name. */
export function dealNamer(
  ownerRole: TradeRole,
  firmName: string,
  contacts: readonly Contact[],
): (deal: Deal) => NamedDeal {
  const own = { name: firmName, contact: null };
  const named = new Map(
    contacts.map((contact) => [contact.id, { name: partyName(contact), contact }]),
  );
  return (deal) => {
    const party = (side: TradeRole): DealParty | null =>
      side === ownerRole ? own : (named.get(deal[`${side}Id`] ?? '') ?? null);
    return {
      ...deal,
      parties: { seller: party('seller'), buyer: party('buyer'), broker: party('broker') },
    };
  };
}
