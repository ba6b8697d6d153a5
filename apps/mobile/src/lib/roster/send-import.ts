import { importReply, type ImportReply, type ImportRequest } from '@qr-attendance/rules';

import type { Workspace } from '../workspace/workspace';
import { CallError, NO_CONNECTION } from '../api/call-error';
import { newId } from '../device/random';
import type { Entry } from './entries';
import { previewOf } from './preview';

export type ImportChoice = { entries: Entry[]; ticks: ReadonlyMap<number, boolean> };

/** Sending the same attempt again adds nobody twice. */
export type ImportAttempt = { request: ImportRequest; skippedHere: number };

/** Syncs first: the room may still be in the queue, and duplicates are judged on all its people. */
export async function prepareImport(
  { sync, store }: Workspace,
  roomId: string,
  { entries, ticks }: ImportChoice,
): Promise<ImportAttempt> {
  if (!(await sync.now())) throw new CallError('no_connection', NO_CONNECTION);
  const { toAdd, skipped } = previewOf(entries, store.view.in(roomId).participants(), ticks);
  return { request: { id: newId(), roomId, rows: toAdd }, skippedHere: skipped };
}

/** Ends with a pull, so that the new people can be printed and scanned offline straight away. */
export async function sendImport(
  { sync, call }: Workspace,
  { request, skippedHere }: ImportAttempt,
): Promise<ImportReply> {
  const { added, skipped } = await call({ path: '/import', body: request, reply: importReply });
  await sync.now();
  return { added, skipped: skipped + skippedHere };
}
