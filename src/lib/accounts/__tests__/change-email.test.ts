import { beforeEach, describe, expect, it, vi } from 'vitest';

import { database } from '@/lib/database';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { otherThan } from '@/lib/testing/mailbox';

import { DAY, MINUTE, SECOND } from '../durations';
import { setPlan } from '../users';
import { advanceClock, ana, call, countByCode, inParallel, registered } from './account-calls';
import { codeFrom, mailbox, muteMailFailures, withMailbox } from './with-mailbox';

withFreshDatabase();
withMailbox();

const NEW = 'ana.lima@example.org';
const { password } = ana;

let token: string;
beforeEach(async () => {
  advanceClock(0);
  token = await registered();
});

const request = (email = NEW, as = token) => call('changeEmail', { token: as, email, password });
const confirm = (code: string, as = token) => call('changeEmailConfirm', { token: as, code });
const me = async () => (await call('me', { token })).body.user;

it('changes the address, confirmed, only once the code is entered on any device', async () => {
  const before = await me();
  const other = (await call('login', ana)).body.token;
  expect((await request()).body).toEqual({ delivery: 'smtp' });
  expect(await me()).toEqual(before);
  expect((await call('login', { email: NEW, password })).status).toBe(401);

  const user = { ...before, email: NEW, emailVerified: true };
  expect((await confirm(mailbox.to(NEW)[0].code, other)).body).toEqual({ user });
  expect(await me()).toEqual(user);
  expect((await call('login', { email: NEW, password })).status).toBe(200);
  expect((await call('login', ana)).status).toBe(401);
});

it('tells the old address only if it was confirmed', async () => {
  await confirm(await codeFrom(request));
  advanceClock(MINUTE);
  await confirm(await codeFrom(() => request('ana@bücher.example')));
  const notice = await vi.waitUntil(() => mailbox.to(NEW)[1], 5000);
  expect(notice.text).toContain('now has the address ana@bücher.example');
  expect(mailbox.to(ana.email)).toEqual([]);
});

it('ends the codes of the old address, also for a return to it', async () => {
  const reset = await codeFrom(() => call('resetRequest', ana));
  await call('verifyRequest', { token });
  await confirm(await codeFrom(request));
  expect(await database().mailCode.count()).toBe(0);

  advanceClock(MINUTE);
  await confirm(await codeFrom(() => request(ana.email)));
  await vi.waitUntil(() => mailbox.to(NEW)[1], 5000);
  const answer = await call('resetConfirm', { ...ana, code: reset, password: 'a stranger' });
  expect(answer.body.code).toBe('code_incorrect');
});

describe('is refused', () => {
  it('for a wrong password, which counts and learns nothing of the address', async () => {
    await registered({ ...ana, email: NEW });
    const guess = () => call('changeEmail', { token, email: NEW, password: 'guess' });
    expect(countByCode(await inParallel(11, guess))).toEqual({
      wrong_password: 10,
      too_many_tries: 1,
    });
    expect(mailbox.received).toEqual([]);
  });

  it.each([NEW, ana.email])('for %s, which has an account', async (email) => {
    await registered({ ...ana, email: NEW });
    expect(await request(email)).toMatchObject({ status: 409, body: { code: 'email_taken' } });
    expect((await request('free@example.org')).status).toBe(200);
  });

  it('when the address is taken before the code is entered', async () => {
    const code = await codeFrom(request);
    const [changed, made] = await Promise.all([
      confirm(code),
      call('register', { ...ana, email: NEW }),
    ]);
    expect(countByCode([changed, made])).toEqual({ ok: 1, email_taken: 1 });
  });

  it('to the second of two accounts that were sent a code for one address', async () => {
    const bo = await registered({ ...ana, email: 'bo@example.com' });
    const first = await codeFrom(request);
    advanceClock(MINUTE);
    const second = await codeFrom(() => request(NEW, bo));
    const answers = await Promise.all([confirm(first), confirm(second, bo)]);
    expect(countByCode(answers)).toEqual({ ok: 1, email_taken: 1 });
  });

  it('after a new password', async () => {
    const code = await codeFrom(request);
    const change = { token, currentPassword: password, newPassword: 'battery staple' };
    token = (await call('changePassword', change)).body.token;
    expect((await confirm(code)).body.code).toBe('code_incorrect');
  });
});

