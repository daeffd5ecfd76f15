import type { FailureBody } from '@quiz/core/failure';

export type Failure =
  /** No reply came from our own server: no connection, a timeout, or a captive portal's page. */
  | { kind: 'unreachable' }
  | ({ kind: 'refused'; status: number } & FailureBody)
  /** The fault is on this device, most often full storage. */
  | { kind: 'device' };

export class ApiError extends Error {
  constructor(readonly failure: Exclude<Failure, { kind: 'device' }>) {
    super(failure.kind === 'refused' ? failure.message : 'The server could not be reached');
  }
}

export function unreachable(): ApiError {
  return new ApiError({ kind: 'unreachable' });
}

export function failureOf(error: unknown): Failure {
  return error instanceof ApiError ? error.failure : { kind: 'device' };
}
