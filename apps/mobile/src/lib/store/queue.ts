import {
  correctionRow,
  markKeyOf,
  markRow,
  mergeMark,
  participantRow,
  roomRow,
  sessionRow,
  type Mark,
} from '@qr-attendance/rules';
import * as z from 'zod';

import type { StorageAccess } from './storage-contract';
import { readStored } from './stored-json';

export const QUEUE_PREFIX = 'queue/';

const pendingOp = z.object({
  id: z.string(),
  change: z.discriminatedUnion('entity', [
    z.object({ entity: z.literal('room'), row: roomRow }),
    z.object({ entity: z.literal('participant'), row: participantRow }),
    z.object({ entity: z.literal('session'), row: sessionRow }),
    z.object({ entity: z.literal('mark'), row: markRow }),
    z.object({ entity: z.literal('correction'), row: correctionRow }),
  ]),
  createdAt: z.string(),
  triesBefore: z.number(),
  /** Set while the op waits for Retry. */
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});
const storedEntry = z.array(pendingOp);

export type PendingOp = z.output<typeof pendingOp>;
/** The op as it should be stored, or null to remove it. */
export type Revision = (op: PendingOp) => PendingOp | null;
/** Stored values by key; an empty one has been removed. */
export type Entries = Map<string, PendingOp[]>;

/**
 * The write-ahead log. Each action is one stored value under a key of its own, so appending costs
 * the same however much waits, and two tabs never write to the same key.
 */
export class Queue {
  size = 0;
  refusedCount = 0;
  /** Keys of damaged entries. They are left in place until the organizer discards them. */
  readonly unreadable: string[] = [];
  private readonly entries: Entries = new Map();
  private readonly marks = new Map<string, Mark[]>();
  private lastNumber = 0;
  private listed?: PendingOp[];

  static async read(access: StorageAccess): Promise<Queue> {
    const queue = new Queue();
    const keys = (await access.keys(QUEUE_PREFIX)).sort();
    const values = await access.getMany(keys);
    keys.forEach((key, position) => {
      const ops = readStored(storedEntry, values[position]);
      if (ops) queue.set(key, ops);
      else queue.unreadable.push(key);
    });
    queue.lastNumber = parseInt(keys.at(-1)?.slice(QUEUE_PREFIX.length) ?? '', 10) || 0;
    return queue;
  }

  /** How many different marks wait. */
  get markCount(): number {
    return this.marks.size;
  }

  ops(): PendingOp[] {
    return (this.listed ??= [...this.entries.values()].flat());
  }

  oldest(): PendingOp | undefined {
    return this.entries.values().next().value?.[0];
  }

  latestMark(markKey: string): Mark | undefined {
    return this.marks.get(markKey)?.reduce(mergeMark);
  }

  /** Stores one entry. Pass the result to `apply` once the storage has committed. */
  async append(access: StorageAccess, ops: PendingOp[]): Promise<Entries> {
    const key = `${QUEUE_PREFIX}${String(++this.lastNumber).padStart(12, '0')}-${ops[0].id}`;
    await access.setMany([[key, JSON.stringify(ops)]]);
    return new Map([[key, ops]]);
  }

  /** Changes or removes stored ops. Pass the result to `apply` once the storage has committed. */
  async revise(access: StorageAccess, revision: Revision): Promise<Entries> {
    const revised: Entries = new Map();
    const kept: string[] = [];
    for (const [key, ops] of this.entries) {
      const next = ops.map(revision);
      if (next.every((op) => op === null)) revised.set(key, []);
      else if (next.some((op, position) => op !== ops[position])) kept.push(key);
    }
    const emptied = [...revised.keys()];
    // Start from what is stored: another tab may have sent part of the entry.
    const stored = await access.getMany(kept);
    kept.forEach((key, position) => {
      const ops =
        readStored(storedEntry, stored[position]) ?? (stored[position] && this.entries.get(key));
      const next = (ops || []).flatMap((op) => revision(op) ?? []);
      revised.set(key, next);
      if (next.length === 0) emptied.push(key);
    });
    await access.setMany(
      [...revised]
        .filter(([, ops]) => ops.length > 0)
        .map(([key, ops]) => [key, JSON.stringify(ops)]),
    );
    await access.removeMany(emptied);
    return revised;
  }

  apply(entries: Entries): void {
    for (const [key, ops] of entries) this.set(key, ops);
  }

  private set(key: string, ops: PendingOp[]): void {
    for (const op of this.entries.get(key) ?? []) this.count(op, -1);
    for (const op of ops) this.count(op, 1);
    if (ops.length > 0) this.entries.set(key, ops);
    else this.entries.delete(key);
    this.listed = undefined;
  }

  private count({ change, refusal }: PendingOp, step: 1 | -1): void {
    this.size += step;
    if (refusal) this.refusedCount += step;
    if (change.entity !== 'mark') return;
    const key = markKeyOf(change.row);
    const before = this.marks.get(key) ?? [];
    const after = step > 0 ? [...before, change.row] : before.filter((mark) => mark !== change.row);
    if (after.length > 0) this.marks.set(key, after);
    else this.marks.delete(key);
  }
}
