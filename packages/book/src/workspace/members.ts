import { membersTable, type Member } from '@dealbook/domain/workspaces/member';
import type { Book } from '../book';
import { fromStored } from '../store/stored-row';

/** Removed members too, in the order in which they joined. */
export async function listMembers({ db }: Book): Promise<Member[]> {
  const rows = await db.selectFrom('members').selectAll().orderBy('joinedAt').execute();
  return rows.map((row) => fromStored(membersTable, row));
}
