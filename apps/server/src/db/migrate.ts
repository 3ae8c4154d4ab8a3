import { Migrator, type Migration } from 'kysely';
import type { Db } from './database';
import * as accounts from './migrations/001-accounts';
import * as workspaces from './migrations/002-workspaces';
import * as sync from './migrations/003-sync';
import * as contacts from './migrations/004-contacts';
import * as deals from './migrations/005-deals';
import * as deliveries from './migrations/006-deliveries';
import * as sending from './migrations/007-sending';
import * as bills from './migrations/008-bills';

const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-workspaces': workspaces,
  '003-sync': sync,
  '004-contacts': contacts,
  '005-deals': deals,
  '006-deliveries': deliveries,
  '007-sending': sending,
  '008-bills': bills,
};

/** Instances may run this together: the migrator holds an advisory lock in one transaction. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error !== undefined) throw new Error('The database could not be migrated', { cause: error });
}
