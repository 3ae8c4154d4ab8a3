import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './entry';

/** Taps the button and returns the file that it hands over. */
export async function download(page: Page, label: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
