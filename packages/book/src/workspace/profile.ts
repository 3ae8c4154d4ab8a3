import { profilesTable, type Profile } from '@dealbook/domain/workspaces/profile';
import type { ProfileEntry } from '@dealbook/domain/workspaces/profile-form';
import type { Book } from '../book';
import type { BookTransaction } from '../store/derivation';
import { findRow } from '../store/read-rows';

/** Null only until the first page of a restore has arrived. */
export function readProfile({ db, membership }: BookTransaction): Promise<Profile | null> {
  return findRow(db, profilesTable, membership.workspace.id);
}

export function editProfile(book: Book, shown: Profile, entry: ProfileEntry): Promise<void> {
  return book.write((writer) => writer.update(profilesTable, shown, entry));
}
