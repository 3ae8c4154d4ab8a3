import pg from 'pg';
import { onTestFinished } from 'vitest';
import { localDatabaseUrl } from '../../dev/stack/postgres';

async function administer(...statements) {
  const client = new pg.Client(localDatabaseUrl('postgres'));
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

/** Copies the whole database, and gives the function that puts the server back on that copy. */
export async function backUp({ database, restartServer }) {
  const name = new URL(database.url).pathname.slice(1);
  await restartServer(() => administer(`create database ${name}_copy template ${name}`));
  onTestFinished(() => administer(`drop database if exists ${name}_copy`));
  return () =>
    restartServer(() =>
      administer(`drop database ${name} (force)`, `alter database ${name}_copy rename to ${name}`),
    );
}
