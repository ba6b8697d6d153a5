import { createStore } from 'zustand/vanilla';

import { CallError } from '../api/call-error';
import type { LocalStore } from '../store/local-store';
import { describeStorageError } from '../store/storage';
import { OP_FAILED, type SyncClient } from './sync-client';

const WATCHED_POLL_MS = 2000;
const IDLE_POLL_MS = 30_000;
const LONGEST_BACKOFF_MS = 20_000;

export type Link = {
  /** Any network at all: the server may be on a LAN without internet. */
  connected: boolean;
  foreground: boolean;
  signedIn: boolean;
};

export type SyncActivity = Link & { pullProgress: number | null };

/** Decides when to sync, one run at a time. */
export class SyncScheduler {
  readonly activity = createStore<SyncActivity>(() => ({
    connected: false,
    foreground: false,
    signedIn: false,
    pullProgress: null,
  }));
  private running?: Promise<boolean>;
  private following?: Promise<boolean>;
  private abort?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;
  private failuresInARow = 0;
  private askedToWaitMs = 0;
  private watchers = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly client: SyncClient,
  ) {
    client.onProgress = (pullProgress) => this.activity.setState({ pullProgress });
    // A write does not cut a back-off short, or every scan on a dead Wi-Fi would count as a try.
    store.onSyncNeeded = () => {
      if (this.failuresInARow === 0) setTimeout(() => void this.now());
    };
  }

  /** News of a connection, of the foreground or of a token starts a run at once. */
  setLink(link: Partial<Link>): void {
    this.activity.setState(link);
    if (!Object.values(link).includes(true)) return;
    this.failuresInARow = 0;
    void this.now();
  }

  /** Polls quickly until the returned function is called. */
  watchClosely(): () => void {
    this.watchers++;
    this.store.onSyncNeeded();
    return () => void this.watchers--;
  }

  /** A run that starts no earlier than this call. True if it left the device up to date. */
  now(): Promise<boolean> {
    if (!this.running)
      return (this.running = this.attempt().finally(() => (this.running = undefined)));
    return (this.following ??= this.running.then(() => {
      this.following = undefined;
      return this.now();
    }));
  }

  /** The organizer's Retry. It gives up on a request that hangs, rather than waiting behind it. */
  retry(): Promise<boolean> {
    this.abort?.abort();
    this.failuresInARow = 0;
    return this.now();
  }

  stop(): void {
    this.activity.setState({ signedIn: false });
    clearTimeout(this.timer);
  }

  private async attempt(): Promise<boolean> {
    clearTimeout(this.timer);
    const { connected, signedIn } = this.activity.getState();
    if (!connected || !signedIn) return false;
    const { signal } = (this.abort = new AbortController());
    try {
      await this.client.run(signal);
      this.failuresInARow = 0;
      return true;
    } catch (error) {
      if (!signal.aborted) await this.countFailure(error);
      return false;
    } finally {
      this.poll();
    }
  }

  private async countFailure(error: unknown): Promise<void> {
    const { connected, signedIn } = this.activity.getState();
    if (!connected || !signedIn) return;
    // One op that fails is no reason to hold the next scan back.
    this.failuresInARow = error === OP_FAILED ? 0 : this.failuresInARow + 1;
    this.askedToWaitMs =
      1000 * ((error instanceof CallError && error.reply?.retryAfterSeconds) || 0);
    const failedHere = !(error instanceof CallError);
    const lastError = failedHere ? describeStorageError(error) : error.message;
    // When the storage itself is what failed, the count in memory has to do.
    await this.store
      .updateRecord(({ failedTries }) => ({ failedTries: failedTries + 1, lastError, failedHere }))
      .catch(() => {});
  }

  private delay(): number {
    if (this.failuresInARow === 0) return this.watchers > 0 ? WATCHED_POLL_MS : IDLE_POLL_MS;
    const ceiling = Math.min(LONGEST_BACKOFF_MS, 500 * 2 ** this.failuresInARow);
    return Math.max(ceiling * (0.5 + Math.random() / 2), this.askedToWaitMs);
  }

  private poll(): void {
    const { foreground, signedIn } = this.activity.getState();
    const { size, refusedCount } = this.store.queue;
    if (signedIn && (foreground || size > refusedCount))
      this.timer = setTimeout(() => void this.now(), this.delay());
  }
}
