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

/** Asserts both the drawn order and the DOM order, which Tab and screen readers follow. */
export function expectListed(page: Page, expectedDealNos: number[]) {
  const readDealNos = () =>
    button(page, /#\d+ · /).evaluateAll((rows) => {
      const parseDealNo = (row: Element) => Number(/#(\d+)\s·/.exec(row.textContent)?.[1]);
      const getTop = (row: Element) => row.getBoundingClientRect().top;
      return {
        domOrder: rows.map(parseDealNo),
        drawnOrder: rows.toSorted((left, right) => getTop(left) - getTop(right)).map(parseDealNo),
      };
    });
  return expect
    .poll(readDealNos)
    .toEqual({ domOrder: expectedDealNos, drawnOrder: expectedDealNos });
}
