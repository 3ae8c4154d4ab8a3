import {
  grantSchema,
  socialFinishRequestSchema,
  socialProviderSchema,
  socialProvidersSchema,
  socialStartRequestSchema,
  socialStartSchema,
} from '@dealbook/domain/wire/auth';
import formbody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { sendPage } from '../../web/page';
import { signInLimits } from '../limits';
import { spendAttempt } from '../rate-limiter';
import { acceptCallback, finishSocial, startSocial, type SocialContext } from './flow';

const answerSchema = z.object({}).catchall(z.string());

const schemas = {
  providers: {
    summary: 'List the social providers on offer',
    response: { 200: socialProvidersSchema },
  },
  start: {
    summary: 'Start a social sign-in',
    body: socialStartRequestSchema,
    response: { 200: socialStartSchema },
  },
  finish: {
    summary: 'Finish a social sign-in',
    body: socialFinishRequestSchema,
    response: { 200: grantSchema },
  },
  callback: {
    summary: 'Take a provider’s answer and lead back to the app',
    params: z.object({ provider: socialProviderSchema }),
  },
};

type SocialPlugin = FastifyPluginAsyncZod<{ context: SocialContext }>;

export const socialRoutes: SocialPlugin = async (app, { context }) => {
  app.get('/v1/auth/social/providers', { schema: schemas.providers }, () => ({
    providers: socialProviderSchema.options.filter((name) => context.socialProviders[name]),
  }));

  app.post('/v1/auth/social/start', { schema: schemas.start }, async ({ body, ip }) => {
    await spendAttempt(context, signInLimits.startsByIp, ip);
    return startSocial(context, body.provider, body.returnUrl);
  });

  app.post('/v1/auth/social/finish', { schema: schemas.finish }, ({ body }) =>
    finishSocial(context, body.code, body.verifier),
  );

  await app.register(callbackRoutes, { context });
};

// A scope of its own, so that no other route accepts a form.
const callbackRoutes: SocialPlugin = async (app, { context }) => {
  await app.register(formbody);
  const path = '/auth/:provider/callback';

  app.get(
    path,
    { schema: { ...schemas.callback, querystring: answerSchema } },
    async ({ params, query }, reply) =>
      leadBack(reply, await acceptCallback(context, params.provider, query)),
  );
  app.post(
    path,
    { schema: { ...schemas.callback, body: answerSchema } },
    async ({ params, body }, reply) =>
      leadBack(reply, await acceptCallback(context, params.provider, body)),
  );
};

function leadBack(reply: FastifyReply, returnUrl: string | null): FastifyReply {
  if (returnUrl !== null) return reply.header('cache-control', 'no-store').redirect(returnUrl, 303);
  return sendPage(
    reply.status(400),
    'This sign-in has expired',
    '<p>Go back to Deal Book and try again.</p>',
  );
}
