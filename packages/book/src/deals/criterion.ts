import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { jsonList } from '../store/json-list';
import type { BookDb, BookSchema } from '../store/schema';

/** A test of one indexed column of the deals. */
export interface ColumnTest {
  column: keyof BookSchema['deals'];
  test: RawBuilder<unknown>;
}

/** A deal meets it by passing any one of the tests. */
export type Criterion = readonly ColumnTest[];

/**
 * Fewer deals than this are quickest fetched by index and then sorted. More are dense enough that
 * going down the book by date soon fills a page.
 */
const FEW_DEALS = 2000;

export function oneOf(
  column: ColumnTest['column'],
  values: readonly (string | number)[],
): Criterion {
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

function lookUp(criterion: Criterion): RawBuilder<unknown> {
  const selects = criterion.map(
    ({ column, test }) => sql`
      select rowid from deals where ${sql.id(column)} is not null and ${sql.id(column)} ${test}`,
  );
  return sql.join(selects, sql` union all `);
}

async function findRare(db: BookDb, criteria: readonly Criterion[]): Promise<Criterion | null> {
  for (const criterion of criteria) {
    const beyond = await sql`${lookUp(criterion)} limit 1 offset ${sql.lit(FEW_DEALS)}`.execute(db);
    if (beyond.rows.length === 0) return criterion;
  }
  return null;
}

/** The condition that a deal meets every criterion, in the form that is quickest on this book. */
export async function meetsAll(
  db: BookDb,
  criteria: readonly Criterion[],
): Promise<RawBuilder<SqlBool>> {
  if (criteria.some((criterion) => criterion.length === 0)) return sql`false`;
  const rare = await findRare(db, criteria);
  const start = rare ? sql`deals.rowid in (${lookUp(rare)})` : sql`true`;
  return sql`${sql.join([start, ...criteria.map(isMet)], sql` and `)}`;
}
