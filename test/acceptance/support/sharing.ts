import { expect, type Page } from '@playwright/test';
import type { Device } from './device';
import { button, fillDeal, saveDeal, type DealFields, type Party } from './entry';

export const bubble = (page: Page, name = 'Message') => page.getByRole('group', { name });

/** A party's row on Deal Detail or in To send. */
export const partyRow = (page: Page, { name }: Party) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

export async function openPreview(page: Page, party: Party) {
  await button(page, `Share with ${party.name}`).click();
  await expect(bubble(page)).toBeVisible();
}

/** From Deal Detail and back to it. Returns the message as WhatsApp got it, and its link. */
export async function sendTo({ page, devPanel }: Device, party: Party) {
  await openPreview(page, party);
  await button(page, /^Send on WhatsApp/).click();
  await expect(bubble(page)).toBeHidden();
  const message = await devPanel.lastMessage();
  return { ...message, link: /http\S+$/.exec(message?.text ?? '')?.[0] ?? '' };
}

/** From Deal Detail and back to it. */
export async function editDeal(page: Page, fields: DealFields) {
  await button(page, 'Edit').click();
  await fillDeal(page, fields);
  await saveDeal(page);
}

/** Opens a confirmation link, and again until the sender's book has synced and it reads so. */
export async function openLink({ page, allowConsoleError }: Device, link: string, reads: string) {
  allowConsoleError(/status of (404|410).*\/c\//);
  await expect(async () => {
    await page.goto(link);
    expect(await page.getByRole('main').innerText()).toContain(reads);
  }).toPass({ timeout: 20_000 });
}
