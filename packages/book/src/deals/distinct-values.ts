import { sql } from 'kysely';
import type { Book } from '../book';

/** Hops along the column's index from one value to the next, where `distinct` would read it all. */
export async function distinctValues({ db }: Book, name: 'itemKey' | 'quality'): Promise<string[]> {
  const column = sql.id(name);
  const { rows } = await sql<{ value: string }>`
    with recursive hops (value) as (
      select ''
      union all
      select (select min(${column}) from deals where ${column} > value) from hops
      where value is not null
    )
    select value from hops where value > ''`.execute(db);
  return rows.map(({ value }) => value);
}
