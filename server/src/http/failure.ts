import type { FailureBody } from '@quiz/core/failure';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { SECOND_MS } from '../durations';

/** A refusal that the caller can act on. A route answers with it; a command prints its message. */
export class Failure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function notFound(what: string): Failure {
  return new Failure(404, 'not_found', `No such ${what}`);
}

export function invalidRequest(message: string, field?: string): Failure {
  return new Failure(400, 'invalid_request', message, field);
}

export function unauthorized(): Failure {
  return new Failure(401, 'unauthorized', 'Sign in first');
}

export class TooManyTries extends Failure {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.ceil(waitMs / SECOND_MS);
    super(429, 'too_many_tries', `Too many tries; wait ${seconds} s`);
    this.retryAfterSeconds = seconds;
  }
}

const CODES_BY_STATUS: Record<number, string> = { 403: 'forbidden', 404: 'not_found', 413: 'too_large' };

function toFailure(error: FastifyError | Failure): Failure {
  if (error instanceof Failure) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Failure(500, 'server_error', 'The server could not do that; try again');
  return new Failure(status, CODES_BY_STATUS[status] ?? 'invalid_request', error.message);
}

export function replyWithFailure(error: FastifyError | Failure, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = toFailure(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof TooManyTries) void reply.header('retry-after', error.retryAfterSeconds);
  const body: FailureBody = { code, message, field };
  void reply.status(status).header('cache-control', 'no-store').type('application/json').send(body);
}
