import { randomBytes, randomUUID } from 'node:crypto';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { asOwner, newBuyer, newSale, newUser, pushAs } from '../../../../test/support/api-user';
import { startTestServer } from '../../../../test/support/test-server';

const PHONE = 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0 Mobile';

let server, owner, deal, token;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function change(table, rowId, op, values) {
  return { id: randomUUID(), table, rowId, op, at: Date.now(), values, bases: {} };
}

async function sendSale(member, fields) {
  const buyer = newBuyer();
  const sale = newSale(buyer);
  Object.assign(sale.values, fields);
  const send = change('sends', randomUUID(), 'create', {
    dealId: sale.rowId,
    partyId: buyer.rowId,
    fingerprint: termsFingerprint(sale.values),
    token,
    text: 'A message',
    channel: 'whatsapp',
    toName: null,
    toPhone: null,
  });
  await pushAs(member, [buyer, sale, send]);
  return sale;
}

beforeEach(async () => {
  token = newLinkToken(randomBytes);
  owner = await asOwner(await newUser(server));
  deal = await sendSale(owner, {
    quality: '<script>alert(1)</script>',
    notes: 'Slow payer',
    brokerage: { buyer: null, seller: { basis: 'flat', rateMilli: 777_000 } },
  });
});

async function visit({ form = undefined, agent = PHONE, at = token } = {}) {
  const response = await fetch(confirmLink(server.url, at), {
    headers: { 'user-agent': agent },
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
  });
  return { status: response.status, headers: response.headers, page: await response.text() };
}

const confirm = () => visit({ form: { answer: 'confirmed' } });
const dispute = (remark) => visit({ form: { answer: 'disputed', remark } });

async function answers() {
  const { tables } = await owner.client.pull(owner, { head: null, cursor: 0, limit: 100 });
  const given = tables.find(({ name }) => name === 'responses')?.columns.answer ?? [];
  return given.filter((answer) => answer !== 'lapsed');
}

test('opening a link shows the terms as text, with no notes or brokerage, and changes nothing', async () => {
  const { page, headers } = await visit();
  expect(page).toContain('₹14,62,500');
  expect(page).toContain('&#60;script&#62;');
  expect(page).not.toMatch(/<script|Slow payer|777/);
  expect(page.split('</head>')[0]).not.toMatch(/Chana|Dal Mill|Gupta/);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'content-security-policy': expect.not.stringContaining('script-src'),
  });
  expect(await answers()).toEqual([]);
});

test.each([
  'WhatsApp/2.25.1.80 A',
  'Mozilla/5.0 (Macintosh) facebookexternalhit/1.1 Facebot Twitterbot/1.0',
  'Mozilla/5.0 (compatible; Googlebot/2.1)',
  'TelegramBot (like TwitterBot)',
])('a preview by %s learns no terms', async (agent) => {
  expect((await visit({ agent })).page).not.toMatch(/Chana|5,850|Gupta/);
});

test('a person who is taken for a preview reaches the terms with a tap', async () => {
  expect((await visit({ agent: 'Odd', form: { answer: 'none' } })).page).toContain('Chana');
  expect(await answers()).toEqual([]);
});

test('confirming twice at once counts once, and the token stays out of the log', async () => {
  const [{ page }] = await Promise.all([confirm(), confirm()]);
  expect(page).toContain('Someone holding this link confirmed');
  expect(await answers()).toEqual(['confirmed']);
  expect(server.logs.join()).not.toContain(token);
});

test("a dispute's remark stays text", async () => {
  expect((await dispute('<b>भाव</b>')).page).toContain('<q>&#60;b&#62;भाव&#60;/b&#62;</q>');
  expect(await answers()).toEqual(['disputed']);
});

test.each([
  ['blank', '  '],
  ['too long', 'x'.repeat(501)],
  ['unstorable', 'a\0b'],
])('a remark that is %s comes back with the reason', async (_name, remark) => {
  const { status, page } = await dispute(remark);
  expect(status).toBe(400);
  expect(page).toContain(`${remark}</textarea>`);
  expect(page).toContain('Write what is wrong');
  expect(await answers()).toEqual([]);
});

test.each([
  ['the terms change', [{ paymentTerms: '7 days' }]],
  ['the terms change and change back', [{ paymentTerms: '7 days' }, { paymentTerms: null }]],
  ['the deal is cancelled', [{ status: 'cancelled' }]],
  ['the deal is cancelled and reopened', [{ status: 'cancelled' }, { status: 'open' }]],
  ['the deal is deleted', [null]],
])('after %s, a link shows nothing and confirms nothing', async (_name, edits) => {
  for (const values of edits) {
    await pushAs(owner, [change('deals', deal.rowId, values ? 'update' : 'delete', values ?? {})]);
  }
  for (const { page } of [await visit(), await confirm(), await dispute('')]) {
    expect(page).toContain('no longer valid');
    expect(page).not.toMatch(/Chana|5,850/);
  }
  expect(await answers()).toEqual([]);
});

test("the page is in the workspace's message language", async () => {
  await pushAs(owner, [change('profiles', owner.workspaceId, 'update', { messageLanguage: 'hi' })]);
  expect((await visit()).page).toMatch(/lang="hi".*500 बोरी.*पुष्टि करें/s);
});

test.each(['0123456789abcdef', 'short', '%00', 'a/b', ''])(
  'the unknown link %j says to try again shortly',
  async (at) => {
    const { status, page } = await visit({ at });
    expect([status, page.includes('Try again shortly')]).toEqual([404, true]);
  },
);

test('another workspace cannot take a link over', async () => {
  await sendSale(await asOwner(await newUser(server)), { item: 'Gravel' });
  expect((await confirm()).page).toContain('Chana');
  expect(await answers()).toEqual(['confirmed']);
});

test("a member cannot write a party's answer", async () => {
  const values = { dealId: deal.rowId, sendId: randomUUID(), answer: 'confirmed', remark: null };
  const row = { ...values, createdBy: owner.userId, updatedAt: 1, savedAt: 1, deleted: false };
  const { results } = await pushAs(
    owner,
    ['create', 'offer'].map((op) => change('responses', randomUUID(), op, row)),
  );
  expect(results).toMatchObject([{ refusal: 'not_allowed' }, { refusal: 'not_allowed' }]);
});

test('a link dies with its workspace', async () => {
  await owner.client.deleteWorkspace(owner);
  expect((await confirm()).status).toBe(404);
});

test('a link takes ten answers an hour', async () => {
  for (let count = 0; count < 10; count++) await dispute(`Remark ${count}`);
  const { status, page } = await confirm();
  expect([status, page.includes('too many tries')]).toEqual([429, true]);
  expect(await answers()).toHaveLength(10);
});

test('one address gets a thousand visits an hour', async () => {
  const guess = () =>
    server.app.inject({ url: confirmLink('', 'guess'), remoteAddress: '127.0.0.2' });
  const replies = await Promise.all(Array.from({ length: 1001 }, guess));
  expect(replies.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
});
