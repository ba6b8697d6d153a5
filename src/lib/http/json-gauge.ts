import { ApiError } from './api-error';

// The largest real calls, 1,000 ops or 5,000 rows, have under 30,000 values and 4 levels.
const MOST_VALUES = 200_000;
const MOST_LEVELS = 64;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/**
 * Refuses JSON as it arrives, once it holds too much structure. Parsing and checking cost time and
 * memory for each value, and 5 MB has room for millions.
 */
export class JsonGauge {
  private values = 0;
  private level = 0;
  private inString = false;
  private escaped = false;

  measure(chunk: Uint8Array): void {
    let { inString, escaped } = this;
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inString = !inString;
      else if (inString) escaped = byte === BACKSLASH;
      else if (byte === COMMA) this.countValue();
      else if (byte === OPEN_LIST || byte === OPEN_OBJECT) this.descend();
      else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) this.level--;
    }
    Object.assign(this, { inString, escaped });
  }

  private countValue(): void {
    if (++this.values <= MOST_VALUES) return;
    const most = MOST_VALUES.toLocaleString('en-US');
    throw new ApiError(413, 'too_large', `Send at most ${most} JSON values a call`);
  }

  private descend(): void {
    this.countValue();
    if (++this.level > MOST_LEVELS)
      throw new ApiError(400, 'invalid', `body: Nested more than ${MOST_LEVELS} levels deep`);
  }
}
