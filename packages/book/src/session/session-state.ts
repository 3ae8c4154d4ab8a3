import type { Membership } from '@dealbook/domain/workspaces/workspace';
import type { Book } from '../book';
import type { Account } from '../ports/auth-provider';
import type { Sync } from '../sync/sync';
import type { Removal } from './shelf';

export interface OpenState {
  name: 'open';
  account: Account;
  book: Book;
  sync: Sync;
}

export type SessionState =
  | { name: 'starting' }
  | { name: 'signed_out' }
  | { name: 'onboarding'; account: Account }
  | OpenState
  | { name: 'removed'; account: Account; membership: Membership; removal: Removal }
  /** The device's storage failed, or the server could not say which workspace to open. */
  | { name: 'failed'; error: unknown };
