import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { exportFolder, exportForWeb } from './support/export-app';
import { test as base, expect } from './support/fixtures';

/** The production build, in a copy that a test may change. */
const test = base.extend({
  webRoot: [
    async ({ browserName }, use) => {
      await exportForWeb('apps/mobile');
      const copy = await mkdtemp(path.join(tmpdir(), `dealbook-${browserName}-`));
      await cp(exportFolder('apps/mobile'), copy, { recursive: true });
      await use(copy);
      await rm(copy, { recursive: true });
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

// One worker, so that the app is built once.
test.describe.configure({ mode: 'default' });

const firstScreen = (page: Page) => page.getByText('Deal Book').first();
const keptReleases = (page: Page) => page.evaluate(() => caches.keys());

async function keptForOffline(page: Page) {
  await expect(firstScreen(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

async function edit(file: string, change: (text: string) => string) {
  await writeFile(file, change(await readFile(file, 'utf8')));
}

test('the production app has no dev panel, and reloads offline', async ({ device, page }) => {
  await keptForOffline(page);
  await expect(page.locator('#dev-panel')).toHaveCount(0);

  const devTools = await device.context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await device.context.setOffline(true);
  const reloaded = await page.reload();

  expect(reloaded?.fromServiceWorker()).toBe(true);
  await expect(firstScreen(page)).toBeVisible();
});

test('one reload brings a new release, which then opens offline', async ({
  backend,
  device,
  page,
}) => {
  await keptForOffline(page);
  const [release] = await keptReleases(page);
  await edit(path.join(backend.webRoot, 'index.html'), (html) =>
    html.replace('<body', '<body data-release="next"'),
  );
  await edit(path.join(backend.webRoot, 'service-worker.js'), (script) =>
    script.replace(release.replace('release-', ''), 'next'),
  );

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect.poll(() => keptReleases(page), { timeout: 60_000 }).toEqual(['release-next']);

  await device.context.setOffline(true);
  await edit(path.join(backend.webRoot, 'index.html'), (html) => html.replace('"next"', '"later"'));
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(firstScreen(page)).toBeVisible();
});

test("confirm: the service worker leaves a link's page to the server", async ({ device, page }) => {
  await keptForOffline(page);
  device.allowConsoleError(/404.*\/c\//);
  const reply = await page.goto('/c/0123456789abcdef');

  expect(reply?.fromServiceWorker()).toBe(false);
  await expect(page.getByText('Try again shortly')).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({ device, page }) => {
  await expect(firstScreen(page)).toBeVisible();
  const second = await device.context.newPage();
  await second.goto('/');
  const notice = second.getByRole('heading', { name: 'Deal Book is open in another tab' });
  await expect(notice).toBeVisible();

  await page.close();
  await expect(notice).toBeHidden();
  await expect(firstScreen(second)).toBeVisible();
});
