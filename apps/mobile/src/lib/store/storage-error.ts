/** Why the device could not store something, in the organizer's words. */
export function describeStorageError(error: unknown): string {
  const { name, message } = error instanceof Error ? error : new Error(String(error));
  return /quota|\bfull\b|space/i.test(`${name} ${message}`)
    ? 'This device’s storage is full. Free some space and try again.'
    : message;
}
