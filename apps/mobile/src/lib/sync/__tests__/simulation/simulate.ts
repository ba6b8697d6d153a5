import { isRoomDeletion, type Op, type SessionKey } from '@qr-attendance/rules';
import { expect, vi } from 'vitest';

import { ApiCaller } from '../../../../../../../src/lib/testing/api-caller';
import { copyAccountData } from '../../../../../../../src/lib/testing/copy-account-data';
import { createAccount } from '../../../../../../../src/lib/testing/create-account';
import { faults, type Fault, type StandIn } from '../../../../../../../src/lib/testing/stand-in';
import { CallError } from '../../../api/call-error';
import { callerOver, TestPhone } from '../../../testing/test-phone';
import type { Answer, SyncClient } from '../../sync-client';
import { Model } from './model';
import { Organizer, TODAY } from './organizer';
import { expectOutcome } from './outcome';
import { HOUR, type Step, type StepKind } from './scenarios';

const DATES = [TODAY, '2026-03-02', '2026-03-05'];

/** Ways to break the product on purpose, to see that the simulation notices. */
export type Sabotage = {
  finish?: (phone: TestPhone, day: SessionKey) => Promise<unknown>;
  beforeServer?: (ops: Op[]) => Promise<unknown>;
};

/** Plays the steps on three real clients and the real routes. It needs a faked `Date`. */
export async function simulate(server: StandIn, steps: Step[], sabotage: Sabotage = {}) {
  vi.setSystemTime('2026-03-01T12:00');
  const { token, user } = await createAccount();
  const sent: Request[] = [];
  const send = callerOver((request) => (sent.push(request.clone()), server.handle(request)), token);
  const call: typeof send = async (request) => {
    const body = structuredClone(request.body) as { ops: Op[] };
    await sabotage.beforeServer?.(body.ops);
    return send({ ...request, body });
  };
  const model = new Model();
  const errors = [0, 0, 0];
  const phones = await Promise.all(
    errors.map((_, index) => TestPhone.start(call, { clock: () => Date.now() + errors[index] })),
  );
  const organizers = phones.map((phone) => new Organizer(phone, model));
  const peopleByRoom = new Map<string, string[]>();

  async function add(organizer: Organizer, roomId: string, name: string) {
    const form = { name, externalId: null, notes: null };
    await organizer.edit(form, () => organizer.phone.actions.addParticipant(roomId, form));
    const people = organizer.phone.store.view.in(roomId).participants();
    peopleByRoom.get(roomId)!.push(people.find((person) => person.name === name)!.id);
  }
  for (const [name, ...people] of [
    ['Choir', 'Ana', 'Ben', 'Cy'],
    ['Band', 'Di'],
  ]) {
    const form = { name, description: null };
    let roomId = '';
    await organizers[0].edit(form, async () => (roomId = await phones[0].actions.createRoom(form)));
    peopleByRoom.set(roomId, []);
    for (const person of people) await add(organizers[0], roomId, person);
  }
  const roomIds = [...peopleByRoom.keys()];
  for (const phone of phones) await phone.client.run();
  vi.setSystemTime(`${TODAY}T12:00`);

  const answers = new Map<SyncClient, Answer | null>();
  let putCopyBack = async () => {};

  function answerQuestions({ store }: TestPhone, keep: boolean) {
    const asked = store.alerts.filter(({ kind }) => kind === 'room_in_use');
    if (asked.length === 0 || !keep) return store.dismiss(asked);
    return store.discard(({ change }) => isRoomDeletion(change));
  }

  async function play({ kind, phone: index, room, date, pick, killAfterWrites }: Step, n: number) {
    const organizer = organizers[index];
    const { phone } = organizer;
    const { actions, client, store } = phone;
    const roomId = organizer.knowsRoom(roomIds[room]) ? roomIds[room] : roomIds[0];
    const day = { roomId, date: DATES[date] };
    const people = store.view.in(roomId).participants();
    const person = people[pick % people.length];
    const key = { ...day, participantId: person?.id };
    const surviving = (work: () => Promise<unknown>) => () => organizer.surviving(work);
    // An answer that is not stored yet waits for the phone's next exchange, as a slow one would.
    const exchange = async () => {
      const waiting = answers.get(client);
      answers.delete(client);
      answers.set(client, await client.keep(waiting ?? (await client.ask())));
    };
    const exchangeUnder = (fault: Fault) =>
      surviving(() => (server.inject(fault), exchange().finally(() => server.heal())));
    const roomText = { [pick % 2 ? 'name' : 'description']: `Text ${n}` };
    const field = (['name', 'externalId', 'notes'] as const)[n % 3];
    const personText = { [field]: `${person?.name.slice(0, 3)} ${n}` };

    const plays: Partial<Record<StepKind, () => Promise<unknown>>> = {
      undo: () => organizer.undo(pick),
      finish: () =>
        organizer.finish(day, () => sabotage.finish?.(phone, day) ?? actions.finish(day)),
      deleteSession: () => organizer.deleteSession(day),
      changeDate: () => organizer.changeDate(day, DATES[pick % DATES.length]),
      add: () => add(organizer, roomId, `New ${n}`),
      editRoom: () => organizer.edit(roomText, () => actions.editRoom(roomId, roomText)),
      deleteRoom: surviving(async () => roomId === roomIds[1] && actions.deleteRoom(roomId)),
      answer: surviving(() => answerQuestions(phone, pick % 2 === 0)),
      sync: surviving(() => (answers.delete(client), client.run())),
      exchange: surviving(exchange),
      loseRequest: exchangeUnder(faults.loseRequest),
      loseReply: exchangeUnder(faults.loseReply),
      // The phone gives up; a later `repeat` may still deliver the request.
      arriveLate: exchangeUnder(() => Promise.reject(new CallError('timeout', 'Timed out'))),
      repeat: () => server.handle(sent[sent.length - 1 - (pick % sent.length)].clone()),
      restart: () => phone.restart(),
      clockJumps: async () => (errors[index] = (pick - 30) * 0.09 * HOUR),
      copyDatabase: async () => (putCopyBack = await copyAccountData(user.id)),
      putCopyBack: () => putCopyBack(),
      ...(person && {
        scan: () => organizer.scan(key),
        toggle: () => organizer.toggle(key),
        clear: () => organizer.clear(key),
        edit: () =>
          organizer.edit(personText, () => actions.editParticipant(roomId, person.id, personText)),
        switchActive: () => organizer.setActive(roomId, person.id, !person.active),
        remove: () => organizer.remove(roomId, person.id),
      }),
    };
    phone.disk.writesUntilKill = killAfterWrites;
    await plays[kind]?.();
    phone.disk.writesUntilKill = Infinity;
    organizer.forgetDaysThatAreGone();
  }

  for (const [n, step] of steps.entries()) {
    vi.setSystemTime(Date.now() + 1000);
    await play(step, n);
  }
  for (const organizer of [...organizers, ...organizers, ...organizers, ...organizers]) {
    await answerQuestions(organizer.phone, steps.length % 2 === 0);
    await organizer.phone.client.run();
    organizer.forgetDaysThatAreGone();
  }

  const rooms = await new ApiCaller(server.handle, token).rooms();
  const deletes = steps.some(({ kind }) => kind === 'deleteRoom');
  expect(rooms.map(({ id }) => id)).toEqual(
    expect.arrayContaining(roomIds.slice(0, deletes ? 1 : 2)),
  );
  await expectOutcome(model, organizers, rooms, peopleByRoom, DATES);
}
