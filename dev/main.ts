import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { choosePort, interruption, reportFailure } from './command';
import { startExpo } from './expo';
import { loadSampleIfEmpty } from './sample-book/load-sample';
import { SAMPLE_EMAILS } from './sample-book/emails';
import { createDatabaseIfMissing, localDatabaseUrl } from './stack/postgres';
import { startStack } from './stack/stack';

const SAMPLE = { size: 800, seed: 1 };

async function prepareDatabase(): Promise<string> {
  try {
    const url = localDatabaseUrl();
    await createDatabaseIfMissing(url);
    return url;
  } catch (error) {
    throw new Error(
      'Start PostgreSQL, or say where it is:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/dealbook_dev npm run dev\n' +
        'Connecting to PostgreSQL failed',
      { cause: error },
    );
  }
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Error('--lan needs a network, and this machine is on none.');
  return found.address;
}

async function main(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const databaseUrl = await prepareDatabase();
  const appPort = await choosePort('dev', 'APP_PORT', 8081);
  let isLoading = true;
  const stack = await startStack({
    databaseUrl,
    port: await choosePort('dev', 'API_PORT', 4000),
    lanAddress: lan ? lanAddress() : undefined,
    webOrigin: `http://localhost:${appPort}`,
    onCode: ({ email, code }) => {
      if (!isLoading) console.log(`Sign-in code for ${email}: ${code}`);
    },
  });
  const expo = startExpo({
    project: 'app',
    port: appPort,
    lan,
    settings: { EXPO_PUBLIC_SERVER_URL: stack.url, EXPO_PUBLIC_MAIL_SINK_URL: stack.mail.url },
  });

  // Heard from here on but obeyed after the load, so that Ctrl-C leaves no half of a sample.
  const interrupted = interruption();
  try {
    const notes = [`The API is at ${stack.url}. Sign-in codes are printed here.`];
    if (await loadSampleIfEmpty(stack, SAMPLE)) {
      const { owner, staff } = SAMPLE_EMAILS;
      notes.push(`For the sample book, sign in as ${owner} (or ${staff}, his staff).`);
    }
    isLoading = false;
    await Promise.race([interrupted, expo.serve(notes)]);
  } finally {
    await Promise.all([expo.stop(), stack.stop()]);
  }
}

main().catch(reportFailure);
