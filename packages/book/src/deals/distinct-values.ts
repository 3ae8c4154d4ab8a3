import { sql } from 'kysely';
import type { Book } from '../book';
import { areIndexesResting } from '../store/resting-indexes';

/**
 * Hops along the column's index from one value to the next, where `distinct` would read it all.
 * Without the index, each hop would.
 */
export async function distinctValues({ db }: Book, name: 'itemKey' | 'quality'): Promise<string[]> {
  const column = sql.id(name);
  const reading = sql<{ value: string }>`
    select distinct ${column} as value from deals where ${column} > '' order by 1`;
  const hopping = sql<{ value: string }>`
    with recursive hops (value) as (
      select ''
      union all
      select (select min(${column}) from deals where ${column} > value) from hops
      where value is not null
    )
    select value from hops where value > ''`;
  const { rows } = await ((await areIndexesResting(db)) ? reading : hopping).execute(db);
  return rows.map(({ value }) => value);
}
