import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { onTestFinished, vi } from 'vitest';
import { expectLevel, serverRows } from '../support/agreement';
import { addParties, chanaDeal } from '../support/entries';
import { manualClock } from '../support/manual-clock';
import { newEmail, STAFF, WORKSPACE } from '../support/people';
import { createTestDatabase } from '../support/test-database';
import { testPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

export const until = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

/** A broker's workspace on a server and database of its own, with two parties and the owner's phone. */
export async function openOffice({ startServer = startTestServer } = {}) {
  const clock = manualClock(Date.now());
  const database = await createTestDatabase();
  const server = await startServer({ clock, databaseUrl: database.url });
  const phones = [];
  onTestFinished(async () => {
    for (const phone of phones) phone.discard();
    await server.stop();
    await database.drop();
  });

  async function newPhone(options = {}) {
    const phone = testPhone({ server, clock, ...options });
    phones.push(phone);
    await phone.launch();
    return phone;
  }

  const email = newEmail();
  const owner = await newPhone();
  await owner.signIn(email);
  await owner.session.createWorkspace(WORKSPACE);
  const parties = await addParties(owner.book);
  await owner.sync();
  const deal = (fields) => chanaDeal({ ...parties, dealDate: '2026-04-01', ...fields });

  return {
    clock,
    database,
    server,
    email,
    owner,
    parties,
    newPhone,
    async staffPhone(options) {
      const phone = await newPhone(options);
      await phone.signIn(newEmail());
      const { code } = await owner.client.createInvite(owner.book.scope);
      await phone.session.joinWorkspace({ ...STAFF, code });
      await phone.sync();
      return phone;
    },
    record: (phone, fields) =>
      phone.book.write((writer) => writer.create(dealsTable, deal(fields))),
    recordMany(phone, count, fieldsOf = () => ({})) {
      const deals = Array.from({ length: count }, (_, index) =>
        deal({ ratePaise: 500_000 + index, ...fieldsOf(index) }),
      );
      return phone.book.write((writer) => writer.createAll(dealsTable, deals));
    },
    async dealNumbers(phone = owner) {
      const deals = await serverRows(server, phone.book.scope.workspaceId, dealsTable);
      return deals.map(({ dealNo }) => dealNo).sort((one, other) => one - other);
    },
    /** Brings the phones online in this order, and checks that each ends equal to the server. */
    async meet(...meeting) {
      for (const phone of meeting) await phone.goOnline();
      for (const phone of meeting) await phone.sync();
      for (const phone of meeting) await expectLevel(server, phone.book);
    },
    /** Starts the server again at the same address, after `meanwhile`. */
    async restartServer(meanwhile) {
      await server.stop();
      await meanwhile?.();
      const port = Number(new URL(server.url).port);
      Object.assign(server, await startServer({ clock, databaseUrl: database.url, port }));
    },
  };
}

export const oneTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
