import {
  correctionRow,
  decideFinish,
  markKeyOf,
  markRow,
  participantRow,
  roomRow,
  sessionKeyOf,
  sessionRow,
  type MarkKey,
  type MarkStatus,
  type SessionKey,
} from '@qr-attendance/rules';
import fc from 'fast-check';
import { expect } from 'vitest';

import { ApiCaller } from '../../../../../../src/lib/testing/api-caller';
import { createAccount } from '../../../../../../src/lib/testing/create-account';
import { faults, type StandIn } from '../../../../../../src/lib/testing/stand-in';
import { CallError } from '../../api/call-error';
import { callerOver, TestPhone } from '../../testing/test-phone';
import type { Answer, SyncClient } from '../sync-client';

const DATES = ['2026-03-02', '2026-03-09'];
const HOUR = 3_600_000;
const pick = fc.nat(59);
// Mostly the first room and date, so that the phones keep colliding.
const mostlyZero = fc.constantFrom(0, 0, 0, 1);

const kinds = {
  scan: 8,
  toggle: 4,
  finish: 4,
  add: 1,
  rename: 1,
  switchActive: 1,
  remove: 1,
  renameRoom: 1,
  removeRoom: 1,
  exchange: 8,
  loseRequest: 1,
  loseReply: 3,
  arriveLate: 2,
  repeat: 2,
  restart: 1,
};

const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(kinds).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as keyof typeof kinds),
    })),
  ),
  phone: fc.nat(2),
  room: mostlyZero,
  date: mostlyZero,
  pick,
  killAfterWrites: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 6 }) },
  ),
});

export const scenarios = fc.record({
  clockErrors: fc.tuple(...[0, 1, 2].map(() => fc.integer({ min: -6 * HOUR, max: 6 * HOUR }))),
  steps: fc.array(step, { minLength: 1, maxLength: 70, size: 'max' }),
});

type Scenario = typeof scenarios extends fc.Arbitrary<infer T> ? T : never;
type Step = Scenario['steps'][number];
export type Finish = (phone: TestPhone, day: SessionKey) => Promise<unknown>;

export const realFinish: Finish = (phone, day) => phone.actions.finish(day);

export const finishStampedNow: Finish = ({ store }, day) =>
  store.act(
    (view, now) =>
      decideFinish(view.in(day.roomId).rollCall(day.date), now, day.date).map((change) =>
        change.entity === 'mark'
          ? { ...change, row: { ...change.row, updatedAt: change.row.markedAt } }
          : change,
      ),
    day,
  );

const sorted = (rows: object[]) => rows.map((row) => JSON.stringify(row)).sort();

