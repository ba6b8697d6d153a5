import type { SessionKey } from '@qr-attendance/rules';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DoorLog } from './door-log';
import { ResultBoard } from './result-board';
import { holderOf, scanCard, type Scan, type ScanMeans } from './scan-card';
import { stillHolds } from './scan-wording';
import { GATE_TICK_MS, SightingGate } from './sighting-gate';

export type DoorState = {
  /** On the camera panel, oldest first. */
  results: Scan[];
  /** Newest first. */
  recent: Scan[];
  /** No card is taken until the organizer has said which day is meant. */
  stale: boolean;
  /** A card whose mark was undone has not left the camera's view, and so is not read again. */
  undoneInView: boolean;
};

/** One day's stream of cards. Another day gets another door, which has seen none of them. */
export class Door {
  readonly state: StoreApi<DoorState>;
  private readonly gate = new SightingGate();
  private readonly board = new ResultBoard((scan) => this.signal?.(scan));
  /** What came of each code that is still in view. */
  private readonly outcomes = new Map<string, Scan>();
  private inOrder = Promise.resolve();
  private pauses = 0;
  private signal?: (scan: Scan) => void;

  constructor(
    private readonly means: ScanMeans,
    readonly day: SessionKey,
    private readonly log: DoorLog,
  ) {
    this.state = createStore<DoorState>(() => ({
      results: [],
      recent: log.scansOn(day.date),
      stale: log.isStale(day.date),
      undoneInView: false,
    }));
  }

  /** Runs until the returned function is called. `signal` hears of each result as it is shown. */
  open(signal: (scan: Scan) => void): () => void {
    this.signal = signal;
    this.log.enter(this.day.date);
    const timer = setInterval(() => this.tick(), GATE_TICK_MS);
    return () => {
      this.signal = undefined;
      clearInterval(timer);
    };
  }

  /** Give it every code that the camera sees, as often as it sees it. */
  see(text: string): void {
    if (this.pauses > 0 || this.log.isStale(this.day.date)) {
      // A new card is read when the pause ends, and one that was read before is not.
      if (this.gate.isInView(text)) this.gate.admits(text);
      return;
    }
    const nowKnown = this.outcomes.get(text)?.outcome === 'unknown' && holderOf(this.means, text);
    if (!this.gate.admits(text) && !nowKnown) return;
    this.outcomes.delete(text);
    const scanning = scanCard(this.means, this.day, text);
    // A slow result must not come after that of a later card.
    this.inOrder = this.inOrder.then(async () => this.show(text, await scanning));
  }

  /** Takes no card, as under a dialog, until the returned function is called. */
  pause(): () => void {
    this.pauses++;
    return () => void this.pauses--;
  }

  /** The organizer marked someone, or said that this day is still meant. */
  noteActivity(): void {
    this.log.noteActivity(this.day.date);
    this.publish();
  }

  private show(text: string, scan: Scan): void {
    this.outcomes.set(text, scan);
    this.board.add(scan);
    if (scan.change && this.signal) this.log.noteActivity(this.day.date);
    this.log.add(scan, (earlier) => stillHolds(this.means.store.view, earlier));
    this.publish(this.log.scansOn(this.day.date));
  }

  private tick(): void {
    this.gate.tick();
    this.board.tick();
    for (const text of this.outcomes.keys())
      if (!this.gate.isInView(text)) this.outcomes.delete(text);
    this.publish();
  }

  private publish(recent = this.state.getState().recent): void {
    const { view } = this.means.store;
    const next = {
      results: this.board.shown,
      recent,
      stale: this.log.isStale(this.day.date),
      undoneInView: [...this.outcomes.values()].some((scan) => !stillHolds(view, scan)),
    };
    if (!shallow(next, this.state.getState())) this.state.setState(next);
  }
}
