import type { TradeRole } from '../workspaces/workspace';

export const importKinds = ['deals', 'contacts'] as const;

export type ImportKind = (typeof importKinds)[number];

const dealFields = [
  'date',
  'seller',
  'buyer',
  'broker',
  'item',
  'quality',
  'quantity',
  'quantityUnit',
  'unitWeight',
  'rate',
  'rateUnit',
  'total',
  'deliveryTerms',
  'paymentTerms',
  'status',
  'notes',
  'reference',
  'sellerCity',
  'buyerCity',
  'brokerCity',
] as const;

export const contactFields = [
  'name',
  'firm',
  'phone',
  'city',
  'categories',
  'addressLine',
  'taxId',
  'notes',
] as const;

export type DealField = (typeof dealFields)[number];
export type ContactField = (typeof contactFields)[number];
export type Field = DealField | ContactField;

/** What each column of a sheet holds. Null is a column that is not imported. */
export type Assignment = readonly (Field | null)[];

/** These may be spread over several columns, such as a first and a last name. */
export function takesManyColumns(field: Field): boolean {
  return field === 'name' || field === 'phone' || field === 'categories' || field === 'notes';
}

/** The workspace's own side of a deal is the business itself, so no column fills it. */
export function fieldsOf(kind: ImportKind, ownerRole: TradeRole): Field[] {
  if (kind === 'contacts') return [...contactFields];
  return dealFields.filter((field) => field !== ownerRole && field !== `${ownerRole}City`);
}

/** The fields without which no row can be read, and that no column holds. */
export function missingFields(
  kind: ImportKind,
  ownerRole: TradeRole,
  columns: Assignment,
): Field[] {
  if (kind === 'contacts')
    return columns.includes('name') || columns.includes('firm') ? [] : ['name'];
  const needed = ['date', 'seller', 'buyer', 'item', 'quantity', 'rate'] as const;
  return needed.filter((field) => field !== ownerRole && !columns.includes(field));
}

/** A field that takes one column leaves the one that it had. */
export function reassign(columns: Assignment, column: number, field: Field | null): Assignment {
  const moves = field !== null && !takesManyColumns(field);
  return columns.map((held, index) => {
    if (index === column) return field;
    return moves && held === field ? null : held;
  });
}
