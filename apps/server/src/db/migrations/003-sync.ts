import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table counters (
      "workspaceId" uuid primary key references workspaces on delete cascade,
      version bigint not null,
      token text not null,
      "tableVersions" jsonb not null default '{}'
    );

    create table heads (
      "workspaceId" uuid not null references workspaces on delete cascade,
      version bigint not null,
      token text not null,
      primary key ("workspaceId", version)
    );

    create table changes (
      "workspaceId" uuid not null references workspaces on delete cascade,
      id uuid not null,
      position bigint generated always as identity,
      version bigint not null,
      "tableName" text not null,
      "rowId" uuid not null,
      "subjectId" uuid not null,
      op text not null,
      "userId" uuid not null,
      at bigint not null,
      verdict text not null,
      refusal text,
      before jsonb not null,
      after jsonb not null,
      lost jsonb not null,
      primary key ("workspaceId", id)
    );
    create index on changes ("workspaceId", "subjectId");
  `.execute(db);

  await createSyncedTable(
    db,
    'notices',
    `"deviceId" uuid not null,
    kind text not null,
    "tableName" text not null,
    "rowId" uuid not null`,
  );
}
