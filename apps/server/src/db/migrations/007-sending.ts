import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    db,
    'sends',
    `"dealId" uuid not null,
    "partyId" uuid,
    fingerprint text not null,
    token text`,
  );
  await createSyncedTable(
    db,
    'responses',
    `"dealId" uuid not null,
    "sendId" uuid not null,
    answer text not null,
    remark text`,
  );
  // A link names no workspace. Its index is not unique, so that a clash can never fail a push.
  await sql`
    create index on sends (token) where token is not null;
    create index on sends ("workspaceId", "dealId");
    create index on responses ("workspaceId", "dealId");
  `.execute(db);
}