describe('its code', () => {
  it('works once, and for nothing else', async () => {
    const code = await codeFrom(request);
    expect((await call('verifyConfirm', { token, code })).body.code).toBe('code_incorrect');
    const answers = await inParallel(4, () => confirm(code));
    expect(countByCode(answers)).toEqual({ ok: 1, code_incorrect: 3 });
  });

  it('is void after five wrong tries, however many come at once', async () => {
    const code = await codeFrom(request);
    const answers = await inParallel(12, () => confirm(otherThan(code)));
    expect(countByCode(answers)).toEqual({ code_incorrect: 4, code_void: 8 });
    expect((await confirm(code)).body.code).toBe('code_void');
  });

  it('expires, and its address is forgotten a day later', async () => {
    const code = await codeFrom(request);
    advanceClock(10 * MINUTE + SECOND);
    expect((await confirm(code)).body.code).toBe('code_expired');
    advanceClock(DAY);
    await call('login', ana);
    expect(await database().addressChange.count()).toBe(0);
  });

  it('is voided by a code for another address', async () => {
    const first = await codeFrom(request);
    advanceClock(MINUTE);
    const second = await codeFrom(() => request('other@example.org'));
    expect((await confirm(first)).body.code).toBe('code_incorrect');
    expect((await confirm(second)).body.user.email).toBe('other@example.org');
  });

  it('outlasts mail that fails, which costs no wait', async () => {
    muteMailFailures();
    const code = await codeFrom(request);
    advanceClock(MINUTE);
    mailbox.behaviour = 'refuse';
    for (const email of [NEW, 'other@example.org']) {
      expect(await request(email)).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
    }
    expect((await confirm(code)).body.user.email).toBe(NEW);
  });
});

describe('the limits on codes', () => {
  it('claim a sent code only for the address that it went to', async () => {
    await request();
    expect((await request()).body).toMatchObject({ code: 'resend_wait', codeSent: true });
    const { body } = await request('other@example.org');
    expect(body).toMatchObject({ code: 'resend_wait', codeSent: false });
  });

  it('hold across target addresses', async () => {
    const atOnce = await inParallel(4, (n) => request(`first${n}@example.org`));
    expect(countByCode(atOnce)).toEqual({ ok: 1, resend_wait: 3 });
    for (let sent = 2; sent <= 10; sent++) {
      advanceClock(MINUTE);
      expect((await request(`ana${sent}@example.org`)).status).toBe(200);
    }
    advanceClock(MINUTE);
    expect((await request()).body.code).toBe('too_many_codes');
  });

  it('hold across accounts for one address', async () => {
    const bo = await registered({ ...ana, email: 'bo@example.com' });
    await request();
    expect((await request(NEW, bo)).body).toMatchObject({ code: 'resend_wait', codeSent: false });
    expect((await request('other@example.org', bo)).status).toBe(200);
  });
});

describe.each([
  ['bo@Bücher.example', 'bo@xn--bcher-kva.example'],
  ['bo@пример.рф', 'bo@xn--e1afmkfd.xn--p1ai'],
])('%s and %s', (written, stored) => {
  it('are one address on every route', async () => {
    const { body } = await call('register', { ...ana, email: written });
    expect(body.user.email).toBe(stored);
    expect((await call('register', { ...ana, email: stored })).body.code).toBe('email_taken');
    expect((await request(written)).body.code).toBe('email_taken');
    expect((await setPlan(written, 'paid')).email).toBe(stored);

    let code = await codeFrom(() => call('verifyRequest', { token: body.token }));
    const { user } = (await call('verifyConfirm', { token: body.token, code })).body;
    expect(user).toMatchObject({ email: stored, emailVerified: true });

    code = await codeFrom(() => call('resetRequest', { email: stored }));
    expect((await call('resetRequest', { email: written })).body.code).toBe('resend_wait');
    const renewed = { email: written, password: 'battery staple' };
    expect((await call('resetConfirm', { ...renewed, code })).status).toBe(200);
    expect((await call('login', { ...renewed, email: stored })).body.user).toEqual(user);
    // The receiving server reports the domain decoded.
    expect(mailbox.to(written.toLowerCase())).toHaveLength(2);
  });

  it('can be changed to, and deleted', async () => {
    await confirm(await codeFrom(() => request(written)));
    expect((await me()).email).toBe(stored);
    expect((await call('deleteMe', { token, password })).status).toBe(200);
    expect(await database().user.count()).toBe(0);
  });
});
