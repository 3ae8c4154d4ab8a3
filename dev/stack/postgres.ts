import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or localhost as the OS user. `name` picks another database on that server. */
export function localDatabaseUrl(name?: string): string {
  const user = encodeURIComponent(userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${user}@localhost/dealbook_dev`);
  if (name !== undefined) url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await run(
      maintenanceUrl(url),
      `create database ${quotedName(url)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await run(maintenanceUrl(url), `drop database if exists ${quotedName(url)} with (force)`);
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

function maintenanceUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  return url.href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
