import { profilesTable, type Profile } from '@dealbook/domain/workspaces/profile';
import type { BookTransaction } from '../store/derivation';
import { findRow } from '../store/read-rows';

/** Null only until the first page of a restore has arrived. */
export function readProfile({ db, membership }: BookTransaction): Promise<Profile | null> {
  return findRow(db, profilesTable, membership.workspace.id);
}
