import { beforeEach, describe, expect, it } from 'vitest';

import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { otherThan } from '@/lib/testing/mailbox';

import { MINUTE } from '../durations';
import { advanceClock, ana, call, inParallel, registered, countByCode } from './account-calls';
import { codeFrom, mailbox, muteMailFailures, withMailbox } from './with-mailbox';

withFreshDatabase();
withMailbox();

const renewed = { ...ana, password: 'battery staple' };
const request = () => call('resetRequest', ana);
const confirm = (code: string) => call('resetConfirm', { ...renewed, code });

let token: string;
beforeEach(async () => {
  advanceClock(0);
  token = await registered();
});

it('sets the password and ends every token', async () => {
  expect(await confirm(await codeFrom(request))).toMatchObject({ status: 200, body: {} });
  expect((await call('me', { token })).status).toBe(401);
  expect((await call('login', ana)).status).toBe(401);
  expect((await call('login', renewed)).status).toBe(200);
});

it('leaves no token to a sign-in with the old password that raced it', async () => {
  const code = await codeFrom(request);
  const [reset, ...logins] = await inParallel(9, (n) => (n ? call('login', ana) : confirm(code)));
  expect(reset.status).toBe(200);
  for (const { body } of logins) expect((await call('me', { token: body.token })).status).toBe(401);
});

it('takes a code once', async () => {
  const code = await codeFrom(request);
  expect(countByCode(await inParallel(4, () => confirm(code)))).toEqual({
    ok: 1,
    code_incorrect: 3,
  });
});

it('rejects a code that is 11 minutes old', async () => {
  const code = await codeFrom(request);
  advanceClock(11 * MINUTE);
  expect((await confirm(code)).body).toEqual({ code: 'code_expired', message: 'Code expired' });
  expect((await call('login', ana)).status).toBe(200);
});

it('keeps the code when the new password is too short', async () => {
  const code = await codeFrom(request);
  expect((await call('resetConfirm', { ...ana, code, password: 'short' })).body.code).toBe(
    'invalid',
  );
  expect((await confirm(code)).status).toBe(200);
});

it('lifts the pause on sign-in, but only with the right code', async () => {
  await inParallel(10, () => call('login', renewed));
  const code = await codeFrom(request);
  await confirm(otherThan(code));
  expect((await call('login', ana)).status).toBe(429);
  await confirm(code);
  expect((await call('login', renewed)).status).toBe(200);
});

it('answers for an unknown address exactly as for an account, and mails it nothing', async () => {
  const answers = { [ana.email]: [] as unknown[], 'nobody@example.com': [] as unknown[] };
  async function ask(name: 'resetRequest' | 'resetConfirm') {
    for (const [email, log] of Object.entries(answers)) {
      log.push(await call(name, { ...renewed, email, code: '000000' }));
    }
  }
  await ask('resetConfirm');
  await ask('resetRequest');
  await ask('resetRequest');
  for (let tries = 0; tries < 6; tries++) await ask('resetConfirm');
  for (let codes = 0; codes < 10; codes++) {
    advanceClock(MINUTE);
    await ask('resetRequest');
  }
  advanceClock(11 * MINUTE);
  await ask('resetConfirm');

  expect(answers['nobody@example.com']).toEqual(answers[ana.email]);
  for (const code of ['resend_wait', 'too_many_codes', 'code_void', 'code_expired']) {
    expect(JSON.stringify(answers[ana.email])).toContain(code);
  }
  expect(mailbox.to('nobody@example.com')).toEqual([]);
});

it('claims no code within 60 s of a finished reset', async () => {
  const code = await codeFrom(request);
  expect((await request()).body).toMatchObject({ code: 'resend_wait', codeSent: true });
  await confirm(code);
  expect((await request()).body).toMatchObject({ code: 'resend_wait', codeSent: false });
});

it('claims no code that was asked for before the account existed', async () => {
  const bo = { ...ana, email: 'bo@example.com' };
  await call('resetRequest', bo);
  await registered(bo);
  expect((await call('resetRequest', bo)).body).toMatchObject({ codeSent: false });
});

describe('when mail fails', () => {
  beforeEach(muteMailFailures);
  const unknown = () => call('resetRequest', { email: 'nobody@example.com' });
  const failed = { status: 502, body: { code: 'mail_failed' } };

  it('says so for an unknown address as for an account, until the server is back', async () => {
    mailbox.behaviour = 'closed';
    const answer = await unknown();
    expect(answer).toMatchObject(failed);
    expect(await request()).toEqual(answer);
    mailbox.behaviour = 'accept';
    expect([(await request()).status, (await unknown()).status]).toEqual([200, 200]);
  });

  it('answers alike for a minute after a message itself was refused', async () => {
    mailbox.behaviour = 'refuse';
    const answer = await request();
    expect(answer).toMatchObject(failed);
    expect(await unknown()).toEqual(answer);
    mailbox.behaviour = 'accept';
    advanceClock(MINUTE);
    expect((await unknown()).status).toBe(200);
  });

  it("keeps the first code, and spends none of the day's ten", async () => {
    const first = await codeFrom(request);
    advanceClock(MINUTE);
    mailbox.behaviour = 'refuse';
    for (let tries = 0; tries < 11; tries++) expect(await request()).toMatchObject(failed);
    expect((await confirm(first)).status).toBe(200);

    mailbox.behaviour = 'accept';
    for (let sent = 2; sent <= 10; sent++) {
      expect((await request()).status).toBe(200);
      advanceClock(MINUTE);
    }
    expect((await request()).body.code).toBe('too_many_codes');
  });
});
