import {
  codeRequestSchema,
  DONE,
  doneSchema,
  grantSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '@dealbook/domain/wire/auth';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import type { CodeDelivery } from './code-delivery';
import { issueCode, redeemCode } from './codes';
import { signInLimits } from './limits';
import { spendAttempt } from './rate-limiter';
import { endSignIn, renewSignIn, startSignIn } from './sign-ins';
import { findOrCreateUser } from './users';

const schemas = {
  code: {
    summary: 'E-mail a sign-in code',
    body: codeRequestSchema,
    response: { 200: doneSchema },
  },
  verify: {
    summary: 'Sign in with a code',
    body: verifyRequestSchema,
    response: { 200: grantSchema },
  },
  refresh: {
    summary: 'Renew both tokens',
    body: refreshRequestSchema,
    response: { 200: grantSchema },
  },
  signOut: {
    summary: 'End this sign-in',
    body: refreshRequestSchema,
    response: { 200: doneSchema },
  },
};

export const authRoutes: FastifyPluginCallbackZod<{
  context: ServerContext;
  codeDelivery: CodeDelivery;
}> = (app, { context, codeDelivery }, done) => {
  app.post('/v1/auth/code', { schema: schemas.code }, async ({ body, ip, log }) => {
    await spendAttempt(context, signInLimits.startsByIp, ip);
    await spendAttempt(context, signInLimits.codesByEmail, body.email);
    await spendAttempt(context, signInLimits.dailyCodesByEmail, body.email);
    const code = await issueCode(context, body.email);
    await codeDelivery.send({ ...body, code }).catch((error: unknown) => {
      log.error({ err: error }, 'code not delivered');
      throw new ServiceError('unavailable', 'The code could not be sent. Try again.');
    });
    return DONE;
  });

  app.post('/v1/auth/verify', { schema: schemas.verify }, async ({ body, ip }) => {
    await spendAttempt(context, signInLimits.guessesByIp, ip);
    await redeemCode(context, body.email, body.code);
    const userId = await findOrCreateUser(context, { email: body.email });
    return startSignIn(context, userId);
  });

  app.post('/v1/auth/refresh', { schema: schemas.refresh }, ({ body }) =>
    renewSignIn(context, body.refreshToken),
  );

  app.post('/v1/auth/sign-out', { schema: schemas.signOut }, async ({ body }) => {
    await endSignIn(context, body.refreshToken);
    return DONE;
  });

  done();
};
