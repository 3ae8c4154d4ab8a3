import { expect, type Page } from '@playwright/test';
import { button } from './entry';

export function confirmWith(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Text on the screen in front. Those beneath it stay in the page, hidden. */
export function shownText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function dealRow(page: Page, dealNo: number) {
  return button(page, new RegExp(`#${dealNo} · `));
}

export function expectListed(page: Page, dealNos: number[]) {
  return expect(button(page, /#\d+ · /)).toHaveText(
    dealNos.map((dealNo) => new RegExp(`#${dealNo} · `)),
  );
}
