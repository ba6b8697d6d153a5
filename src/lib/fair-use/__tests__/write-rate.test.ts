import { randomUUID } from 'node:crypto';

import { limits } from '@qr-attendance/rules';
import { afterEach, expect, test, vi } from 'vitest';

import { callRoute } from '@/lib/testing/call-route';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { organizerWithRoom, type OrganizerWithRoom } from '@/lib/testing/organizer';
import { markOp } from '@/lib/testing/sample-ops';

import { WRITE_RATE } from '../write-rate';

withFreshDatabase();
afterEach(() => vi.restoreAllMocks());

// Rows that are skipped count like any others, and are quick.
const BLANK_ROWS = Array(limits.importRows).fill({ name: '' });
const FULL_IMPORTS = WRITE_RATE.atOnce / limits.importRows;

function importRows({ phone, room }: OrganizerWithRoom, rows: unknown[], roomId = room.entityId) {
  const body = JSON.stringify({ id: randomUUID(), roomId, rows });
  const headers = { Authorization: `Bearer ${phone.token}` };
  return callRoute(new Request('http://server.test/import', { method: 'POST', headers, body }));
}

test('an account past its rate is told how long to wait, and can still pull', async () => {
  const [busy, other] = [await organizerWithRoom(1), await organizerWithRoom()];
  // Sums from this fraction round upwards, which must not cost the last import its place.
  let now = 1_000_000.14;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  for (let sent = 0; sent < FULL_IMPORTS; sent++)
    expect((await importRows(busy, BLANK_ROWS)).status).toBe(200);

  const scan = { ops: [markOp(busy.people[0])] };
  expect(await busy.phone.call('POST', '/sync', scan)).toMatchObject({
    status: 429,
    body: { code: 'too_many_writes' },
  });
  expect(await busy.phone.newDevice().pull()).toMatchObject({ rooms: [{}], marks: [] });
  expect(await other.phone.push(markOp(other.people[0]))).toEqual([200]);

  const wait = Number((await importRows(busy, BLANK_ROWS)).headers.get('retry-after'));
  expect(wait).toBeGreaterThan(60);
  now += (wait - 2) * 1000;
  expect((await importRows(busy, BLANK_ROWS)).status).toBe(429);
  now += 2000;
  expect((await importRows(busy, BLANK_ROWS)).status).toBe(200);
});

test('calls that store nothing use none of the allowance', async () => {
  const organizer = await organizerWithRoom(1);
  for (let sent = 0; sent <= FULL_IMPORTS; sent++)
    expect((await importRows(organizer, BLANK_ROWS, randomUUID())).status).toBe(404);
});

test('an import’s rows are counted before they are checked', async () => {
  const response = await importRows(await organizerWithRoom(1), Array(100_000).fill(0));
  expect([response.status, await response.json()]).toMatchObject([400, { code: 'too_many_rows' }]);
});
