import { createSmtpDelivery } from '@dealbook/server/auth/smtp-delivery';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMailSink, type MailSink } from '../../dev/stack/mail-sink';
import { startTestServer } from '../support/test-server';

const FROM = 'Deal Book <codes@dealbook.test>';

let sink: MailSink;
beforeAll(async () => {
  sink = await startMailSink('http://localhost');
});
afterAll(() => sink.stop());

test.each([
  [undefined, 'is your Deal Book sign-in code'],
  ['hi', 'साइन-इन कोड'],
  ['gu-IN', 'સાઇન-ઇન કોડ'],
  ['constructor', 'is your Deal Book sign-in code'],
])('a code for the language %s arrives over SMTP as "%s"', async (language, wording) => {
  const sent = { email: `${String(language).toLowerCase()}@example.com`, code: '012345' };
  await createSmtpDelivery(sink.smtp, FROM).send({ ...sent, language });
  expect(sink.latestText()).toContain(wording);
  expect(await (await fetch(`${sink.url}/latest-code?email=${sent.email}`)).json()).toEqual(sent);
});

test('where TLS is required, a mail server without it gets no code and the app is told', async () => {
  const codeDelivery = createSmtpDelivery({ ...sink.smtp, requireTLS: true }, FROM);
  const server = await startTestServer({ codeDelivery });
  onTestFinished(server.stop);
  const email = 'plain@example.com';

  const { body } = await server.request('POST', '/v1/auth/code', { body: { email } });
  expect(body.error).toBe('unavailable');
  expect(sink.latestCode(email)).toBeNull();
  expect(server.logs.join()).toContain('ETLS');
});
