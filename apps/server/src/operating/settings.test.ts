import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://dealbook@db.test/dealbook',
  SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
  PUBLIC_URL: 'https://deals.test/',
  SMTP_URL: 'smtp://codes%40deals.test:p%40ss@mail.test',
  MAIL_FROM: 'Deal Book <codes@deals.test>',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  const settings = readSettings({ ...required, PORT: '' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://deals.test',
  });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test('TLS is required of every mail server but one on this machine', () => {
  expect(readSettings(required).SMTP_URL).toEqual({
    host: 'mail.test',
    port: 587,
    secure: false,
    requireTLS: true,
    auth: { user: 'codes@deals.test', pass: 'p@ss' },
  });
  expect(readSettings({ ...required, SMTP_URL: 'smtp://localhost:25' }).SMTP_URL.requireTLS).toBe(
    false,
  );
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(new RegExp(Object.keys(required).join(' must.*'), 's'));
});

test.each([
  ['DATABASE_URL', 'mysql://db.test'],
  ['SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://deals.test'],
  ['PUBLIC_URL', 'http://localhost.deals.test'],
  ['PUBLIC_URL', 'https://deals.test/book'],
  ['PUBLIC_URL', 'deals.test'],
  ['SMTP_URL', 'smtp://mail.test?ignoreTLS=true'],
  ['MAIL_FROM', 'nobody'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TLS_KEY_FILE', 'no-such-file.pem'],
  ['APPLE_KEY_FILE', 'package.json'],
])('%s=%s is refused by name, without being quoted', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

test('half of a provider’s settings is refused', () => {
  expect(() => readSettings({ ...required, GOOGLE_CLIENT_ID: 'id' })).toThrow(
    'GOOGLE_CLIENT_SECRET must be set along with GOOGLE_CLIENT_ID',
  );
});
