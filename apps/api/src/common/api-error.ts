import type { ApiErrorCode } from '@crisper/shared';

/**
 * A failure with a code from the API contract. The client receives `message`; only the log receives
 * `diagnosis`. Both are logged, so neither may quote a request or a model reply.
 */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly diagnosis?: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
