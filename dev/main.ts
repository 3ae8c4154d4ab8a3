import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { failureText } from '@dealbook/server/operating/failure-text';
import { startExpo } from './expo';
import { freePort } from './stack/ports';
import { createDatabaseIfMissing, localDatabaseUrl } from './stack/postgres';
import { startStack } from './stack/stack';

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

async function choosePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  return freePort(port).catch(() => {
    throw new Error(
      `Port ${port} is not free. Choose another: ${setting}=${usual + 1} npm run dev`,
    );
  });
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
  const appPort = await choosePort('APP_PORT', 8081);
  const appUrl = `http://localhost:${appPort}`;
  const stack = await startStack({
    databaseUrl,
    port: await choosePort('API_PORT', 4000),
    lanAddress: lan ? lanAddress() : undefined,
    webOrigin: appUrl,
    onCode: ({ email, code }) => {
      console.log(`Sign-in code for ${email}: ${code}`);
    },
  });
  const expo = startExpo({
    port: appPort,
    lan,
    settings: { EXPO_PUBLIC_SERVER_URL: stack.url, EXPO_PUBLIC_MAIL_SINK_URL: stack.mail.url },
  });

  async function serve(): Promise<never> {
    await expo.ready;
    console.log(`\nThe API is at ${stack.url}. Sign-in codes are printed here.`);
    console.log(`Deal Book is ready at ${appUrl}`);
    await expo.exited;
    throw new Error('Expo stopped.');
  }

  const interrupted = new Promise((heard) =>
    process.on('SIGINT', heard).on('SIGTERM', heard).on('SIGHUP', heard),
  );
  try {
    await Promise.race([interrupted, serve()]);
  } finally {
    await Promise.all([expo.stop(), stack.stop()]);
  }
}

main().catch((error: unknown) => {
  console.error(`Deal Book cannot run. ${failureText(error)}`);
  process.exitCode = 1;
});
