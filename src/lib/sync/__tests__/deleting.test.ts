import { expect, test } from 'vitest';

import { database } from '@/lib/database';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import {
  at,
  correctionOp,
  deleteOp,
  editOp,
  markOp,
  participantOp,
  roomOp,
  sessionOp,
} from '@/lib/testing/sample-ops';

import { newOrganizer, organizerWithRoom } from '@/lib/testing/organizer';

withFreshDatabase();

function storedContents(): Promise<number[]> {
  const { participant, session, mark, correction } = database();
  return Promise.all([participant.count(), session.count(), mark.count(), correction.count()]);
}

test('deleting a participant erases who they were and keeps their marks, late ones too', async () => {
  const { phone, room } = await organizerWithRoom(0);
  const ana = participantOp(room, { externalId: '7', notes: 'Alto' });
  const ben = participantOp(room);
  await phone.push(ana, ben, markOp(ana));
  await phone.push(deleteOp(ana), deleteOp(ben));
  const late = [markOp(ana, { date: '2027-01-04' }), editOp(ana, { updatedAt: at(99) })];
  expect(await phone.push(...late)).toEqual([200, 200]);

  const { participants, marks } = await phone.newDevice().pull();
  const erased = { name: '', externalId: null, notes: null, qrToken: '', deletedAt: at(30) };
  expect(participants).toMatchObject([erased, erased]);
  expect(marks).toHaveLength(2);
});

test('deleting a room erases its contents, and it comes as one row', async () => {
  const {
    phone,
    room,
    people: [ana],
  } = await organizerWithRoom();
  const band = roomOp();
  const ben = participantOp(band);
  await phone.push(markOp(ana), correctionOp(ana), band, ben, markOp(ben), correctionOp(ben));
  const { changes } = await phone.sync([
    markOp(ana, { updatedAt: at(5) }),
    participantOp(room),
    deleteOp(room),
  ]);

  expect(Object.values(changes).flat()).toMatchObject([
    { id: room.entityId, name: '', deletedAt: at(30) },
  ]);
  expect(await storedContents()).toEqual([1, 1, 1, 1]);
  expect(await phone.rooms()).toMatchObject([{ id: band.entityId }]);
});

test('late ops for a deleted room are acknowledged and dropped', async () => {
  const {
    phone,
    room,
    people: [ana],
  } = await organizerWithRoom();
  await phone.push(deleteOp(room));
  const late = [
    editOp(room, { updatedAt: at(99) }),
    participantOp(room),
    ana,
    deleteOp(ana),
    sessionOp(room),
    markOp(ana),
    correctionOp(ana),
  ];
  expect(await phone.push(...late)).toEqual(late.map(() => 200));
  expect(await storedContents()).toEqual([0, 0, 0, 0]);
  expect(await phone.rooms()).toEqual([]);
});

test('a deletion that overtakes its creation is not undone by it', async () => {
  const phone = await newOrganizer();
  const [gone, kept] = [roomOp(), roomOp()];
  const ana = participantOp(kept);
  expect(await phone.push(deleteOp(gone), deleteOp(ana))).toEqual([200, 200]);
  expect(await phone.push(gone, kept, ana)).toEqual([200, 200, 200]);
  expect(await phone.rooms()).toMatchObject([
    { id: kept.entityId, participants: [{ name: '', deletedAt: at(30) }] },
  ]);
});

test("an account's attendance goes with it, and nobody else's", async () => {
  const accounts = [await organizerWithRoom(1), await organizerWithRoom(1)];
  for (const {
    phone,
    room,
    people: [ana],
  } of accounts) {
    await phone.push(markOp(ana), correctionOp(ana));
    await phone.call('POST', '/import', { id: room.id, roomId: room.entityId, rows: [] });
  }
  const [{ ownerId }] = await accounts[0].phone.rooms();
  await database().user.delete({ where: { id: ownerId } });

  const { room, ledger, import: imports } = database();
  expect([await room.count(), await ledger.count(), await imports.count()]).toEqual([1, 1, 1]);
  expect(await storedContents()).toEqual([1, 1, 1, 1]);
  expect((await accounts[1].phone.rooms())[0].marks).toHaveLength(1);
});

test('an account deleted in mid-sync leaves no marks behind', async () => {
  for (let round = 0; round < 5; round++) {
    const { phone, people } = await organizerWithRoom(8);
    const [{ ownerId }] = await phone.rooms();
    const calls = people.map((person) =>
      phone.call('POST', '/sync', { ops: [markOp(person)], cursor: null }),
    );
    await calls[round];
    await database().user.delete({ where: { id: ownerId } });
    for (const { status } of await Promise.all(calls)) expect([200, 401]).toContain(status);
    expect(await storedContents()).toEqual([0, 0, 0, 0]);
  }
});
