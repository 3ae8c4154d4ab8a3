import { expect, type Page } from '@playwright/test';
import { newEmail } from '../../support/people';
import type { Backend } from './backend';
import { button, field, picker } from './entry';
import { onboard, signIn, tab } from './sign-in';

interface Truck {
  quantity: string;
  netWeight?: string;
  truckNo?: string;
  billNo?: string;
}

export const FIRST_TRUCK = {
  quantity: '300',
  netWeight: '149.40',
  truckNo: 'MP09 HG 4412',
  billNo: '117',
};
export const SECOND_TRUCK = {
  quantity: '180',
  netWeight: '89.75',
  truckNo: 'MP13 GA 0871',
  billNo: '121',
};

export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** In any form that has a brokerage rate under this label. */
export async function fillRate(page: Page, label: string, rate: string, basis?: string) {
  await field(page, label).fill(rate);
  if (!basis) return;
  await picker(page, `${label}, basis`).click();
  await page.getByRole('radio', { name: basis }).click();
}

/** A broker's sellers pay 10 a quintal and buyers 3 a bag. From any tab to the Deals list. */
export async function setUsualBrokerage(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, /^Brokerage/).click();
  await fillRate(page, 'Seller pays', '10');
  await fillRate(page, 'Buyer pays', '3', 'per bag');
  await button(page, 'Save').click();
  await expect(page.getByText('Brokerage rates saved')).toBeVisible();
  await tab(page, 'Deals').click();
}

/** From Sign-in to the Deals list of a new broker's workspace that has the usual brokerage. */
export async function signUpWithBrokerage(page: Page, backend: Backend) {
  await signIn(page, backend, newEmail());
  await onboard(page);
  await setUsualBrokerage(page);
}

/** From Deal Detail to the filled form. */
export async function fillDelivery(
  page: Page,
  { quantity, netWeight = '', truckNo = '', billNo = '' }: Truck,
) {
  await button(page, 'Add delivery').click();
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Net weight').fill(netWeight);
  await field(page, 'Truck number').fill(truckNo);
  await field(page, "Seller's bill number").fill(billNo);
}

export async function saveDelivery(page: Page) {
  await button(page, 'Save delivery').click();
  await expect(card(page, 'Deliveries')).toBeVisible();
  // The browser's history goes back a moment after the screen does.
  await expect(page).not.toHaveURL(/\/delivery/);
}

/** Starts and ends on Deal Detail. */
export async function recordDelivery(page: Page, truck: Truck) {
  await fillDelivery(page, truck);
  await saveDelivery(page);
}

/** On Deal Detail. Returns the question that was asked. */
export async function markDelivered(page: Page) {
  await button(page, 'Mark delivered').click();
  const dialog = page.getByRole('dialog').or(page.getByRole('alertdialog')).last();
  const question = await dialog.innerText();
  await dialog.getByRole('button', { name: 'Mark delivered' }).click();
  await expect(button(page, 'Mark delivered')).toHaveCount(0);
  return question;
}
