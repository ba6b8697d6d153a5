import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { SignedInReply } from '@qr-attendance/rules';
import { expect, test } from 'vitest';

import { issueToken } from '@/lib/accounts/tokens';
import { database } from '@/lib/database';
import { appliedMigrations, knownMigrations } from '@/lib/database/migrate';
import { ApiCaller } from '@/lib/testing/api-caller';
import { callRoute } from '@/lib/testing/call-route';
import { createAccount } from '@/lib/testing/create-account';
import { emptyDatabase } from '@/lib/testing/empty-database';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { organizerWithRoom } from '@/lib/testing/organizer';
import { markOp, participantOp, roomOp } from '@/lib/testing/sample-ops';

import { restoreBackup } from '../restore-backup';
import { writeBackup } from '../write-backup';
import release010 from './fixtures/0.1.0.json';

withFreshDatabase();

// Written by release 0.1.0's `backup`, beside what its API then answered.
const BACKUP_010 = path.join(import.meta.dirname, 'fixtures/0.1.0.gz');
const [OLD_PASSWORD, NEW_PASSWORD] = ['correct horse', 'battery staple'];
const stranger = new ApiCaller(callRoute, '');

const newFile = () => path.join(process.env.DATA_DIR!, `${randomUUID()}.gz`);
const restore = (file: string) => restoreBackup(file, { replace: true });
const isSignedIn = async (token: string) =>
  (await new ApiCaller(callRoute, token).call('GET', '/me')).status === 200;
const signIn = (email: string, password: string) =>
  stranger.call<SignedInReply>('POST', '/auth/login', { email, password });

function sortedById(data: object) {
  return JSON.parse(JSON.stringify(data), (_, value) =>
    Array.isArray(value) ? value.sort((a, b) => a.id.localeCompare(b.id)) : value,
  );
}

async function backUp() {
  const file = newFile();
  await writeBackup(file, 'test');
  return file;
}

async function register(email: string) {
  const form = { name: 'Ana', email, password: OLD_PASSWORD };
  const { body } = await stranger.call<SignedInReply>('POST', '/auth/register', form);
  return new ApiCaller(callRoute, body.token);
}

async function changePassword(device: ApiCaller) {
  const form = { currentPassword: OLD_PASSWORD, newPassword: NEW_PASSWORD };
  return (await device.call<{ token: string }>('POST', '/auth/change-password', form)).body.token;
}

test('a backup of 0.1.0 is restored whole and migrated, without its sign-ins and codes', async () => {
  const { user, password, rooms } = release010;
  await organizerWithRoom(1);
  expect(await restore(BACKUP_010)).toBe(1);
  expect(await appliedMigrations(database())).toEqual(await knownMigrations('prisma/migrations'));
  expect([await database().login.count(), await database().mailCode.count()]).toEqual([0, 0]);

  const { body } = await signIn(user.email, password);
  expect(body.user).toMatchObject(user);
  const phone = new ApiCaller(callRoute, body.token);
  expect(sortedById(await phone.rooms())).toMatchObject(sortedById(rooms));
  const latecomer = participantOp({ ...roomOp(), entityId: rooms[0].id });
  expect(await phone.push(latecomer, markOp(latecomer))).toEqual([200, 200]);
});

test('an older backup that fails partway leaves the database as it was', async () => {
  const { phone } = await organizerWithRoom(1);
  const before = await phone.rooms();
  const lines = gunzipSync(await readFile(BACKUP_010)).toString();
  const file = newFile();
  await writeFile(file, gzipSync(lines + lines.trimEnd().split('\n').at(-1)));

  await expect(restore(file)).rejects.toThrow(/^Cannot restore .*duplicate key.*was changed\.$/);
  expect(await phone.rooms()).toEqual(before);
});

test('an account deleted since the backup stays deleted, through later restores too', async () => {
  const [leaver, stayer] = [await register('leaver@example.com'), await organizerWithRoom(1)];
  const room = roomOp();
  const person = participantOp(room);
  await leaver.push(room, person, markOp(person));
  const file = await backUp();
  expect((await leaver.call('DELETE', '/me', { password: OLD_PASSWORD })).status).toBe(200);

  for (let round = 0; round < 2; round++) {
    expect(await restore(file)).toBe(1);
    expect((await signIn('leaver@example.com', OLD_PASSWORD)).status).toBe(401);
    expect(await database().room.count()).toBe(1);
    expect(await database().participant.count()).toBe(1);
    expect(await stayer.phone.rooms()).toHaveLength(1);
  }
});

test('a password changed since the backup stays, and so does the end of a sign-in', async () => {
  const device = await register('ana@example.com');
  const { user, token: signedOut } = await createAccount();
  const staying = await issueToken(user.id);
  const file = await backUp();
  const renewed = await changePassword(device);
  await new ApiCaller(callRoute, signedOut).call('POST', '/auth/logout');

  await restore(file);
  const tokens = [device.token, signedOut, renewed, staying];
  expect(await Promise.all(tokens.map(isSignedIn))).toEqual([false, false, true, true]);
  expect((await signIn('ana@example.com', OLD_PASSWORD)).status).toBe(401);
  expect((await signIn('ana@example.com', NEW_PASSWORD)).status).toBe(200);
});

test('a backup that is newer than the database wins, and ends the sign-ins of an old password', async () => {
  const device = await register('ana@example.com');
  const older = await backUp();
  await changePassword(device);
  const newer = await backUp();
  await emptyDatabase();
  await restore(older);
  const { token } = (await signIn('ana@example.com', OLD_PASSWORD)).body;
  expect(await isSignedIn(token)).toBe(true);

  await restore(newer);
  expect(await isSignedIn(token)).toBe(false);
  expect((await signIn('ana@example.com', NEW_PASSWORD)).status).toBe(200);
});

test('where nothing is known, everyone signs in again', async () => {
  const device = await register('ana@example.com');
  const file = await backUp();
  await emptyDatabase();
  expect(await restoreBackup(file)).toBe(1);
  expect(await isSignedIn(device.token)).toBe(false);
  expect((await signIn('ana@example.com', OLD_PASSWORD)).status).toBe(200);
});

test('addresses and plans stay as they are now, unless the backup has the address in use', async () => {
  const [a, b, c, lost] = await Promise.all([1, 2, 3, 4].map(() => createAccount()));
  const file = await backUp();
  await database().user.delete({ where: { id: lost.user.id } });
  for (const [{ user }, email] of [
    [a, 'spare@example.com'],
    [b, a.user.email],
    [a, b.user.email],
    [c, lost.user.email],
  ] as const)
    await database().user.update({ where: { id: user.id }, data: { email, plan: 'paid' } });

  await restore(file);
  const now = ({ user }: typeof a) => database().user.findUnique({ where: { id: user.id } });
  expect(await Promise.all([a, b, c, lost].map(now))).toMatchObject([
    { email: b.user.email, plan: 'paid' },
    { email: a.user.email, plan: 'paid' },
    { email: c.user.email },
    { email: lost.user.email },
  ]);
});
