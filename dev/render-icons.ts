// Renders the app's icons from apps/mobile/assets/ledger.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium';

const ASSETS = path.join(import.meta.dirname, '../apps/mobile/assets');
const GROUND = 'background: linear-gradient(160deg, #14705A, #083D2F)';

/** `mark` is the ledger's share of the width. Android may crop all but a circle of 61%. */
const ICONS = [
  { name: 'icon', size: 1024, mark: '70%', style: GROUND },
  { name: 'adaptive-icon', size: 1024, mark: '48%', style: '' },
  { name: 'monochrome-icon', size: 1024, mark: '48%', style: 'filter: brightness(0) invert(1)' },
  { name: 'favicon', size: 96, mark: '82%', style: `${GROUND}; border-radius: 22%` },
];

const ledger = await readFile(path.join(ASSETS, 'ledger.svg'), 'utf8');
const browser = await chromium.launch(chromiumLaunchOptions());
for (const { name, size, mark, style } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>svg { width: ${mark} }</style>
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
      ${ledger}
    </div>`);
  await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
