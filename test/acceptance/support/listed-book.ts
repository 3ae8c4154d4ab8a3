import { randomBytes } from 'node:crypto';
import { openBook } from '@dealbook/book/book';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import { createLink } from '@dealbook/book/sync/link';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import type { Membership, TradeRole } from '@dealbook/domain/workspaces/workspace';
import { httpDevice, signInByCode } from '../../../dev/http-device';
import { openSqlite } from '../../../dev/sqlite/sqlite-databases';
import { addContact, addDeal, addParties } from '../../support/entries';
import { manualClock } from '../../support/manual-clock';
import type { Backend } from './backend';
import { newEmail } from './fixtures';

type Enter = (client: SyncClient, userId: string) => Promise<Membership>;

/** A member's device without screens, on the real server. It syncs only when told to. */
async function screenlessDevice(backend: Backend, enter: Enter) {
  const email = newEmail();
  const clock = manualClock(Date.now());
  const device = httpDevice(backend.url, clock);
  const { client, userId } = await signInByCode(device, email, backend.emailedCode);
  const membership = await enter(client, userId);
  const book = await openBook({ database: openSqlite(':memory:'), membership, clock, randomBytes });
  const link = createLink(book, client);
  await syncOnce(link);
  return { ...book, email, client, sync: () => syncOnce(link) };
}

/** A new, empty workspace. Sign in with its `email` to see what was written to it. */
export function ownersBook(backend: Backend, ownerRole: TradeRole = 'broker') {
  const owner = { displayName: 'Ramesh Sharma', phone: '+919826012345' };
  return screenlessDevice(backend, (client, userId) =>
    client.createWorkspace(userId, { ...owner, name: 'Sharma and Sons', ownerRole }),
  );
}

/** A broker's book with deals #1 to #4, the last of them recorded by his staff. */
export async function listedBook(backend: Backend) {
  const owner = await ownersBook(backend);
  const parties = await addParties(owner);
  const ramesh = { ...parties, sellerId: await addContact(owner, 'रमेश ट्रेडर्स') };
  await addDeal(owner, { ...parties, dealDate: '2025-03-31', quality: 'Desi' });
  await addDeal(owner, { ...ramesh, dealDate: '2025-04-01', status: 'confirmed' });
  await addDeal(owner, { ...ramesh, dealDate: '2025-04-01', item: 'Wheat', status: 'cancelled' });
  await owner.sync();

  const { code } = await owner.client.createInvite(owner.scope);
  const staff = await screenlessDevice(backend, (client, userId) =>
    client.redeemInvite(userId, { displayName: 'Sunil Verma', phone: '+919893054321', code }),
  );
  await addDeal(staff, {
    ...parties,
    dealDate: '2025-04-02',
    item: 'Toor dal',
    status: 'confirmed',
  });
  await staff.sync();
  return { owner, staff, parties };
}
