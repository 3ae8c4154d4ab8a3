import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from './synced-table';

// Numbers have no gaps, since a workspace has one writer at a time and deleted deals stay.
// A deal brings its own number when a device offers it back to a restored server. It keeps that
// number unless another deal has taken it meanwhile. An upsert fires the trigger for edits too.
// The range and order lead the planner to the number's index. Asked for equality in a workspace
// that its statistics have not seen, it takes any index and reads the whole book for each deal.
const numbering = sql`
  create function number_deal() returns trigger language plpgsql as $$
  begin
    if new."dealNo" is null or (
      select id from deals
      where "workspaceId" = new."workspaceId" and "dealNo" between new."dealNo" and new."dealNo"
      order by "dealNo"
    ) <> new.id then
      new."dealNo" := 1 + coalesce((
        select "dealNo" from deals where "workspaceId" = new."workspaceId"
        order by "dealNo" desc limit 1
      ), 0);
    end if;
    return new;
  end $$;

  create trigger number_deal before insert on deals for each row execute function number_deal();
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  // `brokerage` is json, not jsonb, so that a restore copies its text instead of serializing it.
  await createSyncedTable(
    db,
    'deals',
    `"dealNo" bigint not null,
    "dealDate" date not null,
    item text not null,
    quality text,
    "quantityMilli" bigint not null,
    "quantityUnit" text not null,
    "unitWeightGrams" bigint,
    "ratePaise" bigint not null,
    "rateUnit" text not null,
    "deliveryTerms" text,
    "paymentTerms" text,
    notes text,
    "buyerId" uuid,
    "sellerId" uuid,
    "brokerId" uuid,
    brokerage json not null,
    status text not null,
    imported boolean not null,
    "billedElsewhere" boolean not null,
    reference text,
    unique ("workspaceId", "dealNo")`,
  );
  await sql`create index on deals ("workspaceId", "dealDate", id)`.execute(db);
  await numbering.execute(db);
}
