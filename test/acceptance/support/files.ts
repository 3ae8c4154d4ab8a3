import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './entry';

/** Taps the button and returns the file that it hands over. */
export async function download(page: Page, label: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** From the Import screen. */
export async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
