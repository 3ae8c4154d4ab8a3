import { sql, type Kysely } from 'kysely';

/** Makes a table of the book from the columns that are its own. */
export async function createSyncedTable(
  db: Kysely<unknown>,
  name: string,
  columns: string,
): Promise<void> {
  await sql`
    create table ${sql.id(name)} (
      "workspaceId" uuid not null references workspaces on delete cascade,
      id uuid not null,
      version bigint not null,
      "createdBy" uuid not null,
      "updatedAt" bigint not null,
      "savedAt" bigint not null,
      deleted boolean not null,
      stamps jsonb not null,
      ${sql.raw(columns)},
      primary key ("workspaceId", id)
    );
    create index on ${sql.id(name)} ("workspaceId", version);
  `.execute(db);
}
