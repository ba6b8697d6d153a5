import { execFile } from 'node:child_process';

import { onTestFinished } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';
import { markOp, nthDay, participantOp, roomOp, sessionOp } from '@/lib/testing/sample-ops';
import { createScratch } from '@/lib/testing/scratch';

import {
  COMMAND,
  NO_SETTINGS,
  startServer,
  type ServerOptions,
} from '../../../e2e/support/server-process';

// These tests run the built command: `npm test` builds it, and so does `npm run build`.

type Env = Record<string, string>;

/** Settings for an empty database of the kind under test, or of the other kind. */
export async function emptySettings(embedded = !postgresUrl): Promise<Env> {
  const scratch = await createScratch(embedded ? undefined : postgresUrl);
  onTestFinished(scratch.remove);
  return scratch.env;
}

export async function start(env: Env, options: ServerOptions = {}) {
  const server = await startServer({ ...options, env });
  onTestFinished(server.dispose);
  return server;
}

export function run(args: string[], env: Env = {}) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    const options = { env: { ...process.env, ...NO_SETTINGS, PORT: '0', ...env }, timeout: 50_000 };
    execFile(process.execPath, [COMMAND, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export async function call(url: string, token?: string, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return response.json();
}

export const ACCOUNT = { name: 'Ana', email: 'ana@example.com', password: 'correct horse' };

export async function register(url: string): Promise<string> {
  return (await call(`${url}/auth/register`, undefined, ACCOUNT)).token;
}

/** The ops of a room in which everyone named was present every day. */
export function roomOps(names: string[], days = 1) {
  const room = roomOp();
  const people = names.map((name) => participantOp(room, { name }));
  const sessions = Array.from({ length: days }, (_, index) => {
    const date = nthDay(index);
    return [sessionOp(room, { date }), ...people.map((person) => markOp(person, { date }))];
  });
  return [room, ...people, ...sessions.flat()];
}
