import { randomBytes } from 'node:crypto';
import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { createHttpSyncClient } from '@dealbook/api-client/sync-client';
import { createSession } from '@dealbook/book/session/session';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { memorySecrets } from '../../dev/stand-ins/memory-secrets';
import { phoneDisk } from './phone-disk';
import { phoneNetwork } from './phone-network';

/**
 * The whole app below its screens: the real session, book and HTTP clients, on a disk and a network
 * that a test can spoil. `skew` is how far its clock is off; `listen` replaces the socket.
 */
export function testPhone({ server, clock: trueClock, skew = 0, listen }) {
  const disk = phoneDisk();
  const network = phoneNetwork();
  const secrets = memorySecrets();
  let run = { alive: false };

  function launch() {
    const own = (run = { alive: true });
    const clock = {
      now: () => trueClock.now() + skew,
      after: (ms, task) => trueClock.after(ms, () => own.alive && task()),
    };
    const whileAlive = (value) => (own.alive ? value : new Promise(() => undefined));
    const fetch = async (url, init) => whileAlive(await network.fetch(await whileAlive(url), init));
    const connection = { serverUrl: server.url, fetch, clock };
    phone.auth = createHttpAuthProvider({ ...connection, secrets });
    phone.client = createHttpSyncClient({
      ...connection,
      auth: phone.auth,
      WebSocket: network.WebSocket,
    });
    phone.session = createSession({
      auth: phone.auth,
      syncClient: { ...phone.client, ...(listen && { listen }) },
      databases: disk.databases(own),
      clock,
      randomBytes,
    });
    return phone.session.resume();
  }

  const phone = {
    disk,
    network,
    launch,
    get state() {
      return phone.session.state.get();
    },
    get book() {
      return phone.state.book;
    },
    get status() {
      return phone.state.sync.status.get();
    },
    sync: () => phone.state.sync.syncNow(),
    async signIn(email) {
      await phone.auth.requestCode(email);
      await phone.auth.verifyCode(
        email,
        server.codes.findLast((sent) => sent.email === email).code,
      );
      await phone.session.resume();
    },
    goOffline: network.cut,
    goOnline() {
      network.online = true;
      phone.state.sync.wake();
      return phone.sync();
    },
    kill() {
      const { online } = network;
      run.alive = false;
      disk.dropConnections();
      network.cut();
      network.online = online;
    },
    restart() {
      phone.kill();
      return launch();
    },
    discard() {
      phone.kill();
      disk.remove();
    },
    deal: (id) => findRow(phone.book.db, dealsTable, id),
    async editDeal(id, edits) {
      const shown = await phone.deal(id);
      await phone.book.write((writer) => writer.update(dealsTable, shown, edits));
    },
    async deleteDeal(id) {
      const shown = await phone.deal(id);
      await phone.book.write((writer) => writer.delete(dealsTable, shown));
    },
  };
  return phone;
}
