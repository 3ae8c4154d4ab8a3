import type { Deal } from '../deals/deal';
import { isActive } from '../deals/status';
import { tradeRoles, type TradeRole } from '../workspaces/workspace';
import { termsFingerprint, type Terms } from './fingerprint';
import { inAnswerOrder, type SendResponse } from './response';
import type { Send } from './send';

/** All that was sent of one deal, and all that came back. */
export interface Correspondence {
  sends: readonly Send[];
  responses: readonly SendResponse[];
}

export interface PartyState {
  side: TradeRole;
  partyId: string;
  state: 'not_sent' | 'sent' | 'changed' | 'confirmed' | 'disputed';
  /** When the party answered, or else when it was last sent the deal. */
  at: number | null;
  remark: string | null;
}

export function lastSentAt(sends: readonly Send[]): number | null {
  return sends.length === 0 ? null : Math.max(...sends.map(({ updatedAt }) => updatedAt));
}

/** The sends since which the terms have not changed. */
export function standingSends(terms: Terms, { sends, responses }: Correspondence): Send[] {
  if (sends.length === 0) return [];
  const present = termsFingerprint(terms);
  const lapsed = responses.filter(({ answer }) => answer === 'lapsed').map(({ sendId }) => sendId);
  return sends.filter(({ id, fingerprint }) => fingerprint === present && !lapsed.includes(id));
}

/** A party's latest answer to the present terms holds, however often they are sent again. */
export function partyStates(terms: Terms, correspondence: Correspondence): PartyState[] {
  const standing = standingSends(terms, correspondence);

  function stateOf(partyId: string): Pick<PartyState, 'state' | 'at' | 'remark'> {
    const isOwn = (send: Send): boolean => send.partyId === partyId;
    const at = lastSentAt(correspondence.sends.filter(isOwn));
    const ids = standing.filter(isOwn).map(({ id }) => id);
    if (ids.length === 0) return { state: at === null ? 'not_sent' : 'changed', at, remark: null };
    const latest = correspondence.responses
      .filter(({ sendId }) => ids.includes(sendId))
      .sort(inAnswerOrder)
      .at(-1);
    if (!latest) return { state: 'sent', at, remark: null };
    const state = latest.answer === 'confirmed' ? 'confirmed' : 'disputed';
    return { state, at: latest.updatedAt, remark: latest.remark };
  }

  return tradeRoles.flatMap((side) => {
    const partyId = terms[`${side}Id`];
    return partyId === null ? [] : [{ side, partyId, ...stateOf(partyId) }];
  });
}

export function awaitsMessage(
  deal: Pick<Deal, 'status' | 'deleted' | 'imported'>,
  { state }: PartyState,
): boolean {
  return isActive(deal) && (state === 'changed' || (state === 'not_sent' && !deal.imported));
}
