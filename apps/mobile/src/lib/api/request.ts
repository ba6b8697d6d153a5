import axios, { isAxiosError, type AxiosResponse } from 'axios';
import * as z from 'zod';

import { CallError, NO_CONNECTION, notOurServer, UPDATE_THE_APP } from './call-error';

export const TIMEOUT_MS = 15_000;

export type Call<Reply> = {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  reply: z.ZodType<Reply>;
  signal?: AbortSignal;
};

const errorBody = z.object({ code: z.string(), message: z.string() });

/** Checks that an answer is our server's, and turns a refusal into an `CallError`. */
export function readAnswer<Reply>(
  reply: z.ZodType<Reply>,
  { status, data, headers }: Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>,
): Reply {
  const answer = {
    status,
    body: data,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
  if (status === 200) {
    const parsed = reply.safeParse(data);
    if (parsed.success) return parsed.data;
    // The outline is our server's, and it holds something that this release does not know.
    if (parsed.error.issues.every(({ path }) => path.length > 1))
      throw new CallError('update_app', UPDATE_THE_APP, answer);
  } else {
    const error = errorBody.safeParse(data).data;
    if (error) throw new CallError(error.code, error.message, answer);
  }
  throw notOurServer(answer);
}

export async function request<Reply>(
  server: string,
  token: string | null,
  call: Call<Reply>,
): Promise<Reply> {
  const answer = await axios
    .request<unknown>({
      baseURL: server,
      url: call.path,
      method: call.method ?? 'POST',
      data: call.body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: call.signal,
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) && error.code === 'ETIMEDOUT'
        ? new CallError('timeout', 'The server took too long to answer')
        : new CallError('no_connection', NO_CONNECTION);
    });
  return readAnswer(call.reply, answer);
}
