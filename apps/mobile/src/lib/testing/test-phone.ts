import { randomBytes, randomUUID } from 'node:crypto';

import type { Mark, MarkKey, SessionKey } from '@qr-attendance/rules';

import { CallError, NO_CONNECTION } from '../api/call-error';
import { readAnswer } from '../api/request';
import { Actions } from '../store/actions';
import type { DayView } from '../store/day-view';
import { LocalStore } from '../store/local-store';
import { SyncClient, type Caller } from '../sync/sync-client';
import { MemoryDisk } from './memory-disk';

export type Handler = (request: Request) => Promise<Response>;

/** Calls the routes without a socket, and reads their answers as the app does. */
export function callerOver(handle: Handler, token: string): Caller {
  return async ({ method = 'POST', path, body, reply, signal }) => {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const request = new Request(`http://server.test${path}`, {
      method,
      headers,
      signal,
      body: JSON.stringify(body),
    });
    const response = await handle(request).catch((error: unknown) => {
      throw error instanceof CallError ? error : new CallError('no_connection', NO_CONNECTION);
    });
    const data: unknown = await response.json().catch(() => null);
    return readAnswer(reply, { status: response.status, data, headers: {} });
  };
}

type Parts = { disk?: MemoryDisk; clock?: () => number; newId?: () => string };

/** The app's real store, actions and sync client, on a disk in memory. */
export class TestPhone {
  store!: LocalStore;
  actions!: Actions;
  client!: SyncClient;
  readonly disk: MemoryDisk;

  private constructor(
    private readonly call: Caller,
    private readonly parts: Parts,
  ) {
    this.disk = parts.disk ?? new MemoryDisk();
  }

  static async start(call: Caller, parts: Parts = {}): Promise<TestPhone> {
    const phone = new TestPhone(call, parts);
    await phone.restart();
    return phone;
  }

  /** Forgets everything that is not on the disk. */
  async restart(): Promise<void> {
    const { clock = () => Date.now(), newId = () => randomUUID() } = this.parts;
    await this.store?.close('never').catch(() => {});
    this.disk.writesUntilKill = Infinity;
    this.store = await LocalStore.open({ storage: this.disk.connect(), clock, newId });
    this.actions = new Actions(this.store, randomBytes);
    this.client = new SyncClient(this.store, this.call);
  }

  /** Makes a room with these people, and gives its id and theirs. */
  async createRoom(
    name: string,
    people: string[] = [],
  ): Promise<{ roomId: string; ids: string[] }> {
    const roomId = await this.actions.createRoom({ name, description: null });
    const ids = await Promise.all(
      people.map((person) =>
        this.actions.addParticipant(roomId, { name: person, externalId: null, notes: null }),
      ),
    );
    return { roomId, ids };
  }

  async day(key: SessionKey): Promise<DayView> {
    await this.store.holdDays([key]).loaded;
    return this.store.view.day(key)!;
  }

  async statusOf(key: MarkKey): Promise<Mark['status'] | undefined> {
    return (await this.day(key)).marks.get(key.participantId)?.status;
  }
}
