import { HEARTBEAT_MS } from '@dealbook/domain/wire/sync';
import { seededChance } from '../../dev/chance';
import { addParties } from '../support/entries';
import { newEmail, STAFF, WORKSPACE } from '../support/people';
import { loseReply } from '../support/phone-network';
import { testPhone } from '../support/test-phone';

const YEAR = 365 * 86_400_000;
/** The server corrects a clock only when it is off by over a minute. */
export const UNCORRECTED_SKEW = 20_000;
/** A correction is off by the time that the request took. Slower pushes count as late ones. */
export const LONGEST_FLIGHT = 10_000;
const SKEWS = [0, 0, 0, UNCORRECTED_SKEW, -UNCORRECTED_SKEW, 600_000, YEAR, -YEAR];

/**
 * Requests wait in one line and reach the server one at a time, in an order that the seed chooses,
 * so that a run can be repeated. The socket is modelled for the same reason.
 */
export async function createWorld(server, clock, seed) {
  const chance = seededChance(seed);
  const waiting = [];
  const sockets = new Set();

  function listenAs(phone, listener) {
    const socket = { phone, listener };
    const send = (type) => {
      if (!sockets.has(socket)) return;
      if (!phone.network.online) return world.dropSockets(phone);
      clock.after(HEARTBEAT_MS, () => send('heartbeat'));
      listener.onEvent({ type });
    };
    sockets.add(socket);
    clock.after(0, () => send('ready'));
    return () => sockets.delete(socket);
  }

  async function reachServer(request, forward) {
    if (clock.now() - request.sentAt > LONGEST_FLIGHT) {
      // The server may take the delay for a slow clock, so true times no longer decide these rows.
      for (const { rowId } of request.body?.changes ?? []) world.mistimed.add(rowId);
    }
    // Small pages give failures and other phones' work room to fall between them.
    const limit = request.body?.limit && !world.calm && { limit: chance.between(2, 12) };
    const reply = await forward({
      ...request,
      body: request.body && { ...request.body, ...limit },
    });
    if (request.call === 'push') world.announce();
    return reply;
  }

  function carry(request, forward) {
    const deliver = () => reachServer(request, forward);
    const isAtRisk = !world.calm && ['push', 'pull', 'restore', 'refresh'].includes(request.call);
    const fate =
      isAtRisk && chance.happens(0.25)
        ? chance.pick(['lost', 'reply lost', 'late', 'repeated'])
        : null;
    if (fate === 'reply lost') return loseReply(request, deliver);
    if ((fate === 'late' || fate === 'repeated') && request.call === 'push')
      world.late.push(deliver);
    return fate === 'lost' || fate === 'late'
      ? Promise.reject(new Error('Network request failed'))
      : deliver();
  }

  const world = {
    server,
    clock,
    chance,
    phones: [],
    late: [],
    mistimed: new Set(),
    removed: new Set(),
    /** What each user saved, for the checks at the end. */
    saves: [],
    calm: true,
    announce() {
      for (const { listener } of sockets)
        listener.onEvent({ type: 'change', tables: [], version: 0 });
    },
    dropSockets(phone) {
      for (const socket of [...sockets]) {
        if (socket.phone === phone && sockets.delete(socket)) socket.listener.onClose();
      }
    },
    /** Lets up to `most` requests through. The others stay in flight while the users work on. */
    async flow(most = Infinity) {
      await new Promise(setImmediate);
      for (let count = 0; count < most && waiting.length > 0; count += 1) {
        await waiting.splice(chance.between(0, waiting.length - 1), 1)[0]();
        await new Promise(setImmediate);
      }
    },
    async finish(work) {
      const [result] = await Promise.all([work, world.flow()]);
      return result;
    },
    async addPhone(email = newEmail()) {
      const skew = chance.pick(SKEWS);
      const phone = testPhone({
        server,
        clock,
        skew,
        listen: (_, listener) => listenAs(phone, listener),
      });
      phone.network.onRequest = (request, forward) => {
        const sent = { ...request, sentAt: clock.now() };
        return new Promise((resolve, reject) =>
          waiting.push(() => carry(sent, forward).then(resolve, reject)),
        );
      };
      world.phones.push(Object.assign(phone, { email, skew }));
      await world.finish(phone.launch().then(() => phone.signIn(email)));
      return phone;
    },
    async addStaff() {
      const phone = await world.addPhone();
      const { code } = await world.finish(owner.client.createInvite(owner.book.scope));
      await world.finish(phone.session.joinWorkspace({ ...STAFF, code }));
    },
  };

  const owner = await world.addPhone();
  await world.finish(owner.session.createWorkspace(WORKSPACE));
  await world.finish(addParties(owner.book));
  await world.addStaff();
  await world.addStaff();
  return Object.assign(world, { owner, calm: false, workspaceId: owner.book.scope.workspaceId });
}
