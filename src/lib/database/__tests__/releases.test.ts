import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { readSettings } from '@/lib/settings';
import { ApiCaller } from '@/lib/testing/api-caller';
import { callRoute } from '@/lib/testing/call-route';
import { postgresUrl } from '@/lib/testing/fresh-database';
import { at, markOp, roomOp } from '@/lib/testing/sample-ops';
import { createScratch, type Scratch } from '@/lib/testing/scratch';

import { openEmbedded } from '../embedded';
import { asOneStatement } from '../migrate';
import { closeDatabase, openDatabase } from '../open';
import { openPostgres } from '../postgres';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

async function load({ env }: Scratch, dump: string): Promise<void> {
  const driver = await (postgresUrl ? openPostgres(env.DATABASE_URL) : openEmbedded(env.DATA_DIR));
  const connection = await driver.adapter.connect();
  await connection.executeRaw({ sql: asOneStatement(dump), args: [], argTypes: [] });
  await driver.close();
}

describe.each(readdirSync(FIXTURES))('the database of release %s', (release) => {
  const fixture = (name: string) => readFileSync(path.join(FIXTURES, release, name), 'utf8');
  const device = JSON.parse(fixture('device.json'));
  const phone = new ApiCaller(callRoute, device.token);
  let scratch: Scratch;

  beforeAll(async () => {
    scratch = await createScratch(postgresUrl);
    await load(scratch, fixture('database.sql'));
    await openDatabase(readSettings({ ...scratch.env, AUTH_SECRET: device.secret }));
  });
  afterAll(async () => {
    await closeDatabase();
    await scratch.remove();
  });
  // Its token has long expired.
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(device.madeAt) });
    return () => vi.useRealTimers();
  });

  test('opens with every row', async () => {
    expect(await phone.newDevice().pull()).toMatchObject(device.rows);
  });

  test('accepts its token and its password', async () => {
    const { user, password } = device;
    expect((await phone.call('GET', '/me')).body).toMatchObject({ user });
    const signedIn = await phone.call('POST', '/auth/login', { email: user.email, password });
    expect(signedIn.body).toMatchObject({ user });
  });

  test('lets a device carry on from its cursor', async () => {
    expect((await phone.call('POST', '/import', device.imported)).body).toEqual({
      added: 1,
      skipped: 1,
    });
    phone.cursor = device.cursor;
    const [mark] = device.rows.marks;
    const toggled = { ...mark, status: 'absent', updatedAt: at(60) };
    const { changes } = await phone.sync([markOp(roomOp(), toggled)]);
    expect(Object.values(changes).flat()).toMatchObject([toggled]);
    expect((await phone.newDevice().pull()).marks).toHaveLength(device.rows.marks.length);
  });

  test.skipIf(postgresUrl)('is in a folder that this PGlite can read', () => {
    // A PGlite on another major version of PostgreSQL needs code that converts the old folder.
    const version = readFileSync(path.join(scratch.env.DATA_DIR, 'database/PG_VERSION'), 'utf8');
    expect(version.trim()).toBe(device.embeddedVersion);
  });
});
