import { describe, expect, it } from 'vitest';

import { database } from '@/lib/database';
import { withFreshDatabase } from '@/lib/testing/fresh-database';

import { DAY, HOUR, MINUTE } from '../durations';
import { issueToken } from '../tokens';
import { setPlan } from '../users';
import { advanceClock, ana, call, inParallel, registered, countByCode } from './account-calls';

withFreshDatabase();

const wrong = { ...ana, password: 'wrong horse' };

describe('register', () => {
  it('signs in a free, unconfirmed account, whatever else the body claims', async () => {
    const claims = { plan: 'paid', emailVerified: 'true' };
    const { body } = await call('register', { ...ana, ...claims, email: ' Ana@Example.COM ' });
    expect(body.user).toEqual({
      id: expect.any(String),
      name: ana.name,
      email: ana.email,
      emailVerified: false,
      plan: 'free',
      createdAt: expect.stringMatching(/\.\d{3}Z$/),
    });
    expect((await call('me', { token: body.token })).body).toEqual({ user: body.user });
  });

  it.each([
    ['name', ' '],
    ['name', 'A\0na'],
    ['email', 'ana@'],
    ['password', '1234567'],
    ['password', 'x'.repeat(129)],
  ])('refuses a bad %s by name', async (field, value) => {
    const { status, body } = await call('register', { ...ana, [field]: value });
    expect([status, body.code]).toEqual([400, 'invalid']);
    expect(body.message).toMatch(new RegExp(`^${field}: `));
  });

  it('gives an address to one of many parallel requests', async () => {
    const answers = await inParallel(6, () => call('register', ana));
    expect(countByCode(answers)).toEqual({ ok: 1, email_taken: 5 });
  });

  it('takes 100 an hour from one network, counting an IPv6 /64 as one', async () => {
    const from = (network: string, n: number) =>
      call('register', { ...ana, email: `user${n}@example.com`, network });
    const answers = await inParallel(103, (n) => from(`2001:db8::${n + 1}`, n));
    expect(countByCode(answers)).toEqual({ ok: 100, too_many_tries: 3 });
    expect((await from('2001:db8:1::1', 200)).status).toBe(200);
    advanceClock(HOUR);
    expect((await from('2001:db8::1', 201)).status).toBe(200);
  });
});

describe('sign in', () => {
  it('answers a wrong password and an unknown address alike', async () => {
    await registered();
    const answer = await call('login', wrong);
    expect(answer).toMatchObject({
      status: 401,
      body: { code: 'wrong_credentials', message: 'Wrong e-mail or password' },
    });
    expect(await call('login', { ...ana, email: 'nobody@example.com' })).toEqual(answer);
  });

  it('pauses for 15 minutes from the tenth wrong password', async () => {
    await registered();
    await inParallel(9, () => call('login', wrong));
    advanceClock(14 * MINUTE);
    expect((await call('login', wrong)).status).toBe(401);
    advanceClock(14 * MINUTE);
    expect(await call('login', ana)).toMatchObject({
      status: 429,
      retryAfter: 60,
      body: { code: 'too_many_tries', message: 'Too many wrong passwords. Try again in 1 minute.' },
    });
    advanceClock(MINUTE);
    expect((await call('login', ana)).status).toBe(200);
  });

  it('judges only ten of many parallel guesses', async () => {
    await registered();
    const answers = await inParallel(16, () => call('login', wrong));
    expect(countByCode(answers)).toEqual({ wrong_credentials: 10, too_many_tries: 6 });
  });

  it('never counts a right password, and starts the count again after one', async () => {
    await registered();
    await inParallel(9, () => call('login', wrong));
    expect(countByCode(await inParallel(12, () => call('login', ana)))).toEqual({ ok: 12 });
    expect(countByCode(await inParallel(2, () => call('login', wrong)))).toEqual({
      wrong_credentials: 2,
    });
  });
});

describe('tokens', () => {
  it('signs nobody in from what the database holds', async () => {
    const signature = (await registered()).split('.')[1];
    await registered({ ...ana, email: 'bo@example.com' });
    const { token } = await database().login.findFirstOrThrow({
      where: { user: { email: 'bo@example.com' } },
    });
    for (const forged of ['', token, `${token}.`, `${token}.${signature}`]) {
      expect(await call('me', { token: forged })).toMatchObject({
        status: 401,
        body: { code: 'signed_out' },
      });
    }
  });

  it('slides over 90 days', async () => {
    const token = await registered();
    for (let visit = 0; visit < 3; visit++) {
      advanceClock(89 * DAY);
      expect((await call('me', { token })).status).toBe(200);
    }
    advanceClock(90 * DAY);
    expect((await call('me', { token })).status).toBe(401);
  });

  it('writes nothing on a second use in a day', async () => {
    const token = await registered();
    const before = await database().login.findMany();
    advanceClock(23 * HOUR);
    await call('me', { token });
    expect(await database().login.findMany()).toEqual(before);
  });

  it('ends only the token that signs out', async () => {
    const { token, user } = (await call('register', ana)).body;
    const other = await issueToken(user.id);
    expect((await call('logout', { token })).body).toEqual({});
    expect((await call('me', { token })).status).toBe(401);
    expect((await call('me', { token: other })).status).toBe(200);
  });
});

describe('plan', () => {
  it('is set by address, for that account alone', async () => {
    const token = await registered();
    const other = await registered({ ...ana, email: 'bo@example.com' });
    await setPlan('ANA@example.com', 'paid');
    expect((await call('me', { token })).body.user.plan).toBe('paid');
    expect((await call('me', { token: other })).body.user.plan).toBe('free');
  });

  it.each(['nobody@example.com', 'nobody'])('cannot be set for %s', async (address) => {
    await registered();
    await expect(setPlan(address, 'paid')).rejects.toThrow(`No account has the address ${address}`);
  });
});
