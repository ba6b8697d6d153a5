import { stampAfter, type Change, type MarkKey, type SessionKey } from '@qr-attendance/rules';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AccountView } from './account-view';
import { alertKey, stillHolds, type Alert } from './alerts';
import {
  addDays,
  daysAlwaysLoaded,
  daysNotLoaded,
  emptyState,
  readState,
  withoutDeletedRooms,
  type LocalState,
} from './local-state';
import { PageWatch } from './page-watch';
import { QUEUE_PREFIX, type OpRewrite, type PendingOp, type Queue } from './queue';
import { ServerRows } from './server-rows';
import type { DeviceStorage, StorageAccess } from './storage';
import {
  readSyncRecord,
  SYNC_RECORD_KEY,
  updateSyncRecord,
  writeSyncRecord,
  type SyncRecord,
} from './sync-record';

export type Device = { storage: DeviceStorage; clock(): number; newId(): string };

/** One reply of the server: its rows, the ops that it accepted, and where that leaves the pull. */
export type Page = {
  pulledFrom: string | null;
  pulled: Change[];
  accepted: PendingOp[];
  progress: Partial<SyncRecord>;
};

/** One account's data on this device. Memory follows the storage and never runs ahead of it. */
export class LocalStore {
  readonly state = createStore<LocalState>(emptyState);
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

