import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, localDatabaseUrl } from '../../dev/stack/postgres';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** An empty database of the caller's own. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = localDatabaseUrl(`dealbook_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
