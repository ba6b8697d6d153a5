/** A refusal, which `route` sends as `{ code, message }`. A 429 or 503 gives `retryAfterSeconds`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { retryAfterSeconds?: number; body?: object } = {},
  ) {
    super(message);
  }
}

export const SERVER_FAILED = new ApiError(500, 'server_error', 'The server failed. Try again.');
