import type { StorageAccess } from './storage-contract';

const FORMAT_KEY = 'format';
const FORMAT = 1;

/** Stamps a new store with its format, and refuses one that a later release wrote. */
export async function checkFormat(access: StorageAccess): Promise<void> {
  const [stored] = await access.getMany([FORMAT_KEY]);
  if (Number(stored) > FORMAT) {
    throw new Error(
      'This device holds data from a newer version of the app. Update the app to open it.',
    );
  }
  if (stored !== String(FORMAT)) await access.setMany([[FORMAT_KEY, String(FORMAT)]]);
}