  /** Without opening the store, which would write to it. */
  static erase(device: Device): Promise<void> {
    return new LocalStore(device).close('always');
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

  get alerts(): Alert[] {
    return this.state.getState().alerts;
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

  /**
   * Makes the changes that `decide` gives durable, all or none, and then visible. No other write
   * comes between, and `days` are in memory.
   */
  act(decide: (view: AccountView, now: number) => Change[], ...days: SessionKey[]): Promise<void> {
    return this.inTurn(async () => {
      await this.loadDays(days);
      const changes = decide(this.view, this.now());
      if (changes.length === 0) return;
      const waiting = { createdAt: stampAfter(this.now()), triesBefore: this.record.failedTries };
      const ops = changes.map((change) => ({ id: this.device.newId(), change, ...waiting }));
      const { storage } = this.device;
      this.queue.apply(
        await storage.exclusive((access) => this.queue.append(access, ops), { flush: true }),
      );
      for (const change of changes) this.view.add(change);
      this.publish();
      this.onSyncNeeded();
      // The action is saved, whatever becomes of this.
      await this.tidy().catch(() => {});
    });
  }

  noteSeen(key: MarkKey): Promise<void> {
    return this.inTurn(() => this.withServerRows((stored) => stored.noteSeen(key)));
  }

  /**
   * Stores a page's rows, then its progress, and then removes the ops that it accepted. False, with
   * nothing stored, if another tab has moved the cursor or damage has reset it: the pull must go on
   * from there.
   */
  storePage({ pulledFrom, pulled, accepted, progress }: Page): Promise<boolean> {
    return this.inTurn(async () => {
      const own = accepted.map(({ change }) => change);
      const done = new Set(accepted.map(({ id }) => id));
      const unlessRoomIsGone = withoutDeletedRooms(pulled.concat(own));
      const watch = new PageWatch(this.view, this.queue, this.record.lastSyncedAt !== null);
      const outcome = await this.withServerRows(async (stored, access) => {
        const before = await readSyncRecord(access);
        if (before.cursor !== pulledFrom) return null;
        const wentBack = await stored.storePage(pulled, own, watch);
        // Damage found on the way has reset the cursor, and it must stay so.
        const record = { ...before, ...progress };
        if (!stored.damaged) await writeSyncRecord(access, record);
        const rewritten = await this.queue.rewrite(access, (op) =>
          done.has(op.id) ? null : unlessRoomIsGone(op),
        );
        return { wentBack, record, rewritten, whole: !stored.damaged };
      });
      if (!outcome?.whole || outcome.wentBack) {
        await this.reload();
      } else {
        this.queue.apply(outcome.rewritten);
        for (const change of pulled) this.view.add(change);
        const alerts = new Map([...this.alerts, ...watch.alerts].map((a) => [alertKey(a), a]));
        const news = watch.alerts.length > 0 && { alerts: [...alerts.values()] };
        await this.tidy({ record: outcome.record, ...news });
      }
      if (pulled.length + accepted.length > 0) this.device.storage.tabs?.announce();
      return Boolean(outcome?.whole);
    });
  }

  /** Changes the sync record without taking up a cursor whose rows this tab has not read. */
  updateRecord(update: (record: SyncRecord) => Partial<SyncRecord>): Promise<void> {
    return this.inTurn(async () => {
      this.state.setState({ record: { ...this.record, ...update(this.record) } });
      await this.device.storage.exclusive((access) => updateSyncRecord(access, update));
    });
  }

  rewriteQueue(rewrite: OpRewrite): Promise<void> {
    return this.inTurn(() => this.rewrite(rewrite));
  }

  /** Takes back ops that the server never accepted, and damaged entries by their keys. */
  discard(isDiscarded: (op: PendingOp) => boolean, unreadableKeys: string[] = []): Promise<void> {
    return this.inTurn(async () => {
      await this.device.storage.exclusive((access) => access.removeMany(unreadableKeys));
      await this.rewrite((op) => (isDiscarded(op) ? null : op));
      await this.reload();
      this.onSyncNeeded();
    });
  }

  dismiss(alerts: Alert[]): Promise<void> {
    return this.inTurn(async () => {
      this.state.setState({ alerts: await this.alertsWithout(alerts, this.alerts) });
      this.device.storage.tabs?.announce();
      this.onSyncNeeded();
    });
  }

  /** All of them, or without the marks and corrections. */
  readServerRows(which: 'readEverything' | 'readRosters' = 'readEverything'): Promise<Change[]> {
    return this.inTurn(() => this.withServerRows((stored) => stored[which]()));
  }

  /** For notes kept beside the rows. One that came after closing would outlast the erasure. */
  async withStorage<T>(work: (access: StorageAccess) => Promise<T>): Promise<T> {
    this.refuseIfClosed();
    return this.device.storage.exclusive(work);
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

  private refuseIfClosed(): void {
    if (this.closed) throw new Error('This account has been signed out');
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.turn.runExclusive(() => {
      this.refuseIfClosed();
      return work();
    });
  }

  private publish(): void {
    this.state.setState({});
    this.device.storage.tabs?.announce();
  }

  private withServerRows<T>(
    work: (stored: ServerRows, access: StorageAccess) => Promise<T>,
  ): Promise<T> {
    const onDamage = (): void => {
      this.state.setState({ record: { ...this.record, cursor: null } });
      this.onSyncNeeded();
    };
    return this.device.storage.exclusive((access) =>
      work(new ServerRows(access, onDamage), access),
    );
  }

  private async rewrite(rewrite: OpRewrite): Promise<void> {
    const rewritten = await this.device.storage.exclusive((access) =>
      this.queue.rewrite(access, rewrite),
    );
    if (rewritten.size === 0) return;
    this.queue.apply(rewritten);
    this.publish();
  }

  private async loadDays(wanted: SessionKey[]): Promise<void> {
    const days = daysNotLoaded(this.view, wanted);
    if (days.length === 0) return;
    const rows = await this.withServerRows((stored) => stored.readDays(days));
    addDays(this.state.getState(), days, rows);
    this.state.setState({});
  }

  /** Shows `news` with the days that it needs, and without the alerts that no longer hold. */
  private async tidy(news?: Partial<LocalState>): Promise<void> {
    if (news) this.state.setState(news);
    await this.loadDays(daysAlwaysLoaded(this.state.getState()));
    const { view, queue, record, alerts } = this.state.getState();
    // Partway through a pull, a later page may yet bring an alert's day back.
    const moot = record.partway ? [] : alerts.filter((each) => !stillHolds(each, view, queue));
    if (moot.length > 0) this.state.setState({ alerts: await this.alertsWithout(moot, alerts) });
  }

  private async alertsWithout(removed: Alert[], alerts: Alert[]): Promise<Alert[]> {
    const keys = new Set(removed.map(alertKey));
    await this.device.storage.exclusive((access) => access.removeMany([...keys]));
    return alerts.filter((each) => !keys.has(alertKey(each)));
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
    const held = [...this.heldDays].flat();
    await this.tidy(await this.withServerRows((stored, access) => readState(access, stored, held)));
  }
}
