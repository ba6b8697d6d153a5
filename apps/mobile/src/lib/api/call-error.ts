/** An error that our server answered with, or a request that got no answer of ours. */
export class CallError extends Error {
  constructor(
    /** The server's code, or `timeout`, `no_connection`, `not_our_server` or `update_app`. */
    readonly code: string,
    message: string,
    readonly reply?: { status: number; body: unknown; retryAfterSeconds?: number },
  ) {
    super(message);
  }
}

export const NO_CONNECTION = 'No connection';
export const UPDATE_THE_APP = 'Update the app';
export const CONNECT_TO_CONTINUE = 'Connect to the internet to continue';

/** For an answer from something in between, such as a proxy or a Wi-Fi sign-in page. */
export function notOurServer(reply?: CallError['reply']): CallError {
  const message =
    reply && reply.status >= 500 && reply.status !== 511
      ? 'The server is not answering'
      : 'Another page answered instead of the server. This Wi-Fi may need a sign-in.';
  return new CallError('not_our_server', message, reply);
}

/** True when our server was not reached, so that nothing is known about the outcome. */
export function isUnreachable(error: unknown): boolean {
  return (
    error instanceof CallError &&
    ['timeout', 'no_connection', 'not_our_server'].includes(error.code)
  );
}
