import type * as z from 'zod';

/** The stored value, or null when it is missing or damaged. */
export function readStored<T>(schema: z.ZodType<T>, value: string | null): T | null {
  try {
    return value === null ? null : schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}
