import { execFile } from 'node:child_process';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../test/support/test-database';
import { listen } from './stack/ports';

const runDev = (settings) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, ...settings },
  });

function portThatHangsUp() {
  const server = createServer((socket) => socket.destroy());
  onTestFinished(() => void server.close());
  return listen(server);
}

test('without PostgreSQL it stops with a short message and an example address', async () => {
  const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${await portThatHangsUp()}/deals`;
  const { code, stderr } = await runDev({ DATABASE_URL }).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stderr).toContain('DATABASE_URL=postgres://user:password@localhost');
  expect(stderr).not.toMatch(/hunter2|\n\s+at /);
});

test('on a port that is taken it names the setting that chooses another', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const run = runDev({ DATABASE_URL: database.url, APP_PORT: await portThatHangsUp() });
  await expect(run).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('APP_PORT='),
  });
});
