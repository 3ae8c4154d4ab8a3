import { errorReplySchema } from '@dealbook/domain/wire/errors';
import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Describes the routes that are added after it, from the schemas that check them. */
export async function serveOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Deal Book', version: String(FORMAT_VERSION) },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform(
        route.url.startsWith('/v1/') ? { ...route, schema: withCommonParts(route.schema) } : route,
      ),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

function withCommonParts(schema: FastifySchema = {}): FastifySchema {
  return {
    ...schema,
    headers: z.object({ [FORMAT_HEADER]: z.literal(String(FORMAT_VERSION)) }),
    response: Object.assign({ default: errorReplySchema }, schema.response),
  };
}
