import { expect, type Page } from '@playwright/test';
import { findLayoutFaults } from './layout-faults';
import { settled } from './screens';

interface Display {
  width: number;
  height: number;
  fontScale: number;
}

export const SMALL_PHONE_DISPLAYS: Display[] = [
  { width: 320, height: 568, fontScale: 1 },
  { width: 320, height: 568, fontScale: 2 },
];

/** Changes the browser's own "Font size" setting. */
export async function setFontScale(page: Page, fontScale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

/** Checks the open screen on each of `displays`. Leaves the last viewport set, at font scale 1. */
export async function expectNoLayoutFaults(page: Page, screenName: string, displays: Display[]) {
  for (const { fontScale, ...viewport } of displays) {
    await setFontScale(page, fontScale);
    await page.setViewportSize(viewport);
    await settled(page);
    const description = `${screenName}, ${viewport.width} wide, text at ${fontScale * 100}%`;
    expect.soft(await page.evaluate(findLayoutFaults), description).toEqual([]);
  }
  await setFontScale(page, 1);
}
