import { setImmediate as nextTurn } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { POST as sync } from '@/app/sync/route';
import { database } from '@/lib/database';
import { ApiCaller } from '@/lib/testing/api-caller';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { otherThan } from '@/lib/testing/mailbox';
import { at, editOp, markOp, participantOp, roomOp } from '@/lib/testing/sample-ops';

import { ana, call, inParallel, registered, countByCode } from './account-calls';
import { codeFrom, withMailbox } from './with-mailbox';

withFreshDatabase();
withMailbox();

const change = { currentPassword: ana.password, newPassword: 'battery staple' };

async function addRoom(token: string) {
  const device = new ApiCaller(sync, token);
  const room = roomOp();
  const person = participantOp(room);
  expect(await device.push(room, person, markOp(person))).toEqual([200, 200, 200]);
  return { device, room };
}

/** All but the ids of deleted accounts. */
function everyRow() {
  return database().$queryRaw`
    SELECT tablename::text, query_to_xml(format('TABLE %I', tablename), false, true, '')::text
    FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'DeletedAccount' ORDER BY 1`;
}

describe('changing the password', () => {
  it('gives a new token and ends all others', async () => {
    const token = await registered();
    const other = (await call('login', ana)).body.token;
    const { body } = await call('changePassword', { token, ...change });
    const statuses = await inParallel(3, (n) =>
      call('me', { token: [body.token, token, other][n] }),
    );
    expect(statuses.map(({ status }) => status)).toEqual([200, 401, 401]);
    expect((await call('login', ana)).status).toBe(401);
    expect((await call('login', { ...ana, password: change.newPassword })).status).toBe(200);
  });

  it('changes nothing for a wrong current password', async () => {
    const token = await registered();
    const answer = await call('changePassword', { token, ...change, currentPassword: 'guess' });
    expect(answer).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    expect((await call('me', { token })).status).toBe(200);
    expect((await call('login', ana)).status).toBe(200);
  });

  it('refuses the current password as the new one', async () => {
    const token = await registered();
    const { body } = await call('changePassword', { token, ...change, newPassword: ana.password });
    expect(body.message).toBe('newPassword: Choose a password other than the current one');
    expect((await call('me', { token })).status).toBe(200);
  });
});

it('takes a password of 128 emoji wherever it takes one, and never of 129', async () => {
  const [first, second, third] = ['🙂', '🌱', '🎻'].map((emoji) => emoji.repeat(128));
  const token = await registered({ ...ana, password: first });
  const changed = await call('changePassword', {
    token,
    currentPassword: first,
    newPassword: second,
  });
  expect(changed.status).toBe(200);
  const code = await codeFrom(() => call('resetRequest', ana));
  expect((await call('resetConfirm', { ...ana, code, password: third })).status).toBe(200);
  expect((await call('login', { ...ana, password: third })).status).toBe(200);
  expect((await call('login', { ...ana, password: `${third}🎻` })).body.code).toBe('invalid');
});

it('tells a deleted account from one that the server has lost, and keeps only its id', async () => {
  const { token, user } = (await call('register', ana)).body;
  const statusOf = async (id: string) => (await call('accountStatus', { id })).body;
  expect(await statusOf(user.id)).toEqual({ status: 'exists' });
  expect(await statusOf('never-stored')).toEqual({ status: 'unknown' });
  expect(await statusOf('\0')).toMatchObject({ code: 'invalid' });

  await call('deleteMe', { token, password: ana.password });
  await registered();
  expect(await statusOf(user.id)).toEqual({ status: 'deleted' });
  expect(await call('me', { token })).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  expect(await database().deletedAccount.findMany()).toEqual([{ id: user.id }]);
});

it('counts guesses through change of password and deletion with those of sign-in', async () => {
  const token = await registered();
  const guess = { token, ...change, currentPassword: 'guess', password: 'guess' };
  const answers = await inParallel(12, (n) => call(n % 2 ? 'changePassword' : 'deleteMe', guess));
  expect(countByCode(answers)).toEqual({ wrong_password: 10, too_many_tries: 2 });
  expect((await call('deleteMe', { token, password: ana.password })).status).toBe(429);
  expect((await call('login', ana)).status).toBe(429);
});

it('erases everything about the address on deletion, and nothing else', async () => {
  const other = await registered({ ...ana, email: 'bo@example.com' });
  await addRoom(other);
  await call('verifyRequest', { token: other });
  const before = await everyRow();

  const token = await registered();
  await addRoom(token);
  const code = await codeFrom(() => call('verifyRequest', { token }));
  await call('verifyConfirm', { token, code: otherThan(code) });
  await codeFrom(() => call('resetRequest', ana));
  expect((await call('deleteMe', { token, password: 'guess' })).status).toBe(403);
  expect(await everyRow()).not.toEqual(before);

  expect((await call('deleteMe', { token, password: ana.password })).body).toEqual({});
  expect(await everyRow()).toEqual(before);
  expect((await call('me', { token })).status).toBe(401);
  expect((await call('register', ana)).status).toBe(200);
});

it('deletes an account whose devices are syncing, and leaves nothing behind', async () => {
  const before = await everyRow();
  const token = await registered();
  const { device, room } = await addRoom(token);

  let minute = 0;
  async function syncUntilRefused(): Promise<number> {
    // The embedded database answers without ever yielding to the event loop.
    await nextTurn();
    const person = participantOp(room);
    const ops = [editOp(room, { updatedAt: at(++minute) }), person, markOp(person)];
    const { status } = await device.call('POST', '/sync', { ops, cursor: null });
    return status === 200 ? syncUntilRefused() : status;
  }
  const syncing = Promise.all([syncUntilRefused(), syncUntilRefused()]);
  expect((await call('deleteMe', { token, password: ana.password })).status).toBe(200);
  expect(await syncing).toEqual([401, 401]);
  expect(await everyRow()).toEqual(before);
});
