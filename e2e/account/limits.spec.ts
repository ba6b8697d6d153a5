import { expect, test, type APIRequestContext } from '@playwright/test';

import { openMailbox, otherThan, type Mailbox } from '../../src/lib/testing/mailbox';
import { createScratch } from '../../src/lib/testing/scratch';
import { startServer, type RunningServer } from '../support/server-process';

const organizer = { name: 'Ana Lima', email: 'ana@example.com', password: 'correct horse' };

let mailbox: Mailbox;
let cleanUps: (() => Promise<void>)[];
test.beforeEach(async () => {
  mailbox = await openMailbox();
  cleanUps = [mailbox.close];
});
test.afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function started(env = {}) {
  const server = await startServer({ env: { ...env, SMTP_URL: `smtp://${mailbox.host}` } });
  cleanUps.push(server.dispose);
  return server;
}

/** Registers, and gives a way to send `count` requests at once, spread over the servers. */
async function accountOn(request: APIRequestContext, servers: RunningServer[]) {
  const registered = await request.post(`${servers[0].url}/auth/register`, { data: organizer });
  const headers = { authorization: `Bearer ${(await registered.json()).token}` };

  return async (count: number, path: string, body = {}) => {
    const tally: Record<string, number> = {};
    const sending = Array.from({ length: count }, async (_, n) => {
      const options = { headers, data: { ...organizer, ...body }, maxRetries: 1 };
      const response = await request.post(servers[n % servers.length].url + path, options);
      const { code = 'ok' } = await response.json();
      tally[code] = (tally[code] ?? 0) + 1;
    });
    await Promise.all(sending);
    return tally;
  };
}

test('codes and limits outlast a killed server', async ({ request }) => {
  const server = await started();
  const send = await accountOn(request, [server]);
  await send(10, '/auth/login', { password: 'guess' });
  await send(1, '/auth/verify-request');
  const [{ code }] = mailbox.received;
  await send(3, '/auth/verify-confirm', { code: otherThan(code) });

  await server.stop('SIGKILL');
  await server.restart();
  expect(await send(1, '/auth/login')).toEqual({ too_many_tries: 1 });
  expect(await send(1, '/auth/verify-request')).toEqual({ resend_wait: 1 });
  const tries = await send(2, '/auth/verify-confirm', { code: otherThan(code) });
  expect(tries).toEqual({ code_incorrect: 1, code_void: 1 });
});

test('two processes on one PostgreSQL share every limit', async ({ request }) => {
  test.skip(!process.env.TEST_DATABASE_URL, 'Needs TEST_DATABASE_URL');
  const { env, remove } = await createScratch(process.env.TEST_DATABASE_URL);
  cleanUps.push(remove);
  const send = await accountOn(request, [await started(env), await started(env)]);

  expect(await send(20, '/auth/verify-request')).toEqual({ ok: 1, resend_wait: 19 });
  const tries = await send(20, '/auth/verify-confirm', {
    code: otherThan(mailbox.received[0].code),
  });
  expect(tries).toEqual({ code_incorrect: 4, code_void: 16 });
  const guesses = await send(20, '/auth/login', { password: 'guess' });
  expect(guesses).toEqual({ wrong_credentials: 10, too_many_tries: 10 });

  expect(await send(20, '/auth/reset-request')).toEqual({ ok: 1, resend_wait: 19 });
  await expect.poll(() => mailbox.received).toHaveLength(2);
  const resets = await send(4, '/auth/reset-confirm', { code: mailbox.received[1].code });
  expect(resets).toEqual({ ok: 1, code_incorrect: 3 });
});

test("none of Better Auth's own routes is served", async ({ request }) => {
  const { url } = await started();
  for (const path of ['/sign-up/email', '/sign-in/email', '/email-otp/send-verification-otp']) {
    for (const base of ['/api/auth', '/auth']) {
      const response = await request.post(url + base + path, { data: organizer });
      expect([path, response.status()]).toEqual([path, 404]);
    }
  }
});
