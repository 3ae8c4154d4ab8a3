import { randomBytes } from 'node:crypto';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { Head } from '@dealbook/domain/wire/sync';
import type { Keys } from '../auth/keys';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';

// A token is its issue time in base 36, a nonce and a signature.
const TIME_LENGTH = 9;
const NONCE_BYTES = 6;
const SIGNATURE_LENGTH = 16;

/** The signature lets a server that has lost a head verify that it issued it. */
function signToken(keys: Keys, workspaceId: string, version: number, payload: string): string {
  const signature = keys.hash('head', `${workspaceId} ${version} ${payload}`);
  return payload + signature.slice(0, SIGNATURE_LENGTH);
}

export function createHead(
  { clock, keys }: ServerContext,
  workspaceId: string,
  version: number,
): Head {
  const time = Math.floor(clock.now()).toString(36).padStart(TIME_LENGTH, '0');
  const nonce = randomBytes(NONCE_BYTES).toString('base64url');
  return { version, token: signToken(keys, workspaceId, version, time + nonce) };
}

export function getIssueTime({ token }: Head): number {
  return parseInt(token.slice(0, TIME_LENGTH), 36);
}

/** Fails with `rewound` if the device has seen a history that this server does not have. */
export async function requireKnownHead(
  db: Db,
  workspaceId: string,
  head: Head | null,
): Promise<void> {
  if (head && !(await isKnown(db, workspaceId, head))) {
    throw new ServiceError('rewound', 'The server was restored from an older backup.');
  }
}

/** The version of `head`, if this server issued it and has since lost it. */
export async function findLostVersion(
  db: Db,
  keys: Keys,
  workspaceId: string,
  head: Head | null,
): Promise<number | null> {
  if (!head) return null;
  const { version, token } = head;
  const payload = token.slice(0, -SIGNATURE_LENGTH);
  const isSigned = token === signToken(keys, workspaceId, version, payload);
  return isSigned && !(await isKnown(db, workspaceId, head)) ? version : null;
}

async function isKnown(db: Db, workspaceId: string, { version, token }: Head): Promise<boolean> {
  const known = await db
    .selectFrom('heads')
    .select('token')
    .where('workspaceId', '=', workspaceId)
    .where('version', '=', version)
    .executeTakeFirst();
  return known?.token === token;
}
