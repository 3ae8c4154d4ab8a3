import type { LogEntry, Verdict } from '@dealbook/domain/sync/locked-book';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { columnList } from './stored-rows';

const ENTRY_FIELDS: (keyof LogEntry)[] = [
  'id',
  'tableName',
  'rowId',
  'subjectId',
  'op',
  'userId',
  'at',
  'verdict',
  'refusal',
  'before',
  'after',
  'lost',
];

export async function readVerdicts(
  db: Db,
  workspaceId: string,
  changeIds: readonly string[],
): Promise<Map<string, Verdict>> {
  const entries = await db
    .selectFrom('changes')
    .select(['id', 'verdict', 'refusal'])
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sql<string>`any(${changeIds})`)
    .execute();
  return new Map(entries.map(({ id, ...verdict }) => [id, verdict]));
}

export async function appendToLog(
  db: Db,
  workspaceId: string,
  version: number,
  entries: readonly LogEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into changes ("workspaceId", version, ${columnList(ENTRY_FIELDS)})
    select ${workspaceId}, ${version}, ${columnList(ENTRY_FIELDS)}
    from jsonb_populate_recordset(null::changes, ${JSON.stringify(entries)})`.execute(db);
}
