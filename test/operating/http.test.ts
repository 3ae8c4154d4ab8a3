import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createWebFolder } from './web-folder';

let server: TestServer;
let webRoot: string;
beforeAll(async () => {
  webRoot = await createWebFolder();
  server = await startTestServer({ webRoot, webOrigin: 'https://app.test' });
});
afterAll(async () => {
  await server.stop();
  await rm(webRoot, { recursive: true });
});

const get = (path, headers = { accept: 'text/html' }) => fetch(server.url + path, { headers });

describe('the API', () => {
  const body = { email: 'broker@example.com' };

  test.each([
    ['an old app', { body, headers: { 'dealbook-format': '0' } }, 426, 'update_required'],
    ['no format', { body, headers: { 'dealbook-format': '' } }, 426, 'update_required'],
    [
      'an app newer than itself',
      { body, headers: { 'dealbook-format': '99' } },
      503,
      'unavailable',
    ],
    ['a bad field', { body: { email: 'a\0b@example.com' } }, 400, 'bad_request'],
    ['no JSON', { headers: { 'content-type': 'application/json' } }, 400, 'bad_request'],
    ['another media type', { body, headers: { 'content-type': 'text/xml' } }, 400, 'bad_request'],
    ['a huge body', { body: { email: 'x'.repeat(70_000) } }, 413, 'too_large'],
  ])('answers %s in its one shape of error', async (_, sending, status, error) => {
    expect(await server.request('POST', '/v1/auth/code', sending)).toEqual({
      status,
      body: { error, message: expect.any(String) },
    });
  });

  test('offers no social provider that is not set up', async () => {
    expect((await server.request('GET', '/v1/auth/social/providers')).body.providers).toEqual([]);
    const start = { provider: 'apple', returnUrl: 'dealbook://social-return' };
    expect((await server.request('POST', '/v1/auth/social/start', { body: start })).status).toBe(
      404,
    );
  });

  test('lets no origin but the browser app’s read its replies', async () => {
    const allowed = async (origin) =>
      (await get('/v1/auth/social/providers', { origin })).headers.get(
        'access-control-allow-origin',
      );
    expect(await allowed('https://app.test')).toBe('https://app.test');
    expect(await allowed('https://other.test')).toBeNull();
  });

  test('describes its bodies, header and errors in OpenAPI', async () => {
    const { paths } = await (await get('/openapi.json')).json();
    const { requestBody, parameters, responses } = paths['/v1/auth/verify'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
    expect(parameters).toMatchObject([{ in: 'header', name: 'dealbook-format', required: true }]);
    expect(Object.keys(responses)).toEqual(['200', 'default']);
  });
});

describe('the browser app', () => {
  test.each(['/', '/deals/42', '/social-return?code=x'])(
    'is served at %s, never stale',
    async (path) => {
      const page = await get(path);
      expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'no-cache']);
      expect(await page.text()).toBe('<title>Deal Book</title>');
    },
  );

  test('has only its hashed files cached for good', async () => {
    const { headers } = await get('/_expo/static/index-1a2b.js', { 'accept-encoding': 'gzip, br' });
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('content-encoding')).toBe('br');
    expect((await get('/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each([
    ['br', 'precompressed'],
    ['identity', 'original'],
  ])('answers Accept-Encoding %s with the %s file', async (encoding, expectedText) => {
    const path = '/_expo/static/index-3c4d.js';
    await writeFile(join(webRoot, path), 'original');
    await writeFile(join(webRoot, `${path}.br`), brotliCompressSync('precompressed'));

    const response = await get(path, { 'accept-encoding': encoding });

    expect(await response.text()).toBe(expectedText);
  });

  test.each(['/_expo/static/gone.js', '/v1/nothing'])('does not stand in for %s', async (path) => {
    const answer = await get(path);
    expect((await answer.json()).error).toBe('not_found');
    expect(answer.headers.get('cache-control')).toBeNull();
  });

  test.each(['/%00', '/%zz', `/${'a'.repeat(300)}`])(
    'meets an odd path without a fault',
    async (path) => {
      expect([400, 404]).toContain((await get(path, {})).status);
    },
  );

  test('may run only its own scripts, and in no frame', async () => {
    const policy = (await get('/deals/42')).headers.get('content-security-policy').split(';');
    expect(policy).toContain("default-src 'none'");
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("frame-ancestors 'none'");
  });
});

test('anyone can read how to delete an account', async () => {
  expect(await (await get('/account-deletion')).text()).toContain('Delete my data');
});
