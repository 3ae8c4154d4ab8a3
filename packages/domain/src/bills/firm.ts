import { partyName, type Contact } from '../contacts/contact';
import { nameKey } from '../text/name-key';
import type { Profile } from '../workspaces/profile';
import type { BillHead, Firm } from './bill';

export function ownFirm(profile: Profile): BillHead['issuer'] {
  const { firmName, addressLine, phone, taxId, bankDetails, upiId } = profile;
  return { name: firmName, address: addressLine, phone, taxId, bankDetails, upiId };
}

function addressOf({ addressLine, city }: Contact): string | null {
  if (addressLine === null || city === null) return addressLine ?? city;
  return nameKey(addressLine).endsWith(nameKey(city)) ? addressLine : `${addressLine}, ${city}`;
}

export function partyFirm(contact: Contact): Firm {
  const { phone, taxId } = contact;
  return { name: partyName(contact), address: addressOf(contact), phone, taxId };
}
