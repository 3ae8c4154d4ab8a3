import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { nodeClock } from '../node-clock';
import { createJournalledClient, type Call } from '../stand-ins/journalled-client';
import { standInSite, writeSampleBook } from './sample-book';

const DEMO_FILES = join(import.meta.dirname, '../demo/public');

/** Writes the sample here, where SQLite is quick, and leaves its calls for the demo to replay. */
export async function recordSampleForDemo(demoUrl: string): Promise<void> {
  const calls: Call[] = [];
  const client = createJournalledClient(nodeClock, {
    read: () => Promise.resolve([]),
    append: (call) => Promise.resolve(calls.push(call)),
  });
  await writeSampleBook(standInSite(client, demoUrl), { size: 400, seed: 1 });
  await mkdir(DEMO_FILES, { recursive: true });
  await writeFile(join(DEMO_FILES, 'sample.json'), JSON.stringify(calls));
}
