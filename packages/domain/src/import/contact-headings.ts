import type { ContactField } from './fields';
import { headingReader } from './heading-reader';

const readName = headingReader<ContactField | 'namePart' | 'party'>({
  name: 'name, full name, display name, contact name, contact person, person, owner, proprietor, naam, नाम, संपर्क व्यक्ति, मालिक, નામ',
  namePart:
    'first name, middle name, last name, given name, additional name, family name, surname, उपनाम',
  party:
    'party, ledger, account, customer, supplier, trader, vyapari, पार्टी, व्यापारी, ग्राहक, પાર્ટી, પાર્ટીનું નામ, વેપારી',
  firm: 'firm, company, business, mill, shop, organization, organisation, organization 1 - name, फर्म, कंपनी, कम्पनी, दुकान, प्रतिष्ठान, પેઢી, પેઢીનું નામ',
  phone:
    'phone, phones, ph, mobile, mob, mo, cell, contact, tel, telephone, landline, whatsapp, mobile phone, primary phone, business phone, home phone, office phone, alternate mobile, alt mobile, alternate phone, मोबाइल, मोबाईल, मो, फ़ोन, संपर्क, दूरभाष, व्हाट्सएप, મોબાઇલ, મોબાઈલ, ફોન',
  city: 'city, station, place, town, village, location, mandi, market, centre, center, address 1 - city, business city, shahar, gaon, शहर, स्थान, गांव, मंडी, स्टेशन, नगर, શહેર, ગામ',
  categories:
    'category, categories, type, party type, contact type, role, group, labels, group membership, प्रकार, श्रेणी, वर्ग, પ્રકાર',
  addressLine: 'address, address line, address 1, address 1 - street, pata, पता, સરનામું',
  taxId: 'gstin, gst, gstin/uin, tax id, pan, जीएसटी',
  notes: 'notes, note, remarks, remark, comments, comment, टिप्पणी, नोट, रिमार्क, નોંધ',
});

/** `Mobile 2`, and Google's `Phone 2 - Value`. */
function isNumberedPhone(heading: string): boolean {
  return readName(heading.replace(/\d( - value)?$/i, '')) === 'phone';
}

export function getContactFields(headings: readonly string[]): (ContactField | null)[] {
  const meanings = headings.map((heading) =>
    isNumberedPhone(heading) ? 'phone' : readName(heading),
  );
  const hasPerson = meanings.includes('name') || meanings.includes('namePart');
  return meanings.map((meaning) => {
    if (meaning === 'namePart') return meanings.includes('name') ? null : 'name';
    // Beside a contact person, the party is the firm.
    if (meaning === 'party') return hasPerson ? 'firm' : 'name';
    return meaning ?? null;
  });
}
