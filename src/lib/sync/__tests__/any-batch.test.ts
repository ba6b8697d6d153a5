import type { Op } from '@qr-attendance/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { withFreshDatabase } from '@/lib/testing/fresh-database';
import * as sample from '@/lib/testing/sample-ops';

import { kinds, type StoredRows } from '../tables';
import { newOrganizer } from '@/lib/testing/organizer';

withFreshDatabase();

const step = fc.record({
  kind: fc.nat({ max: 9 }),
  who: fc.nat({ max: 3 }),
  minute: fc.nat({ max: 3 }),
  name: fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
  junk: fc.option(
    fc.tuple(fc.constantFrom('roomId', 'date', 'qrToken', 'updatedAt', 'notes'), fc.jsonValue()),
    { freq: 2 },
  ),
});

/** Rows by id, as a device would keep them: the newest of each, and nothing of a deleted room. */
function held(pages: StoredRows[]): Map<string, object> {
  const rows = pages.flatMap((page) =>
    kinds.flatMap((kind): { id: string; roomId?: string }[] => page[kind]),
  );
  const deleted = pages.flatMap((page) => page.rooms.filter((room) => room.deletedAt));
  const kept = rows.filter((row) => !deleted.some((room) => room.id === row.roomId));
  return new Map(kept.map((row) => [row.id, row]));
}

test('whatever a device sends, its calls succeed and their replies add up to what is stored', async () => {
  const calls = fc.array(fc.array(step, { maxLength: 12, size: 'max' }), {
    minLength: 2,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(calls, async (batches) => {
      const phone = await newOrganizer();
      const rooms = [0, 1, 2].map(() => sample.roomOp());
      const people = [0, 0, 1, 2].map((index) => sample.participantOp(rooms[index]));
      const pages = [(await phone.sync([rooms[0], people[0]])).changes];

      for (const batch of batches) {
        const ops = batch.map(({ kind, who, minute, name, junk }): Op => {
          const [room, person] = [rooms[who % 3], people[who]];
          const op =
            [
              room,
              person,
              person,
              sample.deleteOp(person),
              minute ? room : sample.deleteOp(room),
              sample.sessionOp(room, { status: 'finished' }),
              sample.correctionOp(person),
            ][kind] ?? sample.markOp(person, { date: sample.nthDay(kind) });
          const spoiled = Object.fromEntries(junk ? [junk] : []);
          return sample.editOp(op, { name, updatedAt: sample.at(minute), ...spoiled });
        });
        const { results, changes } = await phone.sync(ops);
        expect(results.map(({ id }) => id)).toEqual(ops.map(({ id }) => id));
        pages.push(changes);
      }
      expect(held(pages)).toEqual(held([await phone.newDevice().pull()]));
    }),
    { seed: 1, numRuns: 60 },
  );
});
