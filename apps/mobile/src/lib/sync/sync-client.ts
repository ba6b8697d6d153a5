import {
  limits,
  mergeIfNew,
  roomIdOf,
  syncReply,
  toOp,
  type Change,
  type SyncReply,
  type SyncRequest,
} from '@qr-attendance/rules';

import { CallError } from '../api/call-error';
import { TIMEOUT_MS, type Call } from '../api/request';
import { isRoomDeletion, type LocalStore } from '../store/local-store';
import type { PendingOp } from '../store/queue';
import { byTable, changesIn } from '../store/server-rows';
import type { AnyRow } from '../store/tables';

export type Caller = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** A reply, with the ops and cursor that were sent and what it showed of this device's clock. */
export type Answer = {
  reply: SyncReply;
  batch: PendingOp[];
  cursor: string | null;
  clock: { clockOffset?: number };
};

/** Deletions free a place for new rooms, and a parent must arrive before what is in it. */
function sendingRank({ change }: PendingOp): number {
  if (change.entity === 'room') return isRoomDeletion(change) ? 0 : 1;
  return change.entity === 'participant' ? 2 : 3;
}

/** Speaks `POST /sync` for one store. When to do so is the scheduler's business. */
export class SyncClient {
  /** Between 0 and 1 while a pull has more pages to come, and null once it has none. */
  onProgress: (share: number | null) => void = () => {};
  private batchSize: number = limits.opsPerCall;
  /** Ids of ops that the server has stored, but whose rows this device may not have pulled yet. */
  private readonly acknowledged = new Set<string>();
  private acknowledgedIn?: string;
  private pulledRows = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly call: Caller,
  ) {}

  /** Sends and pulls until nothing is left. Throws at the first try that fails. */
  async run(): Promise<void> {
    let answer: Answer | null = await this.ask();
    while (answer) answer = await this.keep(answer);
  }

  /** One request, with the next batch of ops. */
  async ask(cursor = this.store.record.cursor): Promise<Answer> {
    const batch = this.sendable()
      .sort((a, b) => sendingRank(a) - sendingRank(b))
      .slice(0, this.batchSize);
    const ops = batch.map(({ id, change }) => toOp(id, change));
    const sentAt = this.store.device.clock();
    const reply = await this.send({ ops, cursor, echoMarks: false });
    const receivedAt = this.store.device.clock();
    // A reply that waited for a suspended app says nothing about the clock.
    const prompt = Math.abs(receivedAt - sentAt) <= TIMEOUT_MS;
    const clock = prompt ? { clockOffset: Date.parse(reply.serverTime) - receivedAt } : {};
    return { reply, batch, cursor, clock };
  }

  /** Stores an answer. Gives the next one, or null when nothing is left to send or pull. */
  async keep(answer: Answer): Promise<Answer | null> {
    const { reply } = answer;
    const { cursor, generation } = this.store.record;
    if (reply.generation !== this.acknowledgedIn) this.acknowledged.clear();
    this.acknowledgedIn = reply.generation;
    if (generation !== null && reply.generation !== generation) {
      await this.resendAfterRestore(reply);
      return this.ask();
    }
    await this.noteResults(reply);

    if (answer.cursor === cursor && (reply.more || this.sendable().length > 0)) {
      // The server works on the next request while this page is stored.
      const [stored, next] = [this.storePage(answer), this.ask(reply.cursor)];
      await Promise.allSettled([stored, next]);
      return stored.then(() => next);
    }
    if (!(await this.storePage(answer)) || this.sendable().length > 0) return this.ask();
    this.batchSize = limits.opsPerCall;
    return null;
  }

  /** True when the device now holds every row, and so the acknowledged ops have been removed. */
  private async storePage({ reply, batch, cursor, clock }: Answer): Promise<boolean> {
    const pulled = changesIn(reply.changes);
    // The server holds these or later ones, and was asked not to send them back.
    const accepted = batch
      .filter(({ id, change }) => change.entity === 'mark' && this.acknowledged.has(id))
      .map(({ change }) => change)
      .filter((change) => !this.store.view.isDeleted(roomIdOf(change)));
    const advanced = await this.store.storePage(pulled.concat(accepted), cursor, {
      cursor: reply.cursor,
      generation: reply.generation,
      lastError: null,
      ...clock,
      ...(!reply.more && { lastSyncedAt: reply.serverTime }),
    });
    this.pulledRows = reply.more ? this.pulledRows + pulled.length : 0;
    this.onProgress(reply.more ? this.pulledRows / (this.pulledRows + reply.remaining) : null);
    if (reply.more || !advanced) return false;

    if (this.acknowledged.size > 0) {
      await this.store.reviseQueue((op) => (this.acknowledged.has(op.id) ? null : op));
      this.acknowledged.clear();
    }
    return true;
  }

  private sendable(): PendingOp[] {
    return this.store.queue.ops().filter((op) => !op.refusal && !this.acknowledged.has(op.id));
  }

  private async send(body: SyncRequest): Promise<SyncReply> {
    const reply = syncReply.refine(({ results }) => results.length === body.ops.length);
    try {
      return await this.call({ path: '/sync', body, reply });
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      if (error.code === 'room_limit') return reply.parse(error.reply?.body);
      if (body.ops.length > 0 && (error.code === 'timeout' || error.reply?.status === 413)) {
        this.batchSize = Math.ceil(body.ops.length / 2);
      }
      throw error;
    }
  }

  private async noteResults({ results }: SyncReply): Promise<void> {
    const refusals = new Map<string, PendingOp['refusal']>();
    for (const { id, status, code = 'invalid', message = 'The server refused this' } of results) {
      if (status === 200) this.acknowledged.add(id);
      else refusals.set(id, { code, message });
    }
    if (refusals.size === 0) return;
    await this.store.reviseQueue((op) =>
      refusals.has(op.id) ? { ...op, refusal: refusals.get(op.id) } : op,
    );
  }

  /**
   * The server was restored from a backup and has answered from the start. Queues the rows that
   * it lacks. The new generation is stored last, so an interruption only means starting over.
   */
  private async resendAfterRestore(first: SyncReply): Promise<void> {
    const onServer = new Map<string, AnyRow>();
    for (let page = first; ; page = await this.send({ ops: [], cursor: page.cursor })) {
      if (page.generation !== first.generation) return;
      for (const { spec, rows } of byTable(changesIn(page.changes))) {
        for (const row of rows) onServer.set(spec.name + spec.keyOf(row), row);
      }
      if (!page.more) break;
    }
    const lacking = byTable(await this.store.readServerRows()).flatMap(({ spec, rows }) =>
      rows
        .filter((row) => mergeIfNew(onServer.get(spec.name + spec.keyOf(row)), row, spec.merge))
        .map((row) => ({ entity: spec.entity, row }) as Change),
    );
    await this.store.act(() => lacking);
    await this.store.updateRecord(() => ({ cursor: null, generation: first.generation }));
  }
}
