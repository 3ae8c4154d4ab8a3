import { randomBytes } from 'node:crypto';
import { openBook, type Book } from '@dealbook/book/book';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import { readRows } from '@dealbook/book/store/read-rows';
import { createLink, type Link } from '@dealbook/book/sync/link';
import { pushQueue } from '@dealbook/book/sync/push';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import { countUnsent } from '@dealbook/book/sync/sync-status';
import { readProfile } from '@dealbook/book/workspace/profile';
import { contactsTable, type Contact } from '@dealbook/domain/contacts/contact';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import { seededChance } from '../chance';
import { nodeClock as clock } from '../node-clock';
import { openSqlite } from '../sqlite/sqlite-databases';
import { localAccount } from '../stand-ins/local-auth';
import { USUAL_BROKERAGE } from './bargain';
import { billAndCollect } from './billing';
import { createClerk } from './clerk';
import { SAMPLE_EMAILS } from './emails';
import { FIRMS, placeholderPhone } from './firms';
import { planSittings, type SampleSize } from './sittings';

const BUSINESS = {
  firmName: 'Kothari Brokers',
  addressLine: '12 Sanyogitaganj, Indore',
  phone: placeholderPhone(1),
  taxId: null,
  signature: 'Thank you for your business',
  messageLanguage: 'en',
  brokerage: USUAL_BROKERAGE,
  bankDetails: 'Sample Bank, Indore\nA/c 0000 0000 0000, IFSC SMPL0000000',
  upiId: 'kothari@example',
} as const;

/** The server that the sample book is written to. */
export interface SampleSite {
  /** For the links in messages. */
  serverUrl: string;
  signIn: (email: string) => Promise<{ userId: string; client: SyncClient }>;
}

export function standInSite(client: SyncClient, serverUrl: string): SampleSite {
  return { serverUrl, signIn: (email) => Promise.resolve({ ...localAccount(email), client }) };
}

async function openDevice(membership: Membership, client: SyncClient): Promise<Link> {
  const database = openSqlite(':memory:');
  return createLink(await openBook({ database, membership, clock, randomBytes }), client);
}

async function openOffice(site: SampleSite): Promise<{ owner: Link; staff: Link }> {
  const first = await site.signIn(SAMPLE_EMAILS.owner);
  const founded = await first.client.createWorkspace(first.userId, {
    name: BUSINESS.firmName,
    ownerRole: 'broker',
    displayName: 'Mahesh Kothari',
    phone: BUSINESS.phone,
  });
  const owner = await openDevice(founded, first.client);

  const second = await site.signIn(SAMPLE_EMAILS.staff);
  const { code } = await first.client.createInvite(owner.book.scope);
  const person = { displayName: 'Sunil Verma', phone: placeholderPhone(2) };
  const joined = await second.client.redeemInvite(second.userId, { ...person, code });
  return { owner, staff: await openDevice(joined, second.client) };
}

function writeDirectory(book: Book): Promise<Contact[]> {
  return book.write(async (writer) => {
    const profile = await readProfile(writer);
    if (profile) await writer.update(profilesTable, profile, BUSINESS);
    const firms = FIRMS.map((firm, index) => ({ ...firm, phone: placeholderPhone(101 + index) }));
    return readRows(writer.db, contactsTable, await writer.createAll(contactsTable, firms));
  });
}

/**
 * Founds a pulses broker's workspace and writes a year of his deals, ending today, as his and his
 * staff's devices would. `finish` gets the owner's book, level with the server, before it closes.
 */
export async function writeSampleBook(
  site: SampleSite,
  sample: SampleSize,
  finish?: (book: Book) => Promise<void>,
): Promise<void> {
  const office = await openOffice(site);
  const { owner, staff } = office;
  await syncOnce(owner);
  const contacts = await writeDirectory(owner.book);
  await pushQueue(owner);
  await syncOnce(staff);

  const record = createClerk({ ...site, business: BUSINESS, contacts, size: sample.size });
  const sittings = planSittings(sample, owner.book.clock.now());
  for (const [index, sitting] of sittings.entries()) {
    await record(office[sitting.by].book, sitting);
    // Deals are numbered as they arrive, so each device sends its own before the other goes on.
    if (sittings[index + 1]?.by !== sitting.by) await pushQueue(office[sitting.by]);
  }
  await syncOnce(owner);
  await billAndCollect(owner, seededChance(sample.seed));
  await finish?.(owner.book);

  for (const { book } of [owner, staff]) {
    if ((await countUnsent(book.db)) > 0) throw new Error('The server refused part of the sample');
    await book.close();
  }
}
