import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

export async function addSecurityHeaders(
  app: FastifyInstance,
  publicUrl: string,
  webOrigin: string,
): Promise<void> {
  await app.register(helmet, {
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        // SQLite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF],
        // react-native-web writes its rules into style tags.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        connectSrc: [SELF, publicUrl.replace(/^http/, 'ws')],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
  if (webOrigin !== publicUrl) {
    await app.register(cors, {
      origin: [webOrigin],
      methods: ['GET', 'POST', 'DELETE'],
      maxAge: 7200,
    });
  }
}
