import { closeSync, existsSync, fsyncSync, openSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

// A database is built beside its place and moved there whole: one whose first start was cut short
// never opens again, and PostgreSQL never frees the files of a transaction that was killed.

const draftOf = (folder: string): string => `${folder}.new`;
const formerOf = (folder: string): string => `${folder}.old`;

function flush(file: string, flags: string): void {
  const handle = openSync(file, flags);
  fsyncSync(handle);
  closeSync(handle);
}

/** Undoes a `buildFolder` that was cut short, or finishes one whose draft was already in place. */
export async function tidyFolder(folder: string): Promise<void> {
  const former = formerOf(folder);
  if (!existsSync(folder) && existsSync(former)) await rename(former, folder);
  for (const spare of [draftOf(folder), former]) await rm(spare, { recursive: true, force: true });
}

/** Has `build` fill an empty folder, and then puts that in place of `folder`, durably. */
export async function buildFolder<Result>(
  folder: string,
  build: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = draftOf(folder);
  try {
    await mkdir(draft, { mode: 0o700 });
    const result = await build(draft);
    for (const entry of readdirSync(draft, { recursive: true, withFileTypes: true }))
      if (entry.isFile()) flush(path.join(entry.parentPath, entry.name), 'r+');
    if (existsSync(folder)) await rename(folder, formerOf(folder));
    await rename(draft, folder);
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') flush(path.dirname(folder), 'r');
    return result;
  } finally {
    await tidyFolder(folder);
  }
}
