import { openBook } from '@dealbook/book/book';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import type { Device } from '@dealbook/mobile/platform/device';
import { SAMPLE_EMAILS, writeSampleBook, type SampleSite } from '../sample-book/sample-book';
import { localAccount } from '../stand-ins/local-auth';
import { ask, intercepted, journalledClient } from './journal';

const SAMPLE = { size: 250, seed: 1 };

function siteOn(device: Device, client: SyncClient, serverUrl: string): SampleSite {
  const { databases, clock, randomBytes } = device;
  return {
    serverUrl,
    randomBytes,
    signIn: (email) => Promise.resolve({ ...localAccount(email), client }),
    async openBook(membership) {
      const name = `sample-${membership.role}`;
      await databases.erase(name);
      const database = await databases.open(name);
      const book = await openBook({ database, membership, clock, randomBytes });
      await database.execute('pragma synchronous = off', []);
      return { ...book, close: () => book.close().then(() => databases.erase(name)) };
    },
  };
}

/** The in-memory server, with the sample book whenever the sample broker has no workspace. */
export function demoSyncClient(device: Device, serverUrl: string): SyncClient {
  const { client, resumeFrom } = journalledClient(device.clock);
  let started: Promise<void> | undefined;

  async function start(): Promise<void> {
    const journal = await device.databases.open('demo-journal');
    await resumeFrom(journal);
    if (await client.membership(localAccount(SAMPLE_EMAILS.owner).userId)) return;
    // All or nothing, so that a reload half-way leaves no half of a sample.
    await journal.execute('begin', []);
    await writeSampleBook(siteOn(device, client, serverUrl), SAMPLE);
    await journal.execute('commit', []);
  }

  // On first use, because only the tab that shows the app may touch the databases.
  const ready = (): Promise<void> => (started ??= start());

  return {
    ...intercepted(client, (name, args) => ready().then(() => ask(client, name, args))),
    listen(scope, listener) {
      const opened = ready().then(() => client.listen(scope, listener));
      return () => void opened.then((close) => close());
    },
  };
}
