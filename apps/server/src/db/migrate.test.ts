import { fieldsOf } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/test-server';

test('every synced table has a column for each field, nullable where a device may send null', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const stored = await server.db.introspection.getTables();

  for (const table of syncedTables) {
    const columns = stored.find(({ name }) => name === table.name)?.columns ?? [];
    const expected = ['workspaceId', 'stamps', ...fieldsOf(table)];
    expect(columns.map(({ name }) => name).sort(), table.name).toEqual(expected.sort());
    const tooStrict = columns.filter(
      ({ name, isNullable }) =>
        !isNullable &&
        name !== table.numberField &&
        table.schema.shape[name]?.safeParse(null).success,
    );
    expect(tooStrict, table.name).toEqual([]);
  }
});
