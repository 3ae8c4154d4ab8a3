import { typedTaxIdSchema } from '../bills/gstin';
import { contactSchema, newContact } from '../contacts/contact';
import { formatPhone } from '../contacts/phone';
import { tradeRoles, type TradeRole } from '../workspaces/workspace';
import { isRounded, readPhones } from './phone-cells';
import type { PlannedContact } from './plan';
import { checked, refuse, type FieldRow, type RowReader } from './read-rows';
import { vocabulary, wordsOf } from './vocabulary';

const readCategory = vocabulary<TradeRole | 'both'>({
  buyer:
    'buyer, buyers, purchaser, customer, customers, debtor, debtors, kharidar, khariddar, lewal, खरीदार, खरीददार, क्रेता, लेवाल, ग्राहक, ખરીદનાર',
  seller:
    'seller, sellers, supplier, suppliers, vendor, manufacturer, creditor, creditors, bechwal, vikreta, विक्रेता, बेचवाल, बिकवाल, વેચનાર',
  broker: 'broker, brokers, dalal, agent, दलाल, ब्रोकर, દલાલ',
  both: 'both, dono, दोनों, બંને',
});

function categoriesIn(cell: string): TradeRole[] {
  const named = wordsOf(cell).map(readCategory);
  return tradeRoles.filter(
    (role) => named.includes(role) || (role !== 'broker' && named.includes('both')),
  );
}

/** The first number is the contact's. `others` are kept in its notes. */
function phonesOf(row: FieldRow): { phone: string | null; others: string[] } {
  const cells = row.cells('phone').filter((cell) => cell !== '0');
  const read = cells.map(readPhones);
  const [phone = null, ...more] = new Set(read.flatMap(({ phones }) => phones));
  if (cells.some(isRounded)) refuse(row, 'phone', 'cell.roundedPhone');
  if (phone === null && cells.length > 0) refuse(row, 'phone', 'phone.invalid');
  return { phone, others: [...more.map(formatPhone), ...read.flatMap(({ unread }) => unread)] };
}

/** Google joins a contact's several values with this. */
function firstOf(cell: string): string {
  return cell.split(':::').find((part) => part.trim() !== '') ?? '';
}

/** A firm may well be called Total Agro, so only a bare label, or one with a count, is a total. */
function isFiller(row: FieldRow, label: string | undefined): boolean {
  const isBare =
    label !== undefined &&
    /^(\S+\s)?(totals?|कुल|योग|કુલ)(\s(parties|contacts))?[\s:=\d-]*$/i.test(label);
  if (isBare) return readPhones(row.value('phone')).phones.length === 0;
  return (['name', 'firm', 'phone', 'city'] as const).every((field) => row.value(field) === '');
}

/** A contact whose row names no category has none yet. */
function read(row: FieldRow): PlannedContact {
  const { shape } = contactSchema;
  const firm = checked(row, 'firm', shape.firm, firstOf(row.value('firm')));
  const name = checked(row, 'name', shape.name, row.cells('name').join(' ') || (firm ?? ''));
  const { phone, others } = phonesOf(row);
  const contact = newContact({
    name,
    firm,
    phone,
    city: checked(row, 'city', shape.city, firstOf(row.value('city'))),
    addressLine: checked(row, 'addressLine', shape.addressLine, firstOf(row.value('addressLine'))),
    taxId: checked(row, 'taxId', typedTaxIdSchema, row.value('taxId')),
    notes: checked(row, 'notes', shape.notes, [row.text('notes'), ...others].join('\n')),
    categories: categoriesIn(row.text('categories')),
  });
  return { line: row.line, contact };
}

export const contactReader: RowReader<PlannedContact> = { isFiller, read };
