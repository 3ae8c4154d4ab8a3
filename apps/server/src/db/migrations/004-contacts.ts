import type { Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    db,
    'contacts',
    `name text not null,
    categories jsonb not null,
    phone text,
    firm text,
    city text,
    notes text,
    "addressLine" text,
    "taxId" text,
    brokerage jsonb not null,
    archived boolean not null`,
  );
}
