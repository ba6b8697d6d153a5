import {
  roomIdOf,
  sessionKeyOf,
  stampAfter,
  type Change,
  type SessionKey,
} from '@qr-attendance/rules';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AccountView } from './account-view';
import { checkFormat } from './format';
import { Queue, QUEUE_PREFIX, type PendingOp, type Revision } from './queue';
import { ServerRows } from './server-rows';
import type { DeviceStorage, StorageAccess } from './storage-contract';
import {
  NEVER_SYNCED,
  readSyncRecord,
  SYNC_RECORD_KEY,
  updateSyncRecord,
  type SyncRecord,
} from './sync-record';

// Small enough that even a hundred participants with full notes stay under 1 MB.
const OPS_PER_ENTRY = 100;

export type Device = { storage: DeviceStorage; clock(): number; newId(): string };

/** `view` and `queue` change in place; a new state object says that they did. */
export type LocalState = { view: AccountView; queue: Queue; record: SyncRecord };

/** One account's data on this device. Memory follows the storage and never runs ahead of it. */
export class LocalStore {
  readonly state = createStore<LocalState>(() => ({
    view: new AccountView(),
    queue: new Queue(),
    record: NEVER_SYNCED,
  }));
  /** Called when there is something to send, or something lost to pull again. */
  onSyncNeeded: () => void = () => {};
  private readonly turn = new Mutex();
  private readonly heldDays = new Set<SessionKey[]>();
  private closed = false;
  private reloadWaits = false;

  private constructor(readonly device: Device) {}

  static async open(device: Device): Promise<LocalStore> {
    const store = new LocalStore(device);
    device.storage.tabs?.listen(() => void store.reloadSoon());
    await store.inTurn(() => store.reload());
    return store;
  }

  get view(): AccountView {
    return this.state.getState().view;
  }

  get queue(): Queue {
    return this.state.getState().queue;
  }

  get record(): SyncRecord {
    return this.state.getState().record;
  }

  /** The server's time, as well as this device knows it. */
  now(): number {
    return this.device.clock() + this.record.clockOffset;
  }

  /** Loads days, and keeps them in memory until `release`. */
  holdDays(days: SessionKey[]): { loaded: Promise<void>; release(): void } {
    this.heldDays.add(days);
    return {
      loaded: this.inTurn(() => this.loadDays(days)),
      release: () => this.heldDays.delete(days),
    };
  }

  /** Makes the changes that `decide` gives durable, then visible. No other write comes between. */
  act(decide: (view: AccountView, now: number) => Change[], day?: SessionKey): Promise<Change[]> {
    return this.inTurn(async () => {
      if (day) await this.loadDays([day]);
      const changes = decide(this.view, this.now());
      for (let start = 0; start < changes.length; start += OPS_PER_ENTRY) {
        await this.append(changes.slice(start, start + OPS_PER_ENTRY));
      }
      if (changes.length > 0) this.onSyncNeeded();
      await this.dropOpsOfDeletedRooms(changes);
      return changes;
    });
  }

  /**
   * Stores a pulled page and then its `progress`. False when the stored cursor is no longer
   * `pulledFrom`, because another tab moved it or damage reset it: the pull must go on from there.
   */
  storePage(
    changes: Change[],
    pulledFrom: string | null,
    progress: Partial<SyncRecord>,
  ): Promise<boolean> {
    return this.inTurn(async () => {
      let advanced = false;
      const record = await this.device.storage.exclusive(async (access) => {
        await this.serverRows(access).merge(changes, (key) => this.queue.latestMark(key));
        return updateSyncRecord(access, ({ cursor }) =>
          (advanced = cursor === pulledFrom) ? progress : {},
        );
      });
      if (advanced) {
        for (const change of changes) this.view.add(change);
        this.state.setState({ record });
        await this.dropOpsOfDeletedRooms(changes);
      } else {
        await this.reload();
      }
      if (changes.length > 0) this.announce();
      return advanced;
    });
  }

  /** Changes the sync record without taking up a cursor whose rows this tab has not read. */
  updateRecord(update: (record: SyncRecord) => Partial<SyncRecord>): Promise<void> {
    return this.inTurn(async () => {
      this.state.setState({ record: { ...this.record, ...update(this.record) } });
      await this.device.storage.exclusive((access) => updateSyncRecord(access, update));
    });
  }

  reviseQueue(revision: Revision): Promise<void> {
    return this.inTurn(() => this.revise(revision));
  }

