import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import { loadSampleIfEmpty } from '../../../dev/sample-book/load-sample';
import { SAMPLE_EMAILS } from '../../../dev/sample-book/emails';
import { startBackend, type Backend } from './backend';
import { test as base, expect } from './fixtures';

const ROUTES = path.join(import.meta.dirname, '../../../apps/mobile/src/app');

export async function startSampleBackend(webRoot: string, size: number) {
  const backend = await startBackend(webRoot);
  await loadSampleIfEmpty(backend, { size, seed: 1 });
  // The sample has used this code up.
  await backend.emailedCode(SAMPLE_EMAILS.owner);
  return backend;
}

/** Tests on a server of their own, which holds the sample book. */
export const test = base.extend({
  backend: [
    async ({ webRoot }, use) => {
      const backend = await startSampleBackend(webRoot, 120);
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
});

/** Every route file's pattern, such as `/deals/[id]/edit`, so that a new screen is tested too. */
export function routes({ inBook }: { inBook: boolean }) {
  return readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .filter((file) => file.startsWith('(book)') === inBook)
    .map((file) => file.slice(0, -'.tsx'.length).split(path.sep))
    .map((parts) => `/${parts.filter((part) => !/^(\(.*\)|index)$/.test(part)).join('/')}`)
    .sort();
}

/** Returns what turns a route's pattern into an address with something to show in the sample. */
export async function sampleAddresses({ server }: Backend) {
  const { rows } = await sql<Record<'deal' | 'seller' | 'bill' | 'billed', string>>`
    select deals.id as deal, "sellerId" as seller, bills.id as bill, bills."partyId" as billed
    from deals join deliveries on deliveries."dealId" = deals.id, bills
    order by deals.status = 'confirmed' desc, "dealNo" desc, bills.version limit 1
  `.execute(server.db);
  if (!rows[0]) throw new Error('The sample lacks a delivery or a bill');
  const { deal, seller, bill, billed } = rows[0];
  const ids: Record<string, string> = {
    deals: deal,
    contacts: billed,
    collect: billed,
    bills: bill,
  };
  const queries: Record<string, string> = {
    '/share': `?deals=${deal}&party=${seller}`,
    '/bills/new': `?party=${seller}&from=2000-01-01`,
  };
  return (route: string) => {
    const id = ids[route.split('/')[1] ?? ''] ?? '[id]';
    const address = route.replace('[id]', id).replace('[kind]', 'buyer');
    if (address.includes('[')) throw new Error(`Name a record of the sample for ${route}`);
    return address + (queries[route] ?? '');
  };
}

export const title = (page: Page) => page.getByRole('heading', { level: 1 }).last();

/** Waits until a screen is there and its reads have all been shown. */
export async function settled(page: Page) {
  const starting = { timeout: 30_000 };
  await expect(page.getByRole('heading').first()).toBeVisible(starting);
  await expect(page.getByRole('progressbar', { name: 'Restoring your book' })).toBeHidden(starting);
  let before = '';
  await expect(async () => {
    const [earlier, now] = [before, await page.locator('body').innerHTML()];
    before = now;
    expect(now === earlier, 'the screen stands still').toBe(true);
  }).toPass({ intervals: [250] });
}

export async function visit(page: Page, address: string) {
  await page.goto(address);
  await settled(page);
}
