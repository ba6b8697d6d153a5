import {
  markKeyOf,
  sessionKeyOf,
  type Change,
  type Decision,
  type Mark,
  type MarkChange,
  type MarkKey,
  type SessionKey,
} from '@qr-attendance/rules';
import { expect } from 'vitest';

import { CallError } from '../../../api/call-error';
import type { TestPhone } from '../../../testing/test-phone';
import { isVoid, wasInactive, winner, type Choice, type Model, type People } from './model';

export const TODAY = '2026-03-09';

type Wanted = Pick<Choice, 'mark' | 'status' | 'method'> & { rank?: string };
type Plan = { add?: Wanted[]; takeBack?: Choice[] };

const decisionsIn = (mark: Mark): Decision[] => [mark, ...(mark.others ?? [])];
const contentOf = (mark: MarkKey, { status, method, markedAt, updatedAt }: Decision) =>
  [markKeyOf(mark), status, method, markedAt, updatedAt].join();
const copyOf = ({ mark, status, method, rank }: Choice): Wanted => ({ mark, status, method, rank });

/**
 * One person with one phone. Each action is done on the phone and entered in the model. The phone
 * tells only what it has seen and which stamps it chose; the model says what the action means.
 */
export class Organizer {
  /** People seen present here, unless this organizer has changed their mark since. */
  readonly seen = new Map<string, MarkKey>();
  private readonly undoable: { change: MarkChange; added: Choice[]; removed: Choice[] }[] = [];

  constructor(
    readonly phone: TestPhone,
    private readonly model: Model,
  ) {}

  /** Gives what `work` left in the queue, which a kill leaves whole or not at all. */
  async surviving(work: () => Promise<unknown>): Promise<Change[]> {
    const { phone } = this;
    const before = new Set(phone.store.queue.ops().map(({ id }) => id));
    await work().catch((error) => {
      if (!phone.disk.killed && !(error instanceof CallError)) throw error;
    });
    if (phone.disk.killed) await phone.restart();
    phone.disk.writesUntilKill = Infinity;
    return phone.store.queue.ops().flatMap(({ id, change }) => (before.has(id) ? [] : change));
  }

  async scan(key: MarkKey) {
    const mark = markKeyOf(key);
    const { phone } = this;
    const repeat = (await this.shown(key))?.status === 'present';
    // An amber result that was cut short was never shown.
    if (repeat) phone.disk.writesUntilKill = Infinity;
    const add = repeat ? [] : [{ mark, status: 'present', method: 'scan' } as const];
    await this.changeMark(key, { add }, () => phone.actions.mark(key, 'present', 'scan'));
    expect(await phone.statusOf(key), 'a scan does not show').toBe('present');
    this.seen.set(mark, key);
  }

  async toggle(key: MarkKey) {
    const shown = await this.shown(key);
    const status = shown?.status === 'present' ? 'absent' : 'present';
    const unticks =
      shown && status === 'absent' && shown.method === 'manual' && this.row(key)?.status === 'open';
    const plan: Plan = unticks
      ? { takeBack: [shown] }
      : { add: [{ mark: markKeyOf(key), status, method: 'manual' }] };
    await this.changeMark(key, plan, () => this.phone.actions.toggle(key), unticks);
    if (!unticks) expect(await this.phone.statusOf(key), 'a toggle does not show').toBe(status);
    if (status === 'present') this.seen.set(markKeyOf(key), key);
  }

  async clear(key: MarkKey) {
    const takeBack = (await this.shown(key)) ? await this.standing(key) : [];
    await this.changeMark(key, { takeBack }, () => this.phone.actions.clearMark(key));
    expect(await this.phone.statusOf(key), 'a cleared mark shows').toBeUndefined();
  }

