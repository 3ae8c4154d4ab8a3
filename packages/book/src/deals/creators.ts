import type { Book } from '../book';
import { listMembers } from '../workspace/members';

/** Names by user id. Someone who left and joined again is there once, under their latest name. */
export async function creatorNames(book: Book): Promise<Map<string, string>> {
  const members = await listMembers(book);
  return new Map(members.map(({ userId, displayName }) => [userId, displayName]));
}
