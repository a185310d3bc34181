import type { ErrorBody } from '@guestlist/domain';

/** A request that did not succeed. `message` is fit to show, in the user's language. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    /** 0 when no answer came from our server. */
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

export function failedWith(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}