  async undo(pick: number) {
    const [last] = this.undoable.splice(pick % 4 === 0 ? 0 : -1, 1);
    if (!last || !this.knowsRoom(last.change.roomId)) return;
    const { change, added, removed } = last;
    const standing = await this.standing(change);
    const isBack = (gone: Choice) =>
      standing.some(({ rank, status }) => rank === gone.rank && status === gone.status);
    const plan = {
      takeBack: added.filter((choice) => standing.includes(choice)),
      add: removed.every(isBack) ? [] : removed.map(copyOf),
    };
    await this.changeMark(change, plan, () => this.phone.actions.undo(change), true, false);
  }

  async finish(day: SessionKey, finish: () => Promise<unknown>) {
    const again = this.row(day)?.status === 'finished';
    const { corrections } = await this.phone.day(day);
    const add: Wanted[] = [];
    for (const { id, name } of this.room(day).participants()) {
      const key = { ...day, participantId: id };
      const joinedLater = name.startsWith('New') && day.date < TODAY && this.hasFounders(day);
      const leftOut = again && (day.date < TODAY || corrections.has(id));
      if (joinedLater || leftOut || (await this.shown(key))) continue;
      if (wasInactive(this.people(day).switches, id, day.date)) continue;
      add.push({ mark: markKeyOf(key), status: 'absent', method: 'manual', rank: '' });
    }
    await this.carryOut({ add }, finish);
    expect(this.room(day).sessions.get(day.date)?.status).toBe('finished');
  }

  async deleteSession(day: SessionKey) {
    if (!this.room(day).sessions.has(day.date)) return;
    const takeBack = await this.standingOn(day);
    await this.carryOut({ takeBack }, () => this.phone.actions.deleteSession(day));
    expect(this.room(day).sessions.has(day.date), 'a deleted day shows').toBe(false);
  }

  async changeDate(day: SessionKey, date: string) {
    const { sessions } = this.room(day);
    const status = sessions.get(day.date)?.status;
    if (!status || sessions.has(date)) return;
    const takeBack = await this.standingOn(day);
    const add = takeBack
      .filter((choice) => !isVoid(choice, this.people(day)))
      .map((choice) => ({ ...copyOf(choice), mark: choice.mark.replace(day.date, date) }));
    await this.carryOut({ add, takeBack }, () => this.phone.actions.changeDate(day, date));
    expect(this.room(day).sessions.has(day.date), 'a moved day shows').toBe(false);
    expect(this.row({ ...day, date })?.status).toBe(status);
  }

  /** Also for a new room or person, whose `texts` are all stamped. */
  async edit(texts: Record<string, string | null>, save: () => Promise<unknown>) {
    const [{ row }] = await this.surviving(save);
    for (const [field, text] of Object.entries(texts))
      if ('id' in row && 'updatedAt' in row)
        this.model.edits.push({ id: row.id, field, text, at: row.updatedAt });
  }

  async setActive(roomId: string, person: string, active: boolean) {
    await this.surviving(() => this.phone.actions.setActive(roomId, person, active));
    const at = this.room({ roomId }).people.get(person)!.activeUpdatedAt;
    this.model.switches.push({ person, at, day: TODAY, active });
  }

  async remove(roomId: string, person: string) {
    await this.surviving(() => this.phone.actions.deleteParticipant(roomId, person));
    this.model.removals.push({ person, at: this.room({ roomId }).people.get(person)!.deletedAt! });
  }

  knowsRoom(roomId: string) {
    return this.phone.store.view.rooms().some(({ id }) => id === roomId);
  }

  /** Nobody needs telling about a day that has gone. */
  forgetDaysThatAreGone() {
    for (const [mark, key] of this.seen)
      if (!this.room(key).sessions.has(key.date)) this.seen.delete(mark);
  }

  private room({ roomId }: { roomId: string }) {
    return this.phone.store.view.in(roomId);
  }

  private row(day: SessionKey) {
    return this.room(day).sessionRows.get(day.date);
  }

  private hasFounders(day: SessionKey) {
    return this.room(day)
      .participants()
      .some(({ name }) => !name.startsWith('New'));
  }

