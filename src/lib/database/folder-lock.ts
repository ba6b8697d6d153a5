import { open } from 'node:fs/promises';
import path from 'node:path';

/**
 * Keeps other processes out of `folder` until the returned function is called. The lock is the
 * kernel's, so it holds while this process is suspended or busy, and ends the moment that it dies.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  // A native module, which a server on PostgreSQL has no need of.
  const { tryLock } = await import('fs-native-extensions');
  // Windows refuses to lock a file that is open only for appending.
  const file = await open(path.join(folder, 'lock'), 'a+');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new Error(`${folder} is in use by another process. Stop it, or set another DATA_DIR.`);
}
