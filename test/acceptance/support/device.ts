import type { BrowserContext } from '@playwright/test';
import { switchableConnection } from './connection';
import { devPanel } from './dev-panel';

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** What Chromium itself logs about a request or a socket that airplane mode cuts off. */
const OFFLINE_REQUEST =
  /^(Failed to load resource|WebSocket connection to .*): net::ERR_INTERNET_DISCONNECTED/;

/** One phone: a browser context with its own storage, network and dev panel. */
export async function createDevice(context: BrowserContext, webRoot: string) {
  const errors: string[] = [];
  const expected = [OFFLINE_REQUEST];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack || thrown.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });

  const connection = await switchableConnection(context, webRoot);
  const page = await context.newPage();

  return {
    page,
    context,
    ...connection,
    devPanel: devPanel(page),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    /** Chromium logs each 4xx reply, so a test that provokes one names it: `/400.*verify/`. */
    allowConsoleError: (pattern: RegExp) => void expected.push(pattern),
    unexpectedErrors: () => errors.filter((text) => !expected.some((known) => known.test(text))),
  };
}
