import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'];

/** No response arrived. The server may still have received the request. */
export class NetworkError extends Error {}

/** A 5xx response, or one that did not come from the API, such as a proxy's error page. */
export class ServerError extends Error {}

/** An earlier request with the same Idempotency-Key has already been applied. */
export class ReplayedRequestError extends Error {}

/** The server refused the request with a 4xx status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | null;
  readonly parameters: Record<string, string>;

  constructor(body: Schemas['ErrorRead']) {
    super(body.detail);
    this.code = body.code;
    this.field = body.field;
    this.parameters = body.parameters;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isSessionError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'unauthenticated', 'user_disabled');
}

export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    error instanceof ServerError ||
    hasErrorCode(error, 'rate_limited')
  );
}
