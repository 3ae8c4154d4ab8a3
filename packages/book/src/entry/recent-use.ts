import type { PartyField } from '@dealbook/domain/deals/parties';
import { sql, type RawBuilder } from 'kysely';

/** About a busy week. Looking no further back keeps the form as quick in any size of book. */
const RECENT_DEALS = 400;

export type UsedColumn = PartyField | 'item' | 'deliveryTerms' | 'paymentTerms';

/** The column's values in recent deals. Each use adds to a value's score, a later one more. */
export function recentUse(name: UsedColumn): RawBuilder<{ value: string; score: number }> {
  return sql`(
    select value, sum(1.0 / age) as score
    from (
      select value, row_number() over (order by dealDate desc, id desc) as age
      from (
        select ${sql.id(name)} as value, dealDate, id from deals
        where deleted = 0 order by dealDate desc, id desc limit ${sql.lit(RECENT_DEALS)}
      )
    )
    where value is not null group by value
  )`;
}
