import { markKeyOf, sessionKeyOf, type Mark, type Participant } from '@qr-attendance/rules';
import { expect } from 'vitest';

import type { RoomWithContents } from '../../../../../../../src/lib/sync/list-rooms';
import type { TestPhone } from '../../../testing/test-phone';
import { wasInactive, type Choice, type Model } from './model';
import { TODAY, type Organizer } from './organizer';

// A room as lines of text, so that the model, the server and a phone can be compared.

const personLine = ({ id, name, externalId, notes, active, deletedAt }: Participant) =>
  `${id}: ${deletedAt ? 'removed' : [name, externalId, notes, active]}`;
const markLine = (key: string, { status, method, markedAt }: Mark | Choice) =>
  `${key}: ${[status, method, markedAt]}`;

type Contents = Pick<RoomWithContents, 'id' | 'name' | 'description' | 'participants'> & {
  sessions: { roomId: string; date: string; status: string }[];
  marks: Mark[];
};

function linesOf({ id, name, description, participants, sessions, marks }: Contents) {
  return [
    `${id}: ${[name, description]}`,
    ...participants.map(personLine),
    ...sessions.map((session) => `${sessionKeyOf(session)}: ${session.status}`),
    ...marks.map((mark) => markLine(markKeyOf(mark), mark)),
  ].sort();
}

function linesOfModel(model: Model, roomId: string, people: string[], dates: string[]) {
  const lines = [`${roomId}: ${['name', 'description'].map((field) => model.text(roomId, field))}`];
  for (const id of people) {
    const texts = ['name', 'externalId', 'notes'].map((field) => model.text(id, field));
    const active = !wasInactive(model.switches, id, TODAY);
    lines.push(`${id}: ${model.people.removedAt(id) ? 'removed' : [...texts, active]}`);
  }
  for (const day of dates.map((date) => `${roomId}/${date}`)) {
    const marks = people.flatMap((id) => model.shown(`${day}/${id}`) ?? []);
    lines.push(...marks.map((choice) => markLine(choice.mark, choice)));
    if (model.isFinished(day)) lines.push(`${day}: finished`);
    else if (marks.length > 0) lines.push(`${day}: open`);
  }
  return lines.sort();
}

async function expectPhoneToShow(phone: TestPhone, rooms: RoomWithContents[], dates: string[]) {
  const { view, queue } = phone.store;
  expect(queue.ops(), 'ops are left').toEqual([]);
  expect(
    view
      .rooms()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(rooms.map(({ id }) => id).sort());
  for (const room of rooms) {
    const contents = view.in(room.id);
    // Before any day is asked for, as the list of sessions is.
    const sessions = contents.sessionList();
    const days = await Promise.all(dates.map((date) => phone.day({ roomId: room.id, date })));
    const marks = days.flatMap((day) => [...day.marks.values()]);
    const shown = {
      ...contents.room!,
      participants: contents.peopleWithRemoved(),
      sessions,
      marks,
    };
    expect(linesOf(shown), 'a phone differs from the server').toEqual(linesOf(room));
    const logs = sessions.flatMap(({ date }) => days[dates.indexOf(date)].correctionLog());
    expect(logs.map(({ id }) => id).sort()).toEqual(room.corrections.map(({ id }) => id).sort());
  }
}

/** Once all is synced: the server holds what the model says, and every phone shows it. */
export async function expectOutcome(
  model: Model,
  organizers: Organizer[],
  rooms: RoomWithContents[],
  peopleByRoom: Map<string, string[]>,
  dates: string[],
) {
  for (const room of rooms) {
    const expected = linesOfModel(model, room.id, peopleByRoom.get(room.id)!, dates);
    const isScan = (line: string) => line.includes(': present,scan');
    expect(linesOf(room), 'a scan was lost').toEqual(
      expect.arrayContaining(expected.filter(isScan)),
    );
    expect(linesOf(room), 'the server differs from the model').toEqual(expected);
  }
  for (const { phone, seen } of organizers) {
    await expectPhoneToShow(phone, rooms, dates);
    await phone.restart();
    await expectPhoneToShow(phone, rooms, dates);
    const told = phone.store.alerts.flatMap((a) => (a.kind === 'reversed' ? markKeyOf(a) : []));
    for (const [mark, { participantId }] of seen) {
      if (model.shown(mark)?.status === 'present' || model.people.removedAt(participantId))
        continue;
      expect(told, 'a reversal went untold').toContain(mark);
    }
  }
}
