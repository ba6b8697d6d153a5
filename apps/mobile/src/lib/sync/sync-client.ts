import {
  isRoomDeletion,
  PROTOCOL,
  syncReply,
  toOp,
  type SyncReply,
  type SyncRequest,
} from '@qr-attendance/rules';

import { CallError, notOurServer } from '../api/call-error';
import { TIMEOUT_MS, type Call } from '../api/request';
import type { LocalStore } from '../store/local-store';
import type { PendingOp } from '../store/queue';
import { changesIn } from '../store/server-rows';
import { sendableOps, Suspects } from './next-batch';
import { Pace } from './pace';
import { liftRefusals, noteRefusals } from './refusals';
import { resendWhatServerLacks } from './resend';

export type Caller = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** A reply, with the ops and cursor that were sent and what it showed of this device's clock. */
export type Answer = {
  reply: SyncReply;
  batch: PendingOp[];
  cursor: string | null;
  clock: { clockOffset?: number };
};

/** Thrown at the end of a run in which the server took all but a few ops, and failed on those. */
export const OP_FAILED = new CallError('op_failed', 'The server failed to store this');

// More than this in one run, and it is the server that is at fault.
const MOST_FAILING_OPS = 3;

/** Speaks `POST /sync` for one store. When to do so is the scheduler's business. */
export class SyncClient {
  /** Between 0 and 1 while a pull has more pages to come, and null once it has none. */
  onProgress: (share: number | null) => void = () => {};
  private readonly pace = new Pace();
  private readonly suspects = new Suspects();
  private signal?: AbortSignal;
  private pulledRows = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly call: Caller,
  ) {}

  /** Sends and pulls until nothing is left. Throws at the first try that fails. */
  async run(signal?: AbortSignal): Promise<void> {
    this.signal = signal;
    this.pace.startRun();
    this.suspects.startRun();
    let answer: Answer | null = await this.ask();
    while (answer) answer = await this.keep(answer);
    if (this.suspects.failures > 0) throw OP_FAILED;
    if (this.store.record.lastError) await this.store.updateRecord(() => ({ lastError: null }));
  }

  /** One request. If the server fails on the batch but not without it, an op is under suspicion. */
  async ask(batch = this.nextBatch(), cursor = this.store.record.cursor): Promise<Answer> {
    try {
      return await this.exchange(batch, cursor);
    } catch (error) {
      const failed = error instanceof CallError && error.reply?.status === 500;
      if (!failed || batch.length === 0 || this.suspects.failures >= MOST_FAILING_OPS) throw error;
      const answer = await this.exchange([], cursor);
      this.suspects.failed(batch);
      return answer;
    }
  }

  /** Stores an answer. Gives the next one, or null when nothing is left to send or pull. */
  async keep(answer: Answer): Promise<Answer | null> {
    const { reply, batch } = answer;
    const { cursor, generation } = this.store.record;
    if (generation !== null && reply.generation !== generation) {
      const pull = async (from: string): Promise<SyncReply> =>
        (await this.exchange([], from)).reply;
      // Deletions that the server had accepted before need no second look.
      const afterPull = !this.store.queue.ops().some(({ change }) => isRoomDeletion(change));
      await resendWhatServerLacks(this.store, reply, pull);
      return this.ask(this.nextBatch({ afterPull }));
    }
    await noteRefusals(this.store, reply.results);

    const following = this.nextBatch({ without: batch });
    if (answer.cursor === cursor && (reply.more || following.length > 0)) {
      // The server works on the next request while this page is stored.
      const [stored, next] = [this.storePage(answer), this.ask(following, reply.cursor)];
      await Promise.allSettled([stored, next]);
      return stored.then(() => next);
    }
    if (!(await this.storePage(answer))) return this.ask();
    const last = this.nextBatch({ afterPull: true });
    return last.length > 0 ? this.ask(last) : null;
  }

  private nextBatch({ afterPull = false, without = [] as PendingOp[] } = {}): PendingOp[] {
    const sent = new Set(without.map(({ id }) => id));
    const ops = sendableOps(this.store.state.getState(), afterPull);
    return this.suspects.pick(
      ops.filter(({ id }) => !sent.has(id)),
      this.pace.ops,
    );
  }

  /** True when the device now holds every row. */
  private async storePage({ reply, batch, cursor, clock }: Answer): Promise<boolean> {
    const pulled = changesIn(reply.changes);
    const accepted = batch.filter((_, index) => reply.results[index].status === 200);
    const progress = {
      cursor: reply.cursor,
      generation: reply.generation,
      partway: reply.more,
      // While an op keeps failing, its reason stays in view.
      ...(this.store.record.lastError !== OP_FAILED.message && { lastError: null }),
      ...clock,
      ...(!reply.more && { lastSyncedAt: reply.serverTime }),
    };
    const stored = await this.store.storePage({ pulledFrom: cursor, pulled, accepted, progress });
    this.pulledRows = reply.more ? this.pulledRows + pulled.length : 0;
    this.onProgress(reply.more ? this.pulledRows / (this.pulledRows + reply.remaining) : null);

    // What was refused may have waited for a room's place, or for a suspect.
    const freed = stored && pulled.some(isRoomDeletion);
    if (this.suspects.accepted(accepted) || freed) await liftRefusals(this.store);
    return stored && !reply.more;
  }

  private async exchange(batch: PendingOp[], cursor: string | null): Promise<Answer> {
    const ops = batch.map(({ id, change }) => toOp(id, change));
    const sentAt = this.store.device.clock();
    const pageRows = this.pace.rows;
    const reply = await this.send({ ops, cursor, protocol: PROTOCOL, pageRows, echoMarks: false });
    if (reply.results.length !== ops.length) throw notOurServer();
    const receivedAt = this.store.device.clock();
    const took = Math.abs(receivedAt - sentAt);
    this.pace.answeredIn(took, { fullBatch: ops.length >= this.pace.ops, fullPage: reply.more });
    // A reply that waited for a suspended app says nothing about the clock.
    const clock =
      took <= TIMEOUT_MS ? { clockOffset: Date.parse(reply.serverTime) - receivedAt } : {};
    return { reply, batch, cursor, clock };
  }

  private async send(body: SyncRequest): Promise<SyncReply> {
    try {
      return await this.call({ path: '/sync', body, reply: syncReply, signal: this.signal });
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      if (error.code === 'room_limit') return syncReply.parse(error.reply?.body);
      if (error.code === 'timeout' || [408, 413].includes(error.reply?.status ?? 0))
        this.pace.tooLarge(body.ops.length);
      throw error;
    }
  }
}
