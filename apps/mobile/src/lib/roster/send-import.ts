import { importReply, type ImportReply, type ImportRequest } from '@qr-attendance/rules';

import { CallError, NO_CONNECTION } from '../api/call-error';
import { newId } from '../device/random';
import { OP_FAILED } from '../sync/sync-client';
import type { Workspace } from '../workspace/workspace';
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
  const failure = (await sync.now()) ? null : (store.record.lastError ?? NO_CONNECTION);
  if (failure === NO_CONNECTION) throw new CallError('no_connection', failure);
  if (failure && failure !== OP_FAILED.message) {
    throw new CallError('not_synced', `Nobody was added, because syncing failed: ${failure}`);
  }
  const { toAdd, skipped } = previewOf(entries, store.view.in(roomId).participants(), ticks);
  return { request: { id: newId(), roomId, rows: toAdd }, skippedHere: skipped };
}

/** Until a pull has followed the call, answered or not, the device may lack the new people. */
export async function sendImport(
  { sync, store, call }: Workspace,
  { request, skippedHere }: ImportAttempt,
): Promise<ImportReply> {
  const markIncomplete = (): Promise<void> => store.updateRecord(() => ({ partway: true }));
  await markIncomplete();
  const answer = call({ path: '/import', body: request, reply: importReply });
  // Marked again, since a poll may have ended before the server stored them.
  const pulled = Promise.allSettled([answer])
    .then(markIncomplete)
    .then(
      () => sync.now(),
      () => false,
    );
  const { added, skipped } = await answer;
  await pulled;
  return { added, skipped: skipped + skippedHere };
}
