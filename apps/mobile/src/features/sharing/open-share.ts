import { router } from 'expo-router';

/** Who a message is for, and about which deals. */
export interface Addressing {
  /** Null for a general message. */
  partyId: string | null;
  dealIds: readonly string[];
}

export function openShare({ partyId, dealIds }: Addressing): void {
  router.push(`/share?deals=${dealIds.join(',')}${partyId === null ? '' : `&party=${partyId}`}`);
}
