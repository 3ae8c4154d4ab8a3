import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table workspaces (
      id uuid primary key,
      name text not null,
      "ownerUserId" uuid not null unique references users,
      "ownerRole" text not null,
      "createdAt" bigint not null
    );

    create table "deletedWorkspaces" (id uuid primary key);

    create table invites (
      code text primary key,
      "workspaceId" uuid not null references workspaces on delete cascade,
      "createdBy" uuid not null,
      "expiresAt" bigint not null,
      "usedBy" uuid,
      "usedAt" bigint
    );
    create index on invites ("workspaceId");
  `.execute(db);

  await createSyncedTable(
    db,
    'members',
    `"userId" uuid not null,
    "displayName" text not null,
    phone text,
    role text not null,
    status text not null,
    "joinedAt" bigint not null,
    unique ("userId", "workspaceId")`,
  );
  await sql`create unique index on members ("userId") where status = 'active'`.execute(db);

  await createSyncedTable(
    db,
    'profiles',
    `"firmName" text not null,
    "addressLine" text,
    phone text,
    "taxId" text,
    signature text,
    "messageLanguage" text not null,
    brokerage jsonb not null,
    "gstRegistered" boolean not null,
    "bankDetails" text,
    "upiId" text`,
  );
  await createSyncedTable(db, 'templates', 'kind text not null, body text');
}
