import { randomUUID } from 'node:crypto';
import type { Scope, SyncClient } from '@dealbook/book/ports/sync-client';
import { newContact } from '@dealbook/domain/contacts/contact';
import type { Change, PushReply, PushRequest, SyncEvent } from '@dealbook/domain/wire/sync';
import { systemClock } from '../../apps/mobile/platform/system-clock';
import { httpDevice, signInByCode } from '../../dev/http-device';
import { chanaDeal } from './entries';
import { newEmail, PERSON } from './people';
import type { TestServer } from './test-server';

/** Someone who calls the API directly, with no book on a device. */
interface ApiUser {
  client: SyncClient;
  userId: string;
}

type ApiMember = ApiUser & Scope;

export function newUser({ url, codes }: TestServer): Promise<ApiUser> {
  const codeSentTo = (email: string) => codes.find((sent) => sent.email === email)?.code;
  return signInByCode(httpDevice(url, systemClock), newEmail(), codeSentTo);
}

/** Makes the user the owner of a seller's workspace. */
export async function asOwner({ client, userId }: ApiUser): Promise<ApiMember> {
  const mill = { ...PERSON, name: 'Dal Mill', ownerRole: 'seller' } as const;
  const { workspace } = await client.createWorkspace(userId, mill);
  return { client, userId, workspaceId: workspace.id };
}

export async function asStaff({ client, userId }: ApiUser, owner: ApiMember): Promise<ApiMember> {
  const { code } = await owner.client.createInvite(owner);
  await client.redeemInvite(userId, { ...PERSON, code });
  return { client, userId, workspaceId: owner.workspaceId };
}

function creation(table: string, values: Change['values']): Change {
  const ids = { id: randomUUID(), rowId: randomUUID() };
  return { ...ids, table, op: 'create', at: Date.now(), values, bases: {} };
}

export function newBuyer(): Change {
  return creation('contacts', newContact({ name: 'Gupta Traders', categories: ['buyer'] }));
}

export function newSale(buyer: Change, dealDate = '2025-04-01'): Change {
  return creation('deals', chanaDeal({ dealDate, buyerId: buyer.rowId }));
}

export function pushAs(
  member: ApiMember,
  changes: Change[],
  request: Partial<PushRequest> = {},
): Promise<PushReply> {
  const envelope = { deviceId: member.userId, now: Date.now(), head: null, lostHead: null };
  return member.client.push(member, { ...envelope, changes, ...request });
}

/** Resolves at the socket's first word, with a list that goes on filling. */
export function listenAs(member: ApiMember): Promise<(SyncEvent | 'closed')[]> {
  const heard: (SyncEvent | 'closed')[] = [];
  return new Promise((resolve) => {
    function hear(event: SyncEvent | 'closed' = 'closed'): void {
      heard.push(event);
      resolve(heard);
    }
    member.client.listen(member, { onEvent: hear, onClose: hear });
  });
}
