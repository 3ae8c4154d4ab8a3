import type { FastifyInstance } from 'fastify';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { startHousekeeping } from './operating/housekeeping';
import { buildServer, type ServerParts } from './server';

export interface RunningServer extends ServerParts {
  app: FastifyInstance;
  /** Where it listens. */
  url: string;
  stop: () => Promise<void>;
}

/** Opens and migrates the database, then listens. */
export async function startServer(
  given: Omit<ServerParts, 'db'>,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const db = openDatabase(given.databaseUrl, (error) => {
    given.logger.warn({ err: error }, 'database connection lost');
  });
  const parts = { ...given, db };
  const stopHousekeeping = startHousekeeping(parts);
  let app: FastifyInstance | undefined;

  async function stop(): Promise<void> {
    await Promise.all([app?.close(), stopHousekeeping()]);
    await db.destroy();
  }

  try {
    await migrate(db);
    app = await buildServer(parts);
    return { ...parts, app, url: await app.listen(address), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
