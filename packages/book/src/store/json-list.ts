import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A list of any length as one parameter, for the right side of `in`. */
export function jsonList<Item extends string | number>(items: readonly Item[]): RawBuilder<Item> {
  return sql`(select value from json_each(${JSON.stringify(items)}))`;
}

/** Does not unpack the ids if the table is empty, as most are while a restore brings the deals. */
export function isAmong(
  table: string,
  column: string,
  ids: readonly string[],
): RawBuilder<SqlBool> {
  return sql`${sql.id(column)} in (
    select value from (select 1 from ${sql.id(table)} limit 1) cross join ${jsonList(ids)}
  )`;
}

/** Any number of rows as one parameter: a select with the given columns. */
export function jsonRows(
  columns: readonly string[],
  rows: readonly (readonly unknown[])[],
): RawBuilder<unknown> {
  const cells = columns.map(
    (column, index) => sql`value ->> ${sql.lit(index)} as ${sql.id(column)}`,
  );
  // Without a where clause, SQLite would take an upsert's "on" for a join's.
  return sql`select ${sql.join(cells)} from jsonb_each(${JSON.stringify(rows)}) where true`;
}
