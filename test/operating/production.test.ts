import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { systemClock } from '../../apps/mobile/platform/system-clock';
import { memorySecrets } from '../support/memory-secrets';
import { createProductionSite, type Instance, type ProductionSite } from './production-site';

let site: ProductionSite;
let instances: Instance[];
beforeAll(async () => {
  site = await createProductionSite();
  instances = await Promise.all([site.startInstance(), site.startInstance()]);
});
afterAll(() => site.remove());

function deviceOn(instance) {
  const connection = { serverUrl: instance.url, fetch: site.fetch, clock: systemClock };
  const auth = createHttpAuthProvider({ ...connection, secrets: memorySecrets() });
  return { auth };
}

test('two instances that start together on an empty database both become ready', async () => {
  for (const { url } of instances) {
    expect(await (await site.fetch(`${url}/ready`, {})).text()).toBe('{"status":"ok"}');
  }
});

test('an instance with a certificate speaks only TLS, under that certificate', async () => {
  const url = `${instances[0].url}/health`;
  await expect(fetch(url.replace('https:', 'http:'))).rejects.toThrow();
  await expect(fetch(url)).rejects.toMatchObject({
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  });
});

test('a code that one instance mailed over TLS signs in at the other', async () => {
  const [first, second] = instances.map(deviceOn);
  const email = 'across@example.com';
  await first.auth.requestCode(email);
  expect(await second.auth.verifyCode(email, site.mail.latestCode(email).code)).toMatchObject({
    email,
  });
});

test('SIGTERM ends an instance cleanly, and all that it logged is JSON', async () => {
  const instance = await site.startInstance();
  await deviceOn(instance).auth.socialProviders();
  expect(await instance.stop()).toBe(0);
  expect(instance.logs.map((line) => JSON.parse(line).msg).at(-1)).toBe('stopped');
});
