import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { jsonList } from '../store/json-list';
import type { BookDb, BookSchema } from '../store/schema';

/** A test of one indexed column of the deals. */
interface ColumnTest {
  column: keyof BookSchema['deals'];
  test: RawBuilder<unknown>;
  /** Its index then has the deals in order of date. */
  isOneValue?: boolean;
}

/** A deal meets it by passing any one of the tests. */
export type Criterion = readonly ColumnTest[];

/**
 * Fewer deals than this are quickest found by index. More are dense enough that going down the
 * book by date soon fills a page.
 */
export const FEW_DEALS = 2000;

export function oneOf(
  column: ColumnTest['column'],
  values: readonly (string | number)[],
): Criterion {
  if (values.length === 1) return [{ column, test: sql`= ${values[0]}`, isOneValue: true }];
  return values.length === 0 ? [] : [{ column, test: sql`in ${jsonList(values)}` }];
}

export function hasParty(contactIds: readonly string[]): Criterion {
  return tradeRoles.flatMap((side) => oneOf(`${side}Id`, contactIds));
}

/** The plus sign keeps SQLite off the column's index: it cannot tell common values from rare. */
function isMet(criterion: Criterion): RawBuilder<SqlBool> {
  const tests = criterion.map(({ column, test }) => sql`+${sql.id('deals', column)} ${test}`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

function lookUp(wanted: 'rowid' | 'dealDate', criterion: Criterion): RawBuilder<unknown> {
  const selects = criterion.map(
    ({ column, test }) => sql`
      select ${sql.raw(wanted)} from deals
      where ${sql.id(column)} is not null and ${sql.id(column)} ${test}`,
  );
  return sql.join(selects, sql` union all `);
}

/** By way of their days, so that a page reads only its own deals and finds the rest in indexes. */
function among(few: Criterion): RawBuilder<unknown> {
  return sql`deals.dealDate in (${lookUp('dealDate', few)})
    and +deals.rowid in (${lookUp('rowid', few)})`;
}

/** The condition that leads SQLite to the deals, so that it tests as few of them as it can. */
async function wayIn(db: BookDb, criteria: readonly Criterion[]): Promise<RawBuilder<unknown>> {
  for (const criterion of criteria) {
    const beyond =
      await sql`${lookUp('rowid', criterion)} limit 1 offset ${sql.lit(FEW_DEALS)}`.execute(db);
    if (beyond.rows.length === 0) return among(criterion);
  }
  const dated = criteria.find((tests) => tests.length === 1 && tests[0]?.isOneValue)?.[0];
  return dated ? sql`${sql.id('deals', dated.column)} ${dated.test}` : sql`true`;
}

/** The condition that a deal meets every criterion, in the form that is quickest on this book. */
export async function meetsAll(
  db: BookDb,
  criteria: readonly Criterion[],
): Promise<RawBuilder<SqlBool>> {
  if (criteria.some((criterion) => criterion.length === 0)) return sql`false`;
  const start = await wayIn(db, criteria);
  return sql`${sql.join([start, ...criteria.map(isMet)], sql` and `)}`;
}
