import { sql, type Expression, type RawBuilder } from 'kysely';

/** A sum as text, for `BigInt`: a phone's driver would round a large integer. Nulls add nothing. */
export function exactSum(amount: Expression<number | null>): RawBuilder<string> {
  return sql`cast(coalesce(sum(${amount}), 0) as text)`;
}
