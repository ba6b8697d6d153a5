import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}

/** Not `randomUUID`, which a page without HTTPS lacks. */
export function newId(): string {
  return v4({ random: randomBytes(16) });
}
