import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { startBackend, type Backend } from './backend';
import { createDevice, type Device } from './device';
import { DEV_APP, exportFolder } from './export-app';

export { newEmail } from '../../support/people';
export { expect };

interface TestFixtures {
  /** Opens the app on one more device, as a fresh install. */
  openDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** The first device. `page` is its page. */
  device: Device;
}

interface WorkerFixtures {
  /** The web export that the server serves. */
  webRoot: string;
  backend: Backend;
}

/** Fails a test in which any device throws or logs an error. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  webRoot: [exportFolder(DEV_APP), { scope: 'worker', option: true }],
  backend: [
    async ({ webRoot }, use) => {
      const backend = await startBackend(webRoot);
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  openDevice: async ({ browser, backend }, use) => {
    const devices: Device[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: backend.url, ...options });
      const device = await createDevice(context, backend.webRoot);
      devices.push(device);
      await device.page.goto('/');
      return device;
    });
    const errors = devices.flatMap((device) => device.unexpectedErrors());
    await Promise.all(devices.map((device) => device.context.close()));
    expect(errors, 'errors in the browser').toEqual([]);
  },
  device: async ({ openDevice }, use) => use(await openDevice()),
  page: ({ device }, use) => use(device.page),
});
