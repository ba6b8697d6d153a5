import { randomUUID } from 'node:crypto';

import { Client } from 'pg';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { postgresUrl, withFreshDatabase } from '@/lib/testing/fresh-database';
import { organizerWithRoom } from '@/lib/testing/organizer';
import { markOp } from '@/lib/testing/sample-ops';

import { database, runSql, type Transaction } from '..';
import { databaseRefusal } from '../faults';
import { longTransaction } from '../long-transaction';

withFreshDatabase();
beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => vi.restoreAllMocks());

const BUSY = { status: 503, body: { code: 'busy' } };
const DISK_FULL = { status: 507, body: { code: 'disk_full' } };

test('a write that finds no room is a 507, as /health is until a write fits again', async () => {
  const { phone, room, people } = await organizerWithRoom(1);
  for (const sql of [
    `CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'`,
    `CREATE FUNCTION no_new_table() RETURNS event_trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'`,
    `CREATE TRIGGER no_room BEFORE UPDATE ON "Ledger" FOR EACH ROW EXECUTE FUNCTION no_room()`,
    `CREATE EVENT TRIGGER no_new_table ON ddl_command_start WHEN TAG IN ('CREATE TABLE AS')
      EXECUTE FUNCTION no_new_table()`,
  ])
    await database().$executeRawUnsafe(sql);

  const upload = { id: randomUUID(), roomId: room.entityId, rows: [{ name: 'Ben' }] };
  expect(await phone.call('POST', '/sync', { ops: [markOp(people[0])] })).toMatchObject(DISK_FULL);
  expect(await phone.call('POST', '/import', upload)).toMatchObject(DISK_FULL);
  expect((await phone.newDevice().pull()).participants).toHaveLength(1);
  // PGlite runs no event triggers. Its own full disk is in full-disk.test.ts.
  if (postgresUrl) expect(await phone.call('GET', '/health')).toMatchObject(DISK_FULL);

  await database().$executeRaw`DROP FUNCTION no_room, no_new_table CASCADE`;
  expect((await phone.call('GET', '/health')).status).toBe(200);
  expect(await phone.push(markOp(people[0]))).toEqual([200]);
});

test('a fault in a statement is not passed off as a busy database', async () => {
  const failures = [runSql('SELECT 1 / 0', []), database().$queryRaw`SELECT 1 / 0`];
  const refusals = await Promise.all(failures.map((failure) => failure.catch(databaseRefusal)));
  expect(refusals).toEqual([undefined, undefined]);
});

describe.runIf(postgresUrl)('PostgreSQL', () => {
  const lockAccount = 'SELECT FROM "Ledger" WHERE "ownerId" = $1 FOR UPDATE';

  /** Holds the account's lock from elsewhere, until the returned function is called. */
  async function block(accountId: string) {
    const blocker = new Client({ connectionString: process.env.DATABASE_URL });
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query('BEGIN');
    await blocker.query(lockAccount, [accountId]);
    return () => blocker.query('ROLLBACK');
  }

  test('an account that is locked elsewhere gets a 503, and keeps no one else waiting', async () => {
    const [blocked, other] = [await organizerWithRoom(20), await organizerWithRoom(1)];
    const release = await block(blocked.id);
    let answered = 0;
    const calls = blocked.people.map((person) =>
      blocked.phone.call('POST', '/sync', { ops: [markOp(person)] }).finally(() => answered++),
    );
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await runSql(waiting, [])).length > 0, 10_000);

    expect(await other.phone.push(markOp(other.people[0]))).toEqual([200]);
    expect(answered).toBe(0);
    expect((await runSql(waiting, [])).length).toBeLessThanOrEqual(1);

    expect(await Promise.race(calls)).toMatchObject(BUSY);
    await release();
    const stored = (await Promise.all(calls)).filter(({ status }) => status === 200);
    expect(stored.length).toBeGreaterThan(10);
    expect((await blocked.phone.newDevice().pull()).marks).toHaveLength(stored.length);
  });

  test('transactions that all wait for a lock leave scans their connections', async () => {
    const [blocked, other] = [await organizerWithRoom(1), await organizerWithRoom()];
    const release = await block(blocked.id);
    const waits = Array.from({ length: 20 }, () =>
      database().$transaction((tx) => tx.$executeRawUnsafe(lockAccount, blocked.id)),
    );
    expect(await other.phone.push(markOp(other.people[0]))).toEqual([200]);
    await release();
    // Had the scan waited for a connection, it would have got that of a transaction that gave up.
    expect(await Promise.all(waits)).toEqual(Array(20).fill(1));
  });

  test('requests have time limits, and migrations and backups none', async () => {
    const sql = `SELECT current_setting('lock_timeout') AS lock,
      current_setting('statement_timeout') AS statement,
      current_setting('idle_in_transaction_session_timeout') AS idle`;
    const read = (tx: Transaction) => tx.$queryRawUnsafe(sql);
    const limits = [{ lock: '3s', statement: '30s', idle: '10s' }];
    expect(await longTransaction(database(), read)).toEqual([
      { lock: '0', statement: '0', idle: '0' },
    ]);
    expect(await database().$transaction(read)).toEqual(limits);
    expect(await runSql(sql, [])).toEqual(limits);
  });

  test('a transaction that stands idle loses its locks, and its caller is told to retry', async () => {
    const { id, phone, people } = await organizerWithRoom(1);
    const stalled = database().$transaction(async (tx) => {
      await tx.$executeRawUnsafe(lockAccount, id);
      await tx.$executeRaw`SET LOCAL idle_in_transaction_session_timeout = 200`;
      expect(await phone.push(markOp(people[0]))).toEqual([200]);
      await tx.room.deleteMany();
    });
    expect(await stalled.catch((error) => databaseRefusal(error) ?? error)).toMatchObject({
      status: 503,
    });
    expect((await phone.newDevice().pull()).rooms).toHaveLength(1);
  });
});
