// Turns every failure into a status code and a `{message}` body.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  describeError,
  isDatabaseUnavailable,
  isForeignKeyViolation,
  unwrapError,
} from '../database/errors';

const DATABASE_RETRY_SECONDS = 5;

/** An expected failure, whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function createSignInRequiredError(): HttpError {
  return new HttpError(401, 'Please sign in again.', { 'WWW-Authenticate': 'Bearer' });
}

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, error.message);
  }
  // Every foreign key refers to an account: it was deleted while this request was running.
  if (isForeignKeyViolation(error)) {
    return createSignInRequiredError();
  }
  if (isDatabaseUnavailable(error)) {
    request.log.warn(`Database unavailable: ${describeError(error)}`);
    return new HttpError(503, 'The service is unavailable. Try again soon.', {
      'Retry-After': DATABASE_RETRY_SECONDS,
    });
  }
  // Only the stack is logged, because a database error's other fields quote row values.
  request.log.error({ stack: unwrapError(error).stack }, 'Unexpected error');
  return new HttpError(500, 'Something went wrong on our side.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, headers, message } = convertToHttpError(error, request);
  return reply.code(statusCode).headers(headers).send({ message });
}
