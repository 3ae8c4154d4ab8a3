import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A temporary folder laid out as Expo's web export is. */
export async function createWebFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'dealbook-web-'));
  await mkdir(join(folder, '_expo/static'), { recursive: true });
  await writeFile(join(folder, 'index.html'), '<title>Deal Book</title>');
  await writeFile(join(folder, 'service-worker.js'), '');
  await writeFile(join(folder, '_expo/static/index-1a2b.js'), 'run();'.repeat(1000));
  return folder;
}