  /** Takes back ops that the server never accepted, and damaged entries by their keys. */
  discard(isDiscarded: (op: PendingOp) => boolean, unreadableKeys: string[] = []): Promise<void> {
    return this.inTurn(async () => {
      await this.device.storage.exclusive((access) => access.removeMany(unreadableKeys));
      await this.revise((op) => (isDiscarded(op) ? null : op));
      await this.reload();
    });
  }

  readServerRows(): Promise<Change[]> {
    return this.inTurn(() =>
      this.device.storage.exclusive((access) => this.serverRows(access).readEverything()),
    );
  }

  /** Ends all writing. `erase` says what happens to the account's data on this device. */
  close(erase: 'never' | 'unless-ops-wait' | 'always'): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
      this.device.storage.tabs?.close();
      if (erase === 'never') return;
      await this.device.storage.exclusive(async (access) => {
        if (erase === 'unless-ops-wait' && (await access.keys(QUEUE_PREFIX)).length > 0) return;
        // Without its cursor, a half-erased store is simply pulled again.
        await access.removeMany([SYNC_RECORD_KEY]);
        await access.removeMany(await access.keys(''));
      });
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.turn.runExclusive(() => {
      if (this.closed) throw new Error('This account has been signed out');
      return work();
    });
  }

  private announce(): void {
    this.device.storage.tabs?.announce();
  }

  private serverRows(access: StorageAccess): ServerRows {
    return new ServerRows(access, () => {
      this.state.setState({ record: { ...this.record, cursor: null } });
      this.onSyncNeeded();
    });
  }

  private async append(changes: Change[]): Promise<void> {
    const createdAt = stampAfter(this.now());
    const triesBefore = this.record.failedTries;
    const ops = changes.map((change) => ({
      id: this.device.newId(),
      change,
      createdAt,
      triesBefore,
    }));
    this.queue.apply(
      await this.device.storage.exclusive((access) => this.queue.append(access, ops), {
        flush: true,
      }),
    );
    for (const change of changes) this.view.add(change);
    this.state.setState({});
    this.announce();
  }

  private async revise(revision: Revision): Promise<void> {
    const revised = await this.device.storage.exclusive((access) =>
      this.queue.revise(access, revision),
    );
    if (revised.size === 0) return;
    this.queue.apply(revised);
    this.state.setState({});
    this.announce();
  }

  private async dropOpsOfDeletedRooms(changes: Change[]): Promise<void> {
    if (!changes.some(isRoomDeletion)) return;
    await this.revise((op) =>
      this.view.isDeleted(roomIdOf(op.change)) && !isRoomDeletion(op.change) ? null : op,
    );
  }

  private async loadDays(wanted: SessionKey[]): Promise<void> {
    const days = wanted.filter((day) => !this.view.day(day));
    if (days.length === 0) return;
    const rows = await this.device.storage.exclusive((access) =>
      this.serverRows(access).readDays(days),
    );
    fill(this.view, days, rows, this.queue);
    this.state.setState({});
  }

  private async reloadSoon(): Promise<void> {
    if (this.reloadWaits) return;
    this.reloadWaits = true;
    // If this fails, the next page of a pull finds the cursor moved and reloads.
    await this.inTurn(() => {
      this.reloadWaits = false;
      return this.reload();
    }).catch(() => {});
  }

  private async reload(): Promise<void> {
    const days = [
      ...new Map([...this.heldDays].flat().map((day) => [sessionKeyOf(day), day])).values(),
    ];
    const { rows, queue, record } = await this.device.storage.exclusive(async (access) => {
      await checkFormat(access);
      const stored = this.serverRows(access);
      return {
        rows: (await stored.readRosters()).concat(await stored.readDays(days)),
        queue: await Queue.read(access),
        record: await readSyncRecord(access),
      };
    });
    const view = new AccountView();
    fill(view, days, rows, queue);
    this.state.setState({ view, queue, record });
    await this.dropOpsOfDeletedRooms(rows.concat(queue.ops().map((op) => op.change)));
  }
}

export function isRoomDeletion(change: Change): boolean {
  return change.entity === 'room' && change.row.deletedAt !== null;
}

function fill(view: AccountView, days: SessionKey[], rows: Change[], queue: Queue): void {
  for (const day of days) view.startDay(day);
  for (const change of rows) view.add(change);
  for (const { change } of queue.ops()) view.add(change);
}