/** Plays a scenario on three real clients and the real routes, and checks the promises. */
export async function simulate(server: StandIn, { clockErrors, steps }: Scenario, finish: Finish) {
  const { token } = await createAccount();
  const sent: Request[] = [];
  const call = callerOver((request) => (sent.push(request.clone()), server.handle(request)), token);
  const errors = [0, 0, 0];
  const phones = await Promise.all(
    errors.map((_, index) => TestPhone.start(call, { clock: () => Date.now() + errors[index] })),
  );
  const roomIds = [
    (await phones[0].createRoom('Choir', ['Ana', 'Ben', 'Cy'])).roomId,
    (await phones[0].createRoom('Band', ['Di'])).roomId,
  ];
  for (const phone of phones) await phone.client.run();
  // The clocks go wrong after the phones have learnt the server's time.
  clockErrors.forEach((error, index) => (errors[index] = error));

  // What the organizer did, kept apart from the code under test.
  const seenPresent = phones.map(() => new Map<string, MarkKey>());
  const markedAbsent = new Set<string>();
  const corrections: (MarkKey & { from: MarkStatus; to: MarkStatus })[] = [];

  const answers = new Map<SyncClient, Answer | null>();

  async function surviving(phone: TestPhone, work: () => Promise<unknown>) {
    await work().catch((error) => {
      if (!phone.disk.killed && !(error instanceof CallError)) throw error;
    });
    if (phone.disk.killed) await phone.restart();
    phone.disk.writesUntilKill = Infinity;
  }

  async function decide(index: number, key: MarkKey, method: 'scan' | 'manual') {
    const phone = phones[index];
    const from = await phone.statusOf(key);
    const to = method === 'manual' && from === 'present' ? 'absent' : 'present';
    await surviving(phone, () => phone.actions.mark(key, to, method));
    // An action is one write, so even a kill right after it leaves it whole.
    expect(await phone.statusOf(key)).toBe(to);
    if (from && from !== to) corrections.push({ ...key, from, to });
    if (to === 'present') seenPresent[index].set(markKeyOf(key), key);
    else markedAbsent.add(markKeyOf(key));
  }

  async function play({ kind, phone: index, room, date, pick, killAfterWrites }: Step) {
    const phone = phones[index];
    const { actions, client, store } = phone;
    const roomId = store.view.isDeleted(roomIds[room]) ? roomIds[0] : roomIds[room];
    const day = { roomId, date: DATES[date] };
    const people = store.view.in(roomId).participants();
    const person = people[pick % people.length];
    const form = { name: `Z ${sent.length} ${pick}`, externalId: null, notes: null };
    // An answer that is not stored yet waits for the phone's next exchange, as a slow one would.
    const exchange = async () => {
      const waiting = answers.get(client);
      answers.delete(client);
      answers.set(client, await client.keep(waiting ?? (await client.ask())));
    };
    const exchangeUnder = (fault: Parameters<StandIn['inject']>[0]) => () => (
      server.inject(fault),
      exchange().finally(() => server.heal())
    );
    phone.disk.writesUntilKill = killAfterWrites;
    if (person && (kind === 'scan' || kind === 'toggle')) {
      return decide(
        index,
        { ...day, participantId: person.id },
        kind === 'scan' ? 'scan' : 'manual',
      );
    }
    const plays: Partial<Record<Step['kind'], () => Promise<unknown>>> = {
      finish: () => finish(phone, day),
      add: () => actions.addParticipant(roomId, form),
      renameRoom: () => actions.editRoom(roomId, { name: form.name, description: null }),
      removeRoom: () => actions.deleteRoom(roomIds[1]),
      exchange,
      loseRequest: exchangeUnder(faults.loseRequest),
      loseReply: exchangeUnder(faults.loseReply),
      // The phone gives up; a later `repeat` may still deliver the request.
      arriveLate: exchangeUnder(() => Promise.reject(new CallError('timeout', 'Timed out'))),
      repeat: () => server.handle(sent[sent.length - 1 - (pick % sent.length)].clone()),
      restart: () => phone.restart(),
      ...(person && {
        rename: () =>
          actions.editParticipant(roomId, person.id, {
            ...form,
            name: `${person.name}.`,
            notes: `${pick}`,
          }),
        switchActive: () => actions.setActive(roomId, person.id, !person.active),
        remove: () => actions.deleteParticipant(roomId, person.id),
      }),
    };
    await surviving(phone, plays[kind] ?? (async () => {}));
  }

  async function expectScansToStand(phone: TestPhone, scans: Map<string, MarkKey>) {
    for (const [name, key] of scans) {
      if (markedAbsent.has(name) || phone.store.view.isDeleted(key.roomId)) continue;
      expect(await phone.statusOf(key), 'a scan was undone').toBe('present');
    }
  }

  for (const each of steps) {
    await play(each);
    await expectScansToStand(phones[each.phone], seenPresent[each.phone]);
  }
  for (const phone of [...phones, ...phones]) await phone.client.run();

  const rooms = await new ApiCaller(server.handle, token).rooms();
  const sessions = rooms.flatMap((room) => room.sessions.map((row) => sessionRow.parse(row)));
  const marks = rooms.flatMap((room) => room.marks.map((row) => markRow.parse(row)));
  const logged = rooms.flatMap((room) => room.corrections.map((row) => correctionRow.parse(row)));
  expect(new Set(sessions.map(sessionKeyOf)).size).toBe(sessions.length);
  expect(new Set(marks.map(markKeyOf)).size).toBe(marks.length);
  expect(
    sorted(
      logged.map(({ roomId, date, participantId, from, to }) => ({
        roomId,
        date,
        participantId,
        from,
        to,
      })),
    ),
  ).toEqual(sorted(corrections.filter(({ roomId }) => rooms.some(({ id }) => id === roomId))));

  const onServer = sorted([
    ...rooms.flatMap((room) => [
      roomRow.parse(room),
      ...room.participants.map((row) => participantRow.parse(row)),
    ]),
    ...sessions,
    ...marks,
    ...logged,
  ]);
  for (const phone of phones) {
    expect(phone.store.queue.size).toBe(0);
    expect(await shownOn(phone)).toEqual(onServer);
    await phone.restart();
    expect(await shownOn(phone)).toEqual(onServer);
    for (const scans of seenPresent) await expectScansToStand(phone, scans);
  }
}

async function shownOn(phone: TestPhone) {
  const rows: object[] = [];
  for (const room of phone.store.view.rooms()) {
    const contents = phone.store.view.in(room.id);
    rows.push(roomRow.parse(room));
    rows.push(...contents.peopleWithRemoved().map((row) => participantRow.parse(row)));
    rows.push(...contents.sessionList().map((row) => sessionRow.parse(row)));
    for (const date of DATES) {
      const day = await phone.day({ roomId: room.id, date });
      rows.push(...[...day.marks.values()].map((row) => markRow.parse(row)));
      rows.push(...day.correctionLog().map((row) => correctionRow.parse(row)));
    }
  }
  return sorted(rows);
}
