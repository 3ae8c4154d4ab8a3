import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    db,
    'deliveries',
    `"dealId" uuid not null,
    "deliveryDate" date not null,
    "quantityMilli" bigint not null,
    "quantityUnit" text not null,
    "netWeightGrams" bigint,
    "truckNo" text,
    "billNo" text`,
  );
  await sql`create index on deliveries ("workspaceId", "dealId")`.execute(db);
}
