import { sql } from 'kysely';
import type { Book } from '../book';

const ACCOUNTS = ['bills', 'receipts', 'openingBalances'];
const RATED = ['profiles', 'contacts', 'deals'];

/** Whether there is a brokerage rate or an account anywhere in the book. */
export async function hasBegunBilling({ db }: Book): Promise<boolean> {
  const signs = [
    ...ACCOUNTS.map((table) => sql`select 1 from ${sql.id(table)}`),
    ...RATED.map((table) => sql`select 1 from ${sql.id(table)} where instr(brokerage, 'basis')`),
  ];
  const { rows } = await sql`${sql.join(signs, sql` union all `)} limit 1`.execute(db);
  return rows.length > 0;
}
