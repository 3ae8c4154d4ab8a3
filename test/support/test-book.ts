import { randomBytes, randomUUID } from 'node:crypto';
import { openBook } from '@dealbook/book/book';
import { createLink } from '@dealbook/book/sync/link';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import { onTestFinished } from 'vitest';
import { openSqlite } from '../../dev/sqlite/sqlite-databases';
import { createMemorySyncClient } from '../../dev/stand-ins/memory-sync-client';
import { manualClock } from './manual-clock';
import { STAFF, WORKSPACE } from './people';

/** A real book, restored through the client. It syncs only when `sync` is called. */
export async function openTestBook(client, membership, clock) {
  const database = openSqlite(':memory:');
  const book = await openBook({ database, membership, clock, randomBytes });
  onTestFinished(book.close);
  const link = createLink(book, client);
  await syncOnce(link);
  return { ...book, client, database, sync: () => syncOnce(link) };
}

/**
 * An owner's book on the in-memory server, on 7 January 2027. `staffBook` gives a second member's
 * book in the same workspace.
 */
export async function testBook({ ownerRole = 'broker', clock = manualClock() } = {}) {
  const client = createMemorySyncClient(clock);

  const open = (membership) => openTestBook(client, membership, clock);
  const book = await open(await client.createWorkspace(randomUUID(), { ...WORKSPACE, ownerRole }));

  async function staffBook() {
    const { code } = await client.createInvite(book.scope);
    return open(await client.redeemInvite(randomUUID(), { ...STAFF, code }));
  }

  return { ...book, staffBook };
}
