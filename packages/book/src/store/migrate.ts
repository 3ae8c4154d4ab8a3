import { sql, type Kysely } from 'kysely';
import { billsMigration } from './migrations/bills';
import { contactsMigration } from './migrations/contacts';
import { dealsMigration } from './migrations/deals';
import { deliveriesMigration } from './migrations/deliveries';
import { sendingMigration } from './migrations/sending';
import { draftsMigration } from './migrations/drafts';
import { syncMigration } from './migrations/sync';
import { workspaceMigration } from './migrations/workspace';

/** The statements of one step. */
type Migration = readonly string[];

/** Once released, a step is never edited or moved: its place is the database's version. */
export const bookMigrations: readonly Migration[] = [
  syncMigration,
  workspaceMigration,
  contactsMigration,
  dealsMigration,
  draftsMigration,
  deliveriesMigration,
  sendingMigration,
  billsMigration,
];

/** Runs the missing steps in one transaction, so that an interrupted upgrade changes nothing. */
export async function migrate<Schema>(
  db: Kysely<Schema>,
  steps: readonly Migration[],
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const missing = steps.slice(rows[0]?.user_version ?? 0);
  if (missing.length === 0) return;
  await db.transaction().execute(async (trx) => {
    for (const statement of missing.flat()) await sql.raw(statement).execute(trx);
    await sql`pragma user_version = ${sql.lit(steps.length)}`.execute(trx);
  });
}
