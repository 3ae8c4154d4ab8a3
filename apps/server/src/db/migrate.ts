import { Migrator, type Migration } from 'kysely';
import type { Db } from './database';
import * as accounts from './migrations/001-accounts';

const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
};

/** Instances may run this together: the migrator holds an advisory lock in one transaction. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error !== undefined) throw new Error('The database could not be migrated', { cause: error });
}
