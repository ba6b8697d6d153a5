import { createHash } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { database } from '@/lib/database';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { otherThan } from '@/lib/testing/mailbox';

import { newCode } from '../codes';
import { DAY, MINUTE, SECOND } from '../durations';
import { advanceClock, ana, call, inParallel, registered, countByCode } from './account-calls';
import { codeFrom, mailbox, muteMailFailures, withMailbox } from './with-mailbox';

withFreshDatabase();
withMailbox();

let token: string;
beforeEach(async () => {
  advanceClock(0);
  token = await registered();
});

const request = () => call('verifyRequest', { token });
const confirm = (code: string) => call('verifyConfirm', { token, code });

describe('a code', () => {
  it('goes to the address and confirms it on every device', async () => {
    const other = (await call('login', ana)).body.token;
    expect((await request()).body).toEqual({ delivery: 'smtp' });
    const [mail] = mailbox.to(ana.email);
    expect((await confirm(mail.code)).body.user.emailVerified).toBe(true);
    expect((await call('me', { token: other })).body.user.emailVerified).toBe(true);
    expect(await request()).toMatchObject({ status: 409, body: { code: 'already_verified' } });
  });

  it('is six random digits, leading zeros included', () => {
    const codes = Array.from({ length: 2000 }, newCode);
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(codes.some((code) => code.startsWith('0'))).toBe(true);
    expect(new Set(codes).size).toBeGreaterThan(1950);
  });

  it('may hold spaces, and a malformed one costs no try', async () => {
    const code = await codeFrom(request);
    const answers = await inParallel(6, () => confirm(code.slice(1)));
    expect(countByCode(answers)).toEqual({ invalid: 6 });
    expect((await confirm(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('may be written in another script', async () => {
    const code = await codeFrom(request);
    const devanagari = code.replace(/\d/g, (digit) => '०१२३४५६७८९'[Number(digit)]);
    expect((await confirm(devanagari)).status).toBe(200);
  });

  it('succeeds when it is sent again, in parallel or after a lost reply', async () => {
    const code = await codeFrom(request);
    expect(countByCode(await inParallel(5, () => confirm(code)))).toEqual({ ok: 5 });
    advanceClock(11 * MINUTE);
    expect((await confirm(code)).body.user.emailVerified).toBe(true);
  });

  it('works until its tenth minute ends', async () => {
    const code = await codeFrom(request);
    advanceClock(10 * MINUTE - SECOND);
    expect((await confirm(code)).status).toBe(200);
  });

  it('is expired after that, however often it is tried', async () => {
    const code = await codeFrom(request);
    advanceClock(10 * MINUTE + SECOND);
    expect(countByCode(await inParallel(7, () => confirm(code)))).toEqual({ code_expired: 7 });
  });

  it('counts down its tries and stays void from the fifth, until a new code', async () => {
    const code = await codeFrom(request);
    for (const triesLeft of [4, 3, 2, 1]) {
      const { body } = await confirm(otherThan(code));
      expect(body).toEqual({ code: 'code_incorrect', message: 'Code incorrect', triesLeft });
    }
    expect((await confirm(otherThan(code))).body.code).toBe('code_void');
    expect((await confirm(code)).body.code).toBe('code_void');
    advanceClock(11 * MINUTE);
    expect((await confirm(code)).body.code).toBe('code_void');
    expect((await confirm(await codeFrom(request))).status).toBe(200);
  });

  it('is judged five times however many tries come at once', async () => {
    const code = await codeFrom(request);
    const answers = await inParallel(30, () => confirm(otherThan(code)));
    expect(countByCode(answers)).toEqual({ code_incorrect: 4, code_void: 26 });
  });

  it('is not hindered by a wrong try at the same moment', async () => {
    const code = await codeFrom(request);
    const answers = await inParallel(5, (n) => confirm(n === 2 ? code : otherThan(code)));
    expect(answers[2].status).toBe(200);
  });

  it('serves one account and one purpose', async () => {
    const code = await codeFrom(request);
    const other = await registered({ ...ana, email: 'bo@example.com' });
    expect((await call('verifyConfirm', { token: other, code })).body.code).toBe('code_incorrect');
    expect((await call('resetConfirm', { ...ana, code })).body.code).toBe('code_incorrect');
    expect((await confirm(code)).status).toBe(200);
  });

  it('is stored only as a keyed hash', async () => {
    const code = await codeFrom(request);
    const { identifier, value } = await database().mailCode.findFirstOrThrow();
    expect(identifier).not.toContain(ana.email);
    expect(value).not.toContain(code);
    expect(value).not.toContain(createHash('sha256').update(code).digest('base64url'));
  });

  it('is purged with its limits a day after it expired', async () => {
    await confirm(otherThan(await codeFrom(request)));
    advanceClock(DAY + 11 * MINUTE);
    await call('login', ana);
    expect([await database().mailCode.count(), await database().attempt.count()]).toEqual([0, 0]);
  });
});

describe('resending', () => {
  it('waits 60 s, then voids the old code', async () => {
    const old = await codeFrom(request);
    advanceClock(18 * SECOND);
    expect(await request()).toEqual({
      status: 429,
      retryAfter: 42,
      body: {
        code: 'resend_wait',
        message: 'Wait 60 s to resend',
        delivery: 'smtp',
        codeSent: true,
      },
    });
    advanceClock(42 * SECOND);
    const fresh = await codeFrom(request);
    expect((await confirm(old)).body.code).toBe('code_incorrect');
    expect((await confirm(fresh)).status).toBe(200);
  });

  it('claims no code while the mail is on its way, though an older one works', async () => {
    muteMailFailures();
    const old = await codeFrom(request);
    advanceClock(MINUTE);
    mailbox.behaviour = 'hang';
    const both = [request(), request()];
    expect((await Promise.race(both)).body).toMatchObject({ code: 'resend_wait', codeSent: false });
    (await vi.waitUntil(() => mailbox.hanging.pop(), 5000))();
    expect(countByCode(await Promise.all(both))).toEqual({ resend_wait: 1, mail_failed: 1 });
    expect((await confirm(old)).status).toBe(200);
  });

  it('claims no code once it is void', async () => {
    const code = await codeFrom(request);
    await inParallel(5, () => confirm(otherThan(code)));
    expect((await request()).body).toMatchObject({ code: 'resend_wait', codeSent: false });
  });

  it('sends one message for parallel requests', async () => {
    expect(countByCode(await inParallel(12, request))).toEqual({ ok: 1, resend_wait: 11 });
    expect(mailbox.received).toHaveLength(1);
    expect((await confirm(mailbox.received[0].code)).status).toBe(200);
  });

  it('stops at ten codes in any day, for each purpose', async () => {
    for (let sent = 0; sent < 10; sent++) {
      expect((await request()).status).toBe(200);
      advanceClock(MINUTE);
    }
    expect(await request()).toMatchObject({
      retryAfter: (DAY - 10 * MINUTE) / SECOND,
      body: {
        code: 'too_many_codes',
        message: 'Too many codes for one day. Try again in 24 hours.',
      },
    });
    expect((await call('resetRequest', ana)).status).toBe(200);
    advanceClock(DAY - 10 * MINUTE);
    expect((await request()).status).toBe(200);
    expect((await request()).body.code).toBe('too_many_codes');
  });
});

describe('mail that cannot be sent', () => {
  beforeEach(muteMailFailures);

  it("costs no wait and none of the day's codes", async () => {
    mailbox.behaviour = 'refuse';
    for (let failed = 0; failed < 11; failed++) {
      expect(await request()).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
    }
    mailbox.behaviour = 'accept';
    expect((await confirm(await codeFrom(request))).status).toBe(200);
  });

  it('leaves the last code and its tries as they were', async () => {
    const code = await codeFrom(request);
    await confirm(otherThan(code));
    advanceClock(MINUTE);
    mailbox.behaviour = 'refuse';
    await request();
    expect((await confirm(otherThan(code))).body.triesLeft).toBe(3);
    expect((await confirm(code)).status).toBe(200);
  });
});

it.each([
  'verifyRequest',
  'verifyConfirm',
  'changeEmail',
  'changeEmailConfirm',
  'changePassword',
  'deleteMe',
  'logout',
] as const)('%s needs a token', async (name) => {
  expect(await call(name)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
});
