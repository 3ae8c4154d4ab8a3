import { PassThrough } from 'node:stream';
import Fastify, { LogController } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../operating/logger';
import { answerError } from './errors';

/** Requests a streamed reply, as a large compressed one is, and returns the line that is logged. */
async function getLogEntry(interrupt: (stream: PassThrough, client: AbortController) => void) {
  const entries = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    forceCloseConnections: true,
  });
  onTestFinished(() => app.close());
  const client = new AbortController();
  app.setErrorHandler(answerError);
  app.post('/', () => {
    const stream = new PassThrough();
    return stream.once('resume', () => interrupt(stream, client));
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await Promise.allSettled([fetch(url, { method: 'POST', body: 'text', signal: client.signal })]);
  const { level, msg } = await vi.waitUntil(() => entries.find(({ reqId }) => reqId), 20_000);
  return { level: logger.levels.labels[level], msg };
}

test('a reply that the client aborts is logged at info level', async () => {
  const entry = await getLogEntry((_stream, client) => client.abort());
  expect(entry).toEqual({ level: 'info', msg: 'request aborted' });
});

test('a reply stream that closes early while the client waits is logged as an error', async () => {
  const entry = await getLogEntry((stream) => stream.destroy());
  expect(entry).toEqual({ level: 'error', msg: 'request failed' });
});
