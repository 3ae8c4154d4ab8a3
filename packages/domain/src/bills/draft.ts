import { z } from 'zod';
import type { Contact } from '../contacts/contact';
import { fingerprint } from '../text/fingerprint';
import type { Profile } from '../workspaces/profile';
import type { Membership } from '../workspaces/workspace';
import { billHeadSchema, type BillHead } from './bill';
import { linesFor, lineTerms, type Line, type Trade } from './bill-line';
import { ownFirm, partyFirm } from './firm';
import { gstinState } from './gstin';
import { gstOn, gstRates } from './tax';

/** A party's further deals wait for its next bill. */
export const MAX_BILL_LINES = 1000;

export const billChoicesSchema = billHeadSchema
  .pick({ billDate: true, periodFrom: true, periodTo: true, placeOfSupply: true })
  .extend({ gstRate: z.literal(gstRates) });

/** What the owner decides. The place of supply counts only for a party without a GSTIN. */
export type BillChoices = z.infer<typeof billChoicesSchema>;

export interface Draft {
  head: BillHead;
  lines: Line[];
}

/** Only a broker earns brokerage, and the money is the owner's business alone. */
export function mayBill({ role, workspace }: Membership): boolean {
  return role === 'owner' && workspace.ownerRole === 'broker';
}

/** A tax invoice must carry its issuer's GSTIN, which also tells which taxes apply. */
export function lacksGstin({ gstRegistered, taxId }: Profile): boolean {
  return gstRegistered && gstinState(taxId) === null;
}

/** The device's preview and the server's bill both come from here. */
export function draftBill(
  profile: Profile,
  party: Contact,
  lines: Line[],
  { billDate, periodFrom, periodTo, gstRate, placeOfSupply: chosenPlace }: BillChoices,
): Draft {
  const ownState = profile.gstRegistered ? gstinState(profile.taxId) : null;
  const placeOfSupply = ownState && (gstinState(party.taxId) ?? chosenPlace ?? ownState);
  const brokeragePaise = lines.reduce((sum, line) => sum + line.brokeragePaise, 0);
  const taxes = ownState ? gstOn(brokeragePaise, gstRate, placeOfSupply === ownState) : [];
  const head = {
    partyId: party.id,
    billDate,
    periodFrom,
    periodTo,
    issuer: ownFirm(profile),
    party: partyFirm(party),
    placeOfSupply,
    lineCount: lines.length,
    brokeragePaise,
    taxes,
    totalPaise: taxes.reduce((sum, tax) => sum + tax.paise, brokeragePaise),
  };
  return { head, lines };
}

/** The rows from which a batch of bills is drafted. */
export interface DraftSource {
  profile: Profile | null;
  parties: readonly Contact[];
  trade: Trade;
}

/** Null if `source` lacks the profile or the party, or the profile lacks a required GSTIN. */
export function draftOrder(
  { profile, parties, trade }: DraftSource,
  order: BillChoices & { partyId: string; dealIds: readonly string[] },
): Draft | null {
  const party = parties.find(({ id }) => id === order.partyId);
  if (!profile || !party || lacksGstin(profile)) return null;
  const dealIds = new Set(order.dealIds);
  const deals = trade.deals.filter(({ id }) => dealIds.has(id));
  return draftBill(profile, party, linesFor(party.id, { ...trade, deals }), order);
}

export function draftFingerprint({ head, lines }: Draft): string {
  return fingerprint([head, ...lines.map(lineTerms)]);
}
