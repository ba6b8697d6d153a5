import {
  isRoomDeletion,
  markKeyOf,
  roomIdOf,
  storedChange,
  type Mark,
  type MarkKey,
} from '@qr-attendance/rules';
import * as z from 'zod';

import { RoomOps } from './room-ops';
import { readStored, type StorageAccess } from './storage';

export const QUEUE_PREFIX = 'queue/';
// While this key stands, the entries that end in its name are part of an unfinished action.
const DRAFT_PREFIX = `${QUEUE_PREFIX}~draft-`;

// Small enough that even a hundred participants with full notes stay under 1 MB.
const OPS_PER_ENTRY = 100;

const pendingOp = z.object({
  id: z.string(),
  change: storedChange,
  createdAt: z.string(),
  triesBefore: z.number(),
  /** Set while the op waits for Retry. */
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});
const storedEntry = z.array(pendingOp);

export type PendingOp = z.output<typeof pendingOp>;
/** Gives the op as it should be stored, or null to remove it. */
export type OpRewrite = (op: PendingOp) => PendingOp | null;
/** Stored values by key; an empty one has been removed. */
export type Entries = Map<string, PendingOp[]>;

/** Removes what a kill or a full disk left of an action. Gives the keys of the whole ones. */
async function dropDrafts(access: StorageAccess): Promise<string[]> {
  const keys = (await access.keys(QUEUE_PREFIX)).sort();
  const drafts = keys.filter((key) => key.startsWith(DRAFT_PREFIX));
  const isDrafted = (key: string): boolean =>
    drafts.some((draft) => key.endsWith(draft.slice(DRAFT_PREFIX.length)));
  await access.removeMany(keys.filter((key) => isDrafted(key) && !drafts.includes(key)));
  await access.removeMany(drafts);
  return keys.filter((key) => !isDrafted(key));
}

/**
 * The write-ahead log. Each action is stored under keys of its own, so appending costs the same
 * however much waits, and two tabs never write to the same key.
 *
 * The ops of a room whose deletion waits are parked: kept in case the organizer keeps the room
 * after all, but neither counted nor sent.
 */
export class Queue {
  /** Keys of damaged entries. They are left in place until the organizer discards them. */
  readonly unreadable: string[] = [];
  private readonly entries: Entries = new Map();
  private readonly rooms = new Map<string, RoomOps>();
  private lastNumber = 0;
  private listed?: PendingOp[];
  private unparked?: PendingOp[];

  static async read(access: StorageAccess): Promise<Queue> {
    const queue = new Queue();
    const keys = await dropDrafts(access);
    const values = await access.getMany(keys);
    keys.forEach((key, position) => {
      const ops = readStored(storedEntry, values[position]);
      if (ops) queue.set(key, ops);
      else queue.unreadable.push(key);
    });
    queue.lastNumber = parseInt(keys.at(-1)?.slice(QUEUE_PREFIX.length) ?? '', 10) || 0;
    return queue;
  }

  /** How many ops wait. */
  get size(): number {
    return this.total((room) => (room.deletions ? room.deletions : room.size));
  }

  get refusedCount(): number {
    return this.total((room) => (room.deletions ? 0 : room.refused));
  }

  /** How many different marks wait. */
  get markCount(): number {
    return this.total((room) => (room.deletions ? 0 : room.markCount));
  }

  /** How many different rooms, people, sessions and marks wait. */
  get subjectCount(): number {
    return this.total((room) => (room.deletions ? 1 : room.subjects.size));
  }

  /** The parked ones too. */
  ops(): PendingOp[] {
    return (this.listed ??= [...this.entries.values()].flat());
  }

  waiting(): PendingOp[] {
    return (this.unparked ??= this.ops().filter((op) => !this.isParked(op)));
  }

  oldest(): PendingOp | undefined {
    for (const ops of this.entries.values()) {
      const op = ops.find((each) => !this.isParked(each));
      if (op) return op;
    }
    return undefined;
  }

  touchesRoom(roomId: string): boolean {
    return Boolean(this.rooms.get(roomId)?.size);
  }

  deletesRoom(roomId: string): boolean {
    return Boolean(this.rooms.get(roomId)?.deletions);
  }

  /** All that waits for one mark, merged. */
  latestMark(key: MarkKey): Mark | undefined {
    const room = this.rooms.get(key.roomId);
    return room?.markCount ? room.latestMark(markKeyOf(key)) : undefined;
  }

  marksIn(roomId: string): Mark[] {
    return this.rooms.get(roomId)?.latestMarks() ?? [];
  }

  /** Stores one action, whole or not at all. Pass the result to `apply` once it has committed. */
  async append(access: StorageAccess, ops: PendingOp[]): Promise<Entries> {
    const entries: Entries = new Map();
    for (let start = 0; start < ops.length; start += OPS_PER_ENTRY) {
      const key = `${QUEUE_PREFIX}${String(++this.lastNumber).padStart(12, '0')}-${ops[0].id}`;
      entries.set(key, ops.slice(start, start + OPS_PER_ENTRY));
    }
    const draft = entries.size > 1 && DRAFT_PREFIX + ops[0].id;
    if (draft) await access.setMany([[draft, '']]);
    await access.setMany([...entries].map(([key, part]) => [key, JSON.stringify(part)]));
    if (draft) await access.removeMany([draft]);
    return entries;
  }

  /** Changes or removes stored ops. Pass the result to `apply` once the storage has committed. */
  async rewrite(access: StorageAccess, rewrite: OpRewrite): Promise<Entries> {
    const rewritten: Entries = new Map();
    const kept: string[] = [];
    for (const [key, ops] of this.entries) {
      const next = ops.map(rewrite);
      if (next.every((op) => op === null)) rewritten.set(key, []);
      else if (next.some((op, position) => op !== ops[position])) kept.push(key);
    }
    const emptied = [...rewritten.keys()];
    // Start from what is stored: another tab may have sent part of the entry.
    const stored = await access.getMany(kept);
    kept.forEach((key, position) => {
      const ops =
        readStored(storedEntry, stored[position]) ?? (stored[position] && this.entries.get(key));
      const next = (ops || []).flatMap((op) => rewrite(op) ?? []);
      rewritten.set(key, next);
      if (next.length === 0) emptied.push(key);
    });
    await access.setMany(
      [...rewritten]
        .filter(([, ops]) => ops.length > 0)
        .map(([key, ops]) => [key, JSON.stringify(ops)]),
    );
    await access.removeMany(emptied);
    return rewritten;
  }

  apply(entries: Entries): void {
    for (const [key, ops] of entries) this.set(key, ops);
  }

  private isParked({ change }: PendingOp): boolean {
    return this.deletesRoom(roomIdOf(change)) && !isRoomDeletion(change);
  }

  private total(countOf: (room: RoomOps) => number): number {
    let total = 0;
    for (const room of this.rooms.values()) total += countOf(room);
    return total;
  }

  private set(key: string, ops: PendingOp[]): void {
    for (const op of this.entries.get(key) ?? []) this.count(op, -1);
    for (const op of ops) this.count(op, 1);
    if (ops.length > 0) this.entries.set(key, ops);
    else this.entries.delete(key);
    this.listed = this.unparked = undefined;
  }

  private count(op: PendingOp, step: 1 | -1): void {
    const roomId = roomIdOf(op.change);
    if (!this.rooms.has(roomId)) this.rooms.set(roomId, new RoomOps());
    this.rooms.get(roomId)?.count(op, step);
  }
}
