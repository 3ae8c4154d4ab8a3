import type { Contact } from '../contacts/contact';
import type { CalendarDate } from '../dates/calendar-date';
import type { TradeRole } from '../workspaces/workspace';
import { blankDeal, typedDeal, type DealEntry, type TypedDeal } from './deal-form';
import { partySlots } from './parties';
import type { TypedGoods } from './typed-goods';

/** The same deal again today. Its notes and brokerage belonged to that day's deal, so they stay behind. */
export function repeatOf(deal: DealEntry, today: CalendarDate): TypedDeal {
  const { dealDate, notes, brokerage } = blankDeal(today);
  return { ...typedDeal(deal), dealDate, notes, brokerage };
}

/** Another item for the same parties, on the same day and terms. */
export function anotherAfter(deal: DealEntry): TypedDeal {
  const { buyerId, sellerId, brokerId, brokerage, deliveryTerms, paymentTerms } = typedDeal(deal);
  const kept = { buyerId, sellerId, brokerId, brokerage, deliveryTerms, paymentTerms };
  return { ...blankDeal(deal.dealDate), ...kept };
}

/** A blank deal with the contact on `side`, if the workspace fills that side with contacts. */
export function dealWith(
  contact: Pick<Contact, 'id' | 'categories'>,
  { ownerRole, today, side }: { ownerRole: TradeRole; today: CalendarDate; side?: string },
): TypedDeal {
  const sides = sidesOpenTo(contact, ownerRole);
  const chosen = sides.find((open) => open === side) ?? sides[0];
  return { ...blankDeal(today), ...(chosen && { [`${chosen}Id`]: contact.id }) };
}

/** The sides that suit the contact's categories, or every side when none does. */
export function sidesOpenTo(
  { categories }: Pick<Contact, 'categories'>,
  ownerRole: TradeRole,
): TradeRole[] {
  const sides = partySlots(ownerRole).map(({ side }) => side);
  const suited = sides.filter((side) => categories.includes(side));
  return suited.length > 0 ? suited : sides;
}

type Units = Pick<TypedGoods, 'quantityUnit' | 'unitWeight' | 'rateUnit'>;

/** The units and weight of the item's `last` deal, except where they would change a typed number. */
export function unitsFollowing(last: DealEntry, typed: TypedGoods): Units {
  const usual = typedDeal(last);
  const hasQuantity = typed.quantity.trim() !== '';
  const keepsWeight =
    hasQuantity && (typed.unitWeight.trim() !== '' || typed.quantityUnit !== usual.quantityUnit);
  return {
    quantityUnit: hasQuantity ? typed.quantityUnit : usual.quantityUnit,
    unitWeight: keepsWeight ? typed.unitWeight : usual.unitWeight,
    rateUnit: typed.rate.trim() === '' ? usual.rateUnit : typed.rateUnit,
  };
}
