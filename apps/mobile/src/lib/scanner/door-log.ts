import { dayOf, type SessionKey } from '@qr-attendance/rules';
import * as z from 'zod';

import type { LocalStore } from '../store/local-store';
import { readStored } from '../store/storage';
import { scanRecord, type Scan } from './scan-card';
import { isRefusal } from './scan-wording';

/** A roll call that runs past midnight keeps its date, unless it has stood still for this long. */
export const LONG_PAUSE_MS = 3 * 60 * 60 * 1000;
// Of refusals and of the rest, so that a rush of good cards pushes no "Not saved" off the list.
const KEPT_OF_EACH = 20;

const logRecord = z.object({
  date: z.string(),
  /** When the organizer last chose that date or marked someone on it, by the device's clock. */
  activeAt: z.number(),
  /** Newest first. */
  scans: z.array(scanRecord),
});
type LogRecord = z.output<typeof logRecord>;

const EMPTY: LogRecord = { date: '', activeAt: 0, scans: [] };

/** One room's roll call on this device, kept for a reload. No mark depends on it. */
export class DoorLog {
  /** The date to mark where none was asked for. */
  readonly firstDate: string;
  private saving?: Promise<void>;
  private readonly key: string;

  private constructor(
    private readonly store: LocalStore,
    roomId: string,
    private record: LogRecord,
    askedDate: string | undefined,
  ) {
    this.key = keyOf(roomId);
    const now = store.device.clock();
    this.firstDate = dayOf(now);
    if (askedDate) return;
    const ranPastMidnight =
      record.date < this.firstDate &&
      record.date === dayOf(now - LONG_PAUSE_MS) &&
      now - record.activeAt < LONG_PAUSE_MS &&
      store.view.in(roomId).sessions.get(record.date)?.status === 'open';
    if (!ranPastMidnight) return;
    this.firstDate = record.date;
    // Either day may be meant, so it opens as after a long pause, which asks.
    this.save({ activeAt: 0 });
  }

  static async open(store: LocalStore, roomId: string, askedDate?: string): Promise<DoorLog> {
    const [stored] = await store
      .withStorage((access) => access.getMany([keyOf(roomId)]))
      .catch(() => [null]);
    return new DoorLog(store, roomId, readStored(logRecord, stored) ?? EMPTY, askedDate);
  }

  /** For a day that the organizer chose on another screen, so that the scanner does not ask. */
  static async choose(store: LocalStore, { roomId, date }: SessionKey): Promise<void> {
    (await DoorLog.open(store, roomId, date)).noteActivity(date);
  }

  /** Whether marks would now go to a past day that nobody has lately chosen. */
  isStale(date: string): boolean {
    const now = this.store.device.clock();
    const latelyChosen = this.record.date === date && now - this.record.activeAt < LONG_PAUSE_MS;
    return !latelyChosen && date < dayOf(now);
  }

  /** Opening a past day is no choice of it: the address may come from a bookmark or an old tab. */
  enter(date: string): void {
    if (date >= dayOf(this.store.device.clock())) this.noteActivity(date);
  }

  noteActivity(date: string): void {
    this.save({ date, activeAt: this.store.device.clock() });
  }

  scansOn(date: string): Scan[] {
    return this.record.scans.filter((scan) => scan.date === date);
  }

  /** A person has one row a day. A repeat leaves alone the row that can undo their mark. */
  add(scan: Scan, stillHolds: (earlier: Scan) => boolean): void {
    const { scans } = this.record;
    const same = scans.find(
      ({ date, holder }) => date === scan.date && holder && holder.id === scan.holder?.id,
    );
    if (scan.outcome === 'repeat' && same && !isRefusal(same) && stillHolds(same)) return;
    const counts = { refusals: 0, others: 0 };
    const fits = (each: Scan): boolean =>
      ++counts[isRefusal(each) ? 'refusals' : 'others'] <= KEPT_OF_EACH;
    this.save({ scans: [scan, ...scans].filter((each) => each !== same && fits(each)) });
  }

  /** Changes that come while a write waits its turn go with it. A failed one goes with the next. */
  private save(change: Partial<LogRecord>): void {
    this.record = { ...this.record, ...change };
    this.saving ??= this.store
      .withStorage((access) => {
        this.saving = undefined;
        return access.setMany([[this.key, JSON.stringify(this.record)]]);
      })
      .catch(() => (this.saving = undefined));
  }
}

function keyOf(roomId: string): string {
  return `door/${roomId}`;
}
