import { limits } from './limits';

const YEAR_MS = 365.25 * 24 * 3_600_000;

/** The stamp of an absence filled in by Finish: it loses to every real decision. */
export const NOBODY_SEEN = '1970-01-01T00:00:00.000Z';

export const earlier = (a: string, b: string): string => (a <= b ? a : b);
export const later = (a: string, b: string): string => (a >= b ? a : b);

/** Orders stamps, days and other plain text, the least first. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** A stamp that beats the one it replaces, even when this device's clock is behind. */
export function stampAfter(now: number, replaced?: string | null): string {
  return new Date(replaced ? Math.max(now, Date.parse(replaced) + 1) : now).toISOString();
}

export function isFarAhead(stamp: string, now: number): boolean {
  return Date.parse(stamp) > now + limits.yearsAhead * YEAR_MS;
}
