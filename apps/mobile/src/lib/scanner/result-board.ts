import type { Scan } from './scan-card';

export const SHOWN_MS = 3500;
// A result gives way to the next only after this, so cards that are in view together stand together.
export const LEAST_SHOWN_MS = 600;
const PLACES = 3;

/** The results on the camera panel. Each has its own time, and none is skipped. */
export class ResultBoard {
  /** Oldest first. It keeps its identity until it changes. */
  shown: Scan[] = [];
  private readonly shownAt = new WeakMap<Scan, number>();
  private readonly waiting: Scan[] = [];

  constructor(private readonly onShow: (scan: Scan) => void) {}

  add(scan: Scan): void {
    this.waiting.push(scan);
    this.tick();
  }

  tick(): void {
    const now = performance.now();
    const longest = this.waiting.length > 0 ? LEAST_SHOWN_MS : SHOWN_MS;
    const staying = this.shown.filter((scan) => now - this.shownAt.get(scan)! < longest);
    const entering = this.waiting.splice(0, PLACES - staying.length);
    if (entering.length > 0 || staying.length < this.shown.length)
      this.shown = [...staying, ...entering];
    for (const scan of entering) {
      this.shownAt.set(scan, now);
      this.onShow(scan);
    }
  }
}
