// Takes the README's pictures: the real browser app, on the sample book in a database of its own.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { button } from '../test/acceptance/support/entry';
import { exportFolder, exportForWeb } from '../test/acceptance/support/export-app';
import { settled, startSampleBackend, visit } from '../test/acceptance/support/screens';
import { signIn } from '../test/acceptance/support/sign-in';
import { chromiumLaunchOptions } from './chromium';
import { SAMPLE_EMAILS } from './sample-book/emails';

const APP = 'apps/mobile';
const IMAGES = path.join(import.meta.dirname, '../docs/images');
const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };

async function openDeal(page: Page): Promise<void> {
  await button(page, /Confirmed$/)
    .first()
    .click();
  await page.mouse.move(0, 0);
  await settled(page);
}

async function phoneScreens(page: Page): Promise<Buffer[]> {
  async function shoot(): Promise<Buffer> {
    await settled(page);
    return page.screenshot();
  }
  await visit(page, '/');
  const list = await shoot();
  await openDeal(page);
  const deal = await shoot();
  await button(page, 'Repeat').click();
  const form = await shoot();
  await page.emulateMedia({ colorScheme: 'dark' });
  await visit(page, '/reports');
  return [list, form, deal, await shoot()];
}

async function saveSideBySide(browser: Browser, screens: Buffer[], file: string): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      div { display: flex; gap: 24px; width: max-content }
      img { border: 1px solid #858F89; border-radius: 20px }
    </style>
    <div>${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}</div>`);
  await page.locator('div').screenshot({ path: file, omitBackground: true });
}

await Promise.all([exportForWeb(APP), mkdir(IMAGES, { recursive: true })]);
const browser = await chromium.launch(chromiumLaunchOptions());
const backend = await startSampleBackend(exportFolder(APP), 800);
try {
  const page = await browser.newPage({ baseURL: backend.url, viewport: PHONE, locale: 'en-IN' });
  await page.goto('/');
  await signIn(page, backend, SAMPLE_EMAILS.owner);
  await button(page, /^To deliver/).waitFor();
  await saveSideBySide(browser, await phoneScreens(page), path.join(IMAGES, 'phone.png'));

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(DESK);
  await visit(page, '/');
  await openDeal(page);
  await page.screenshot({ path: path.join(IMAGES, 'desk.png') });
} finally {
  await browser.close();
  await backend.stop();
}
