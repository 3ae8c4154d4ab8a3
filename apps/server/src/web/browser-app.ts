import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../http/errors';

// Expo puts a hash of the content into the name of every file in these folders.
const HASHED_FILE = /^\/(_expo\/static|assets)\//;

export async function serveBrowserApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply) => {
      const hashed = HASHED_FILE.test(reply.request.url);
      void reply.header(
        'cache-control',
        hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  // Any page is the app, which routes by itself. A missing script or API route stays a 404.
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (!wantsPage || url.startsWith('/v1/') || HASHED_FILE.test(url)) notFound();
    return reply.status(200).sendFile('index.html');
  });
}
