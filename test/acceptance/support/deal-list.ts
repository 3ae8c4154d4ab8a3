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

/** Compares by vertical position, since the list recycles rows and the DOM order may differ. */
export function expectListed(page: Page, expectedDealNos: number[]) {
  const readDealNos = () =>
    button(page, /#\d+ · /).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => Number(/#(\d+)\s·/.exec(row.textContent)?.[1])),
    );
  return expect.poll(readDealNos).toEqual(expectedDealNos);
}
