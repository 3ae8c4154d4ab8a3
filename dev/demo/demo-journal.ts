import type { SqlDatabase, SqlDatabases } from '@dealbook/book/ports/sql-database';
import type { Call, Journal } from '../stand-ins/journalled-client';

async function openJournal(databases: SqlDatabases): Promise<SqlDatabase> {
  const database = await databases.open('demo-journal');
  await database.execute('create table if not exists calls (call text not null)', []);
  if ((await database.execute('select 1 from calls limit 1', [])).length === 0) {
    const sample = await (await fetch('/sample.json')).text();
    await database.execute('insert into calls select value from json_each(?)', [sample]);
  }
  return database;
}

/** A journal in the browser's storage, which begins with the writing of the sample book. */
export function demoJournal(databases: SqlDatabases): Journal {
  let opened: Promise<SqlDatabase> | undefined;
  // On first use, because only the tab that shows the app may touch the databases.
  const execute: SqlDatabase['execute'] = async (...statement) =>
    (await (opened ??= openJournal(databases))).execute(...statement);

  return {
    async read() {
      const rows = await execute('select call from calls order by rowid', []);
      return rows.map(({ call }) => JSON.parse(String(call)) as Call);
    },
    append: (call) => execute('insert into calls values (?)', [JSON.stringify(call)]),
  };
}
