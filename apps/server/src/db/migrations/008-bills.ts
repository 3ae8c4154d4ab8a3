import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

const TABLES = {
  bills: `"partyId" uuid not null,
    "billDate" date not null,
    "periodFrom" date not null,
    "periodTo" date not null,
    issuer jsonb not null,
    party jsonb not null,
    "placeOfSupply" text,
    "lineCount" bigint not null,
    "brokeragePaise" bigint not null,
    taxes jsonb not null,
    "totalPaise" bigint not null,
    series text not null,
    serial integer not null,
    fingerprint text not null,
    "cancelledAt" bigint`,
  billLines: `"billId" uuid not null,
    "dealId" uuid not null,
    side text not null,
    "dealNo" bigint,
    "dealDate" date not null,
    item text not null,
    counterparty text not null,
    "quantityMilli" bigint,
    "quantityUnit" text not null,
    "weightGrams" bigint,
    "ratePaise" bigint not null,
    "rateUnit" text not null,
    "valuePaise" bigint,
    "brokerageRate" jsonb not null,
    "brokeragePaise" bigint not null`,
  receipts: `"partyId" uuid not null,
    "receiptDate" date not null,
    "amountPaise" bigint not null,
    "tdsPaise" bigint not null,
    "discountPaise" bigint not null,
    reference text`,
  openingBalances: `"partyId" uuid not null,
    "balanceDate" date not null,
    "balancePaise" bigint not null`,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [name, columns] of Object.entries(TABLES)) await createSyncedTable(db, name, columns);
  // Numbers are not unique here: a bill lost to a backup comes back under the number it was sent with.
  await sql`
    create index on bills ("workspaceId", series);
    create index on "billLines" ("workspaceId", "dealId");
  `.execute(db);
}
