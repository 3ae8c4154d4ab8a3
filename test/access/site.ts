import { randomBytes, randomUUID } from 'node:crypto';
import diagnostics from 'node:diagnostics_channel';
import { rm } from 'node:fs/promises';
import { newContact } from '@dealbook/domain/contacts/contact';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import { afterAll } from 'vitest';
import { createWebFolder } from '../operating/web-folder';
import { receiptOf } from '../support/billing';
import { chanaDeal } from '../support/entries';
import { newEmail, PERSON } from '../support/people';
import { startTestServer } from '../support/test-server';

/** A word that every test workspace holds, and that no outsider or log may ever show. */
export const SECRET = 'Kabuli-Secret';

export function change(table, op, values, rowId = randomUUID()) {
  return { id: randomUUID(), table, rowId, op, at: Date.now(), values, bases: {} };
}

export function pushBody(changes) {
  return { deviceId: randomUUID(), now: Date.now(), head: null, lostHead: null, changes };
}

/** One new row for each table in which a device can make rows. */
export function newRows() {
  const party = (side) =>
    change('contacts', 'create', newContact({ name: SECRET, categories: [side] }));
  const [seller, buyer] = [party('seller'), party('buyer')];
  const brokerage = { seller: { basis: 'per_quintal', rateMilli: 10_000 }, buyer: null };
  const deal = change(
    'deals',
    'create',
    chanaDeal({
      item: SECRET,
      dealDate: '2026-04-01',
      sellerId: seller.rowId,
      buyerId: buyer.rowId,
      brokerage,
    }),
  );
  const send = change('sends', 'create', {
    dealId: deal.rowId,
    partyId: buyer.rowId,
    fingerprint: termsFingerprint(deal.values),
    token: newLinkToken(randomBytes),
    text: SECRET,
    channel: 'whatsapp',
    toName: SECRET,
    toPhone: null,
  });
  const delivery = change('deliveries', 'create', {
    dealId: deal.rowId,
    deliveryDate: '2026-04-02',
    quantityMilli: 300_000,
    quantityUnit: 'bag',
    netWeightGrams: 14_940_000,
    truckNo: null,
    billNo: SECRET,
  });
  const partyId = buyer.rowId;
  const receipt = change('receipts', 'create', receiptOf(100, { partyId, reference: SECRET }));
  const balance = change('openingBalances', 'create', {
    partyId,
    balanceDate: '2026-04-01',
    balancePaise: 100,
  });
  return { seller, buyer, deal, send, delivery, receipt, balance };
}

/** The whole server for one test file, with the list of routes that it really registered. */
export async function startSite() {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const name of [method].flat()) if (name !== 'HEAD') routes.push(`${name} ${url}`);
    });
  const webRoot = await createWebFolder();
  diagnostics.subscribe('fastify.initialization', watch);
  const server = await startTestServer({ webRoot, webOrigin: 'http://localhost:8081' });
  diagnostics.unsubscribe('fastify.initialization', watch);
  afterAll(() => Promise.all([server.stop(), rm(webRoot, { recursive: true })]));

  async function newPerson() {
    const { account, sessionToken: token } = await server.signIn(newEmail());
    const post = async (path, body) => (await server.request('POST', path, { token, body })).body;
    return { ...account, token, post };
  }

  async function newWorkspace() {
    const owner = await newPerson();
    const membership = await owner.post('/v1/workspaces', {
      ...PERSON,
      name: 'Brokers',
      ownerRole: 'broker',
    });
    const { workspace } = membership;
    const path = `/v1/workspaces/${workspace.id}`;
    const push = async (person, changes) =>
      (await person.post(`${path}/push`, pushBody(changes))).results;
    const rows = newRows();
    await push(owner, Object.values(rows));

    async function newStaff() {
      const person = await newPerson();
      await person.post('/v1/workspaces/redeem_invite', {
        ...PERSON,
        ...(await owner.post(`${path}/invites`)),
      });
      const member = server.db
        .selectFrom('members')
        .select('id as memberId')
        .where('userId', '=', person.userId);
      return { ...person, ...(await member.executeTakeFirstOrThrow()) };
    }
    async function newRemovedMember() {
      const staff = await newStaff();
      await server.request('DELETE', `${path}/members/${staff.memberId}`, owner);
      return staff;
    }
    const version = () =>
      server.db
        .selectFrom('counters')
        .selectAll()
        .where('workspaceId', '=', workspace.id)
        .execute();
    return {
      id: workspace.id,
      membership,
      path,
      owner,
      rows,
      push,
      newStaff,
      newRemovedMember,
      version,
    };
  }

  return { server, routes, newPerson, newWorkspace };
}
