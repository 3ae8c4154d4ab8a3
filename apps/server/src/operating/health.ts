import { ServiceError } from '@dealbook/domain/wire/errors';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';

const response = { 200: z.object({ status: z.literal('ok') }) };

export function serveHealth(app: FastifyInstance, db: Db): void {
  const probe = (summary: string): object => ({ logLevel: 'warn', schema: { summary, response } });

  app.get('/health', probe('Whether the process answers'), () => ({ status: 'ok' }));

  app.get('/ready', probe('Whether the database answers too'), async ({ log }) => {
    try {
      await sql`select 1`.execute(db);
    } catch (error) {
      log.warn({ err: error }, 'database not reached');
      throw new ServiceError('unavailable', 'The database cannot be reached.');
    }
    return { status: 'ok' };
  });
}
