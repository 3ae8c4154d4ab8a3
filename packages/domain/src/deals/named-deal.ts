import type { Contact } from '../contacts/contact';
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
