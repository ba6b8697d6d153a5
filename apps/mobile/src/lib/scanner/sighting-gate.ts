const OUT_OF_VIEW_MS = 1500;
// While the app stalls it sees nothing, which must not count as the card having left.
const LONGEST_STEP_MS = 400;
export const GATE_TICK_MS = 100;

/** Lets each code through once, and again only after it has been out of view for a while. */
export class SightingGate {
  private readonly unseenFor = new Map<string, number>();
  private lastTick = performance.now();

  admits(text: string): boolean {
    this.tick();
    const known = this.unseenFor.has(text);
    this.unseenFor.set(text, 0);
    return !known;
  }

  isInView(text: string): boolean {
    return this.unseenFor.has(text);
  }

  /** Call every `GATE_TICK_MS`. */
  tick(): void {
    const now = performance.now();
    const step = Math.min(now - this.lastTick, LONGEST_STEP_MS);
    this.lastTick = now;
    for (const [text, unseen] of this.unseenFor) {
      if (unseen + step >= OUT_OF_VIEW_MS) this.unseenFor.delete(text);
      else this.unseenFor.set(text, unseen + step);
    }
  }
}
