import { randomBytes } from 'node:crypto';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { Head } from '@dealbook/domain/wire/sync';
import type { Keys } from '../auth/keys';
import type { Db } from '../db/database';

const NONCE_LENGTH = 12;
const SIGNATURE_LENGTH = 16;

/** Signed, so that a server that has lost a head can still tell that it once gave it out. */
function signedToken(keys: Keys, workspaceId: string, version: number, nonce: string): string {
  return nonce + keys.hash('head', `${workspaceId} ${version} ${nonce}`).slice(0, SIGNATURE_LENGTH);
}

export function newHead(keys: Keys, workspaceId: string, version: number): Head {
  const nonce = randomBytes(NONCE_LENGTH).toString('base64url').slice(0, NONCE_LENGTH);
  return { version, token: signedToken(keys, workspaceId, version, nonce) };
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

/** The version of `head`, if this server really gave it out and has since lost it. */
export async function provenLostVersion(
  db: Db,
  keys: Keys,
  workspaceId: string,
  head: Head | null,
): Promise<number | null> {
  if (!head) return null;
  const { version, token } = head;
  const isOurs = token === signedToken(keys, workspaceId, version, token.slice(0, NONCE_LENGTH));
  return isOurs && !(await isKnown(db, workspaceId, head)) ? version : null;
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
