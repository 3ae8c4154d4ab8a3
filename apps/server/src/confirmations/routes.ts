import type { Html } from '@dealbook/domain/documents/html';
import { CONFIRM_PATH } from '@dealbook/domain/sending/link-path';
import { errorCode } from '@dealbook/domain/wire/errors';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { spendAttempt, type RateLimit } from '../auth/rate-limiter';
import { HOUR } from '../clock';
import type { ServerContext } from '../context';
import { answerSchema, recordAnswer } from './answers';
import { viewLink } from './link-view';
import { findLink } from './links';
import { coverPage, dealPage, noticePage } from './pages';

// Thousands of phones share one carrier's IP address, so only the limit by link is strict.
const VISITS_BY_IP: RateLimit = { name: 'link visits by IP', attempts: 1000, windowMs: HOUR };
const ANSWERS_BY_LINK: RateLimit = { name: 'answers by link', attempts: 10, windowMs: HOUR };

const HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

const BROWSER = /^(Mozilla|Opera)\//;
const PREVIEWER = /whatsapp|facebookexternalhit|preview|bot\b|crawler|spider/i;

// A wildcard, so that a link that was cut short or run together with other text still gets a page.
const ROUTE = `${CONFIRM_PATH}*`;
const schema = { hide: true, params: z.object({ '*': z.string() }) };
const formSchema = z.object({ answer: z.string(), remark: z.string().default('') });

function isPerson({ headers }: FastifyRequest): boolean {
  const agent = headers['user-agent'] ?? '';
  return BROWSER.test(agent) && !PREVIEWER.test(agent);
}

function show(reply: FastifyReply, status: number, page: Html): FastifyReply {
  return reply.status(status).type('text/html; charset=utf-8').send(page.markup);
}

function showFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const isLimited = errorCode(error) === 'rate_limited';
  const status = isLimited ? 429 : (error.statusCode ?? 500);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void show(reply, status, noticePage(isLimited ? 'busy' : 'failed'));
}

export const confirmationRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  const { db } = context;
  await app.register(formbody);
  app.setErrorHandler(showFailure);
  app.addHook('onRequest', async (request, reply) => {
    void reply.headers(HEADERS);
    await spendAttempt(context, VISITS_BY_IP, request.ip);
  });

  app.get(ROUTE, { schema }, async (request, reply) => {
    const link = await findLink(db, request.params['*']);
    if (!link) return show(reply, 404, noticePage('unknown'));
    const view = await viewLink(db, link);
    if (!isPerson(request)) return show(reply, 200, coverPage(view.language));
    return show(reply, view.open ? 200 : 410, dealPage(view));
  });

  app.post(ROUTE, { schema: { ...schema, body: formSchema } }, async ({ params, body }, reply) => {
    const link = await findLink(db, params['*']);
    if (!link) return show(reply, 404, noticePage('unknown'));
    if (body.answer === 'none') return show(reply, 200, dealPage(await viewLink(db, link)));
    const { data: answer } = answerSchema.safeParse(body);
    if (!answer) return show(reply, 400, dealPage(await viewLink(db, link), body.remark));
    await spendAttempt(context, ANSWERS_BY_LINK, params['*']);
    await recordAnswer(context, link, answer);
    return reply.redirect(CONFIRM_PATH + params['*'], 303);
  });
};
