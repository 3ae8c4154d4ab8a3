import { expect, type Page } from '@playwright/test';
import { tab } from './sign-in';

type Side = 'Seller' | 'Buyer' | 'Broker';

export interface Party {
  name: string;
  phone?: string;
  firm?: string;
  city?: string;
}

export const MALWA = { name: 'Malwa Agro', phone: '98260 12345', city: 'Dewas' };
export const GANESH = { name: 'Shree Ganesh Dal Mill', phone: '98765 43210', city: 'Indore' };

/** 500 bags of 50 kg chana at 5,850 a quintal, in a broker's book. */
const CHANA = {
  seller: MALWA,
  buyer: GANESH,
  item: 'Chana',
  quantity: '500',
  weight: '50',
  rate: '5850',
};

export const COTTON = {
  item: 'Cotton',
  quality: '29 mm',
  quantity: '100',
  unit: 'bales',
  weight: '170',
  rate: '54,500',
  rateUnit: 'per candy (355.62 kg)',
};

/** What is null or absent is left as it is. Units are as the form words them: `bales`, `per kg`. */
export type DealFields = Partial<
  Record<'seller' | 'buyer' | 'broker', Party | null> &
    Record<
      | 'date'
      | 'item'
      | 'quality'
      | 'quantity'
      | 'unit'
      | 'weight'
      | 'rate'
      | 'rateUnit'
      | 'delivery'
      | 'payment'
      | 'notes',
      string | null
    >
>;

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const picker = (page: Page, label: string) => button(page, new RegExp(`^${label}: `));

/** An empty book has Create in place of the floating button. */
export const newDeal = (page: Page) => button(page, /^(New deal|Create)/).first();

/** Text that the screen in front contains. Those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** From Deal Detail to an empty form. */
export async function beginAnother(page: Page) {
  await button(page, 'Back').click();
  await newDeal(page).click();
}

export async function fillContact(page: Page, { name, phone = '', firm = '', city = '' }: Party) {
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
  await field(page, 'Firm').fill(firm);
  await field(page, 'City').fill(city);
}

/** From any tab. Ends on the Contacts tab. */
export async function addContact(page: Page, party: Party, categories: Side[] = ['Buyer']) {
  await tab(page, 'Contacts').click();
  await button(page, 'New contact').click();
  await fillContact(page, party);
  for (const name of categories) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save contact').click();
  await expect(field(page, 'Name')).toBeHidden();
}

/** In the deal form. A party that the book lacks is added on the way. */
export async function chooseParty(page: Page, side: Side, party: Party) {
  const shownAs = party.firm ?? party.name;
  const sheet = page.getByRole('dialog');
  await picker(page, side).click();
  const row = sheet.getByRole('button').filter({ has: page.getByText(shownAs, { exact: true }) });
  const anyRow = sheet
    .getByRole('button')
    .filter({ hasText: /^(?!New contact|From phonebook|No broker)./ });
  await expect(anyRow.first().or(sheet.getByText('No contacts yet'))).toBeVisible();
  // Searching for a row that is in view could move it away just as it is clicked.
  if (await row.isHidden()) await sheet.getByRole('searchbox').fill(shownAs);
  await expect(row.or(sheet.getByText('Nothing matches'))).toBeVisible();
  if (await row.isVisible()) {
    await row.click();
  } else {
    await button(page, 'New contact').click();
    await fillContact(page, party);
    await button(page, 'Save contact').click();
  }
  await expect(button(page, `${side}: ${shownAs}`)).toBeVisible();
}

/** Fills the open deal form with these fields alone. */
export async function fillDeal(page: Page, deal: DealFields) {
  async function type(label: string | RegExp, text?: string | null) {
    if (text != null) await field(page, label).fill(text);
  }
  async function choose(label: string, name?: string | null) {
    if (!name) return;
    await picker(page, label).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }

  if (deal.date) {
    await picker(page, 'Date').click();
    await page.getByLabel('Date', { exact: true }).fill(deal.date);
    await button(page, 'Done').click();
  }
  if (deal.seller) await chooseParty(page, 'Seller', deal.seller);
  if (deal.buyer) await chooseParty(page, 'Buyer', deal.buyer);
  if (deal.broker) await chooseParty(page, 'Broker', deal.broker);
  await type('Item', deal.item);
  await type('Quality', deal.quality);
  await type('Quantity', deal.quantity);
  await choose('Quantity unit', deal.unit);
  if (!/^(kg|quintals|tonnes)$/.test(deal.unit ?? '')) await type(/^Weight per/, deal.weight);
  await type('Rate', deal.rate);
  await choose('Rate unit', deal.rateUnit);
  await type('Delivery terms', deal.delivery);
  await type('Payment terms', deal.payment);
  if (deal.notes && (await field(page, 'Notes').isHidden()))
    await button(page, /^Add notes/).click();
  await type('Notes', deal.notes);
}

/** Ends on Deal Detail, and returns the deal's id. */
export async function saveDeal(page: Page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/deals\/[0-9a-f-]{36}$/);
  return page.url().slice(-36);
}

/** From the Deals list to Deal Detail. The deal is `CHANA` but for the fields given. Returns its id. */
export async function recordDeal(page: Page, deal: DealFields = {}) {
  await newDeal(page).click();
  await fillDeal(page, { ...CHANA, ...deal });
  return saveDeal(page);
}
