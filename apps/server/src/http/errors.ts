import { errorStatus, ServiceError, type ServerErrorCode } from '@dealbook/domain/wire/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

interface ErrorReply {
  error: ServerErrorCode;
  message: string;
}

/** The one place where a failure becomes a reply. A fault's own words never leave the server. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const answer = describe(error);
  if (answer.error === 'server_fault') request.log.error({ err: error }, 'request failed');
  void reply.status(errorStatus[answer.error]).send(answer);
}

export function notFound(): never {
  throw new ServiceError('not_found', 'There is nothing at this address.');
}

function describe(error: FastifyError | ServiceError): ErrorReply {
  if (error instanceof ServiceError) {
    const { code, message } = error;
    return { error: code === 'unreachable' || code === 'timeout' ? 'unavailable' : code, message };
  }
  if (error.validation) return { error: 'bad_request', message: error.message.slice(0, 500) };

  const status = error.statusCode ?? 500;
  if (status === 413) return { error: 'too_large', message: 'The request is too large.' };
  if (status < 500) return { error: 'bad_request', message: 'The request could not be read.' };
  return { error: 'server_fault', message: 'Something went wrong on the server.' };
}
