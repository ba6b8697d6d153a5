import { limits } from '@qr-attendance/rules';

// A third of the timeout, which is also the longest that a new scan should wait for its turn.
const TARGET_MS = 5000;
const FIRST_PAGE_ROWS = 100;
const FEWEST_ROWS = 10;
const MOST_GROWTH = 8;

/** How much one request carries, so that each fits the link that there is. */
export class Pace {
  ops: number = limits.opsPerCall;
  rows = FIRST_PAGE_ROWS;

  /** The link may have changed since the last run. */
  startRun(): void {
    this.rows = Math.min(this.rows, FIRST_PAGE_ROWS);
  }

  answeredIn(ms: number, { fullBatch, fullPage }: { fullBatch: boolean; fullPage: boolean }): void {
    const room = Math.min(MOST_GROWTH, TARGET_MS / Math.max(ms, 1));
    const scaled = (size: number, least: number, most: number): number =>
      Math.max(least, Math.min(most, Math.ceil(size * room)));
    if (fullBatch) this.ops = scaled(this.ops, this.ops, limits.opsPerCall);
    // Where every request is slow whatever its size, smaller pages would only add requests.
    const least = Math.min(this.rows, FIRST_PAGE_ROWS / 2);
    if (fullPage || this.rows < FIRST_PAGE_ROWS)
      this.rows = scaled(this.rows, least, limits.rowsPerPage);
  }

  tooLarge(sentOps: number): void {
    if (sentOps > 0) this.ops = Math.ceil(sentOps / 4);
    this.rows = Math.max(FEWEST_ROWS, Math.ceil(this.rows / 4));
  }
}
