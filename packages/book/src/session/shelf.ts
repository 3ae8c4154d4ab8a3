import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import { sql } from 'kysely';
import type { SqlDatabase, SqlDatabases } from '../ports/sql-database';
import { connect } from '../store/connect';
import { migrate } from '../store/migrate';

/** Why a book was wiped, kept until its user has read it. */
export interface Removal {
  reason: 'member_removed' | 'workspace_deleted';
  unsentDeals: NamedDeal[];
}

interface ShelfEntry {
  membership: Membership;
  removal: Removal | null;
}

/** Which books this device holds: one database for each user and workspace. */
export interface Shelf {
  entries: () => Promise<ShelfEntry[]>;
  open: (membership: Membership) => Promise<SqlDatabase>;
  /** The book must be closed. */
  wipe: (membership: Membership, removal?: Removal) => Promise<void>;
  close: () => Promise<void>;
}

const MIGRATIONS = [['create table books (userId text not null primary key, entry text not null)']];

function databaseName({ userId, workspace }: Membership): string {
  return `book-${userId}-${workspace.id}`;
}

export async function openShelf(databases: SqlDatabases): Promise<Shelf> {
  const db = connect<{ books: { userId: string; entry: string } }>(await databases.open('shelf'));
  await migrate(db, MIGRATIONS);

  async function record(entry: ShelfEntry): Promise<void> {
    // An unchanged entry is not written again, so that the book opens on a full disk too.
    await sql`
      insert into books values (${entry.membership.userId}, ${JSON.stringify(entry)})
      on conflict do update set entry = excluded.entry where entry != excluded.entry`.execute(db);
  }

  return {
    async entries() {
      const rows = await db.selectFrom('books').select('entry').execute();
      return rows.map(({ entry }) => JSON.parse(entry) as ShelfEntry);
    },
    async open(membership) {
      await record({ membership, removal: null });
      return databases.open(databaseName(membership));
    },
    async wipe(membership, removal) {
      // In this order, a kill half-way loses no unsent deal and leaves no book unlisted.
      if (removal) await record({ membership, removal });
      await databases.erase(databaseName(membership));
      if (!removal) await db.deleteFrom('books').where('userId', '=', membership.userId).execute();
    },
    close: () => db.destroy(),
  };
}
