import { errorStatus, ServiceError, type ServerErrorCode } from '@dealbook/domain/wire/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

interface ErrorReply {
  error: ServerErrorCode;
  message: string;
}

/** Maps every error to a reply. The message of an unexpected error is never sent. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = createErrorReply(error);
  const isAbortedByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
  if (isAbortedByClient) request.log.info({ req: request }, 'request aborted');
  else if (body.error === 'server_fault') request.log.error({ err: error }, 'request failed');
  void reply.status(errorStatus[body.error]).send(body);
}

export function notFound(): never {
  throw new ServiceError('not_found', 'There is nothing at this address.');
}

function createErrorReply(error: FastifyError | ServiceError): ErrorReply {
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