  private people(day: SessionKey): People {
    const { people } = this.room(day);
    const switches = this.model.switches.filter(({ person, at, active }) =>
      people.get(person)?.activations?.some((each) => each.at === at && each.active === active),
    );
    return { switches, removedAt: (person) => people.get(person)?.deletedAt ?? undefined };
  }

  /** The choices that this phone has seen, and does not know to be taken back. */
  private async standing(key: MarkKey) {
    const history = (await this.phone.day(key)).histories.get(key.participantId);
    return (history ? decisionsIn(history) : [])
      .filter(({ takenBack }) => !takenBack)
      .map((decision) => this.model.choices.get(contentOf(key, decision))!);
  }

  private async standingOn(day: SessionKey) {
    const ids = [...(await this.phone.day(day)).histories.keys()];
    const all = await Promise.all(
      ids.map((participantId) => this.standing({ ...day, participantId })),
    );
    return all.flat();
  }

  private async shown(key: MarkKey) {
    return winner(await this.standing(key), this.people(key));
  }

  private async carryOut({ add = [], takeBack = [] }: Plan, action: () => Promise<unknown>) {
    const changes = await this.surviving(action);
    const written = changes.flatMap(({ entity, row }) =>
      entity === 'mark' ? decisionsIn(row).flatMap((d) => (d.takenBack ? [] : { row, d })) : [],
    );
    const describe = (mark: string, { status, method }: Wanted | Decision) =>
      mark + status + method;
    expect(
      written.map(({ row, d }) => describe(markKeyOf(row), d)).sort(),
      'wrong decisions',
    ).toEqual(add.map((wanted) => describe(wanted.mark, wanted)).sort());
    const wanted = [...add];
    const added = written.map(({ row, d }) => {
      const alike = wanted.filter(
        (each) => describe(each.mark, each) === describe(markKeyOf(row), d),
      );
      const match =
        alike.find(({ rank }) => rank === d.updatedAt) ??
        alike.find(({ rank }) => !rank) ??
        alike[0];
      wanted.splice(wanted.indexOf(match), 1);
      const choice = {
        ...match,
        rank: match.rank ?? d.updatedAt,
        markedAt: d.markedAt,
        takenBack: false,
      };
      const content = contentOf(row, d);
      return this.model.choices.get(content) ?? (this.model.choices.set(content, choice), choice);
    });
    for (const choice of takeBack) choice.takenBack = true;
    for (const { mark } of [...takeBack, ...add.filter(({ rank }) => rank !== '')])
      this.seen.delete(mark);

    for (const { entity, row } of changes) {
      if (entity !== 'session') continue;
      const day = sessionKeyOf(row);
      if (row.status === 'finished') this.model.finishes.push({ day, at: row.updatedAt });
      else if (row.deletedAt) this.model.deletions.push({ day, at: row.deletedAt });
    }
    return { changes, added };
  }

  private async changeMark(
    key: MarkKey,
    plan: Plan,
    action: () => Promise<MarkChange | null>,
    undoing = false,
    offersUndo = true,
  ) {
    const from = (await this.shown(key))?.status ?? null;
    const quiet =
      this.row(key)?.status !== 'finished' &&
      !(await this.phone.day(key)).corrections.has(key.participantId);
    let change: MarkChange | null = null;
    const { changes, added } = await this.carryOut(plan, async () => (change = await action()));

    const to = (await this.shown(key))?.status ?? null;
    expect((await this.phone.statusOf(key)) ?? null, 'the phone shows another mark').toBe(to);
    const logs = from !== to && !(quiet && (from === null || (undoing && to === null)));
    expect(
      changes.filter(({ entity }) => entity === 'correction').map(({ row }) => row),
      'wrong corrections',
    ).toMatchObject(logs ? [{ from, to }] : []);
    if (change && offersUndo) this.undoable.push({ change, added, removed: plan.takeBack ?? [] });
  }
}
