import { markChange, readCard, type Participant, type SessionKey } from '@qr-attendance/rules';
import * as z from 'zod';

import { describeStorageError } from '../store/storage';
import type { Workspace } from '../workspace/workspace';

// A queue is waiting at the door: a slow server gets no longer than this to name a new card.
export const SECOND_LOOK_MS = 400;

/** What came of one card. It is stored, and so holds no name that a deletion would have to erase. */
export const scanRecord = z.object({
  id: z.string(),
  date: z.string(),
  at: z.string(),
  outcome: z.enum(['marked', 'repeat', 'other room', 'unknown', 'inactive', 'not saved']),
  holder: z.object({ roomId: z.string(), id: z.string() }).optional(),
  change: markChange.optional(),
  reason: z.string().optional(),
});
export type Scan = z.output<typeof scanRecord>;

export type ScanMeans = Pick<Workspace, 'store' | 'actions'> & {
  sync: Pick<Workspace['sync'], 'now'>;
};

/** Whose card this is, in any room that this device knows. */
export function holderOf({ store }: ScanMeans, text: string): Participant | undefined {
  const card = readCard(text);
  const known = card && store.view.rooms().some(({ id }) => id === card.roomId);
  return known ? store.view.in(card.roomId).holderOf(card.qrToken) : undefined;
}

async function judge(
  means: ScanMeans,
  day: SessionKey,
  text: string,
): Promise<Omit<Scan, 'id' | 'date' | 'at'>> {
  const card = readCard(text);
  if (!card) return { outcome: 'unknown' };
  // They may just have been added at the computer.
  if (card.roomId === day.roomId && !holderOf(means, text))
    await Promise.race([means.sync.now(), new Promise((done) => setTimeout(done, SECOND_LOOK_MS))]);
  const person = holderOf(means, text);
  const holder = person && { roomId: person.roomId, id: person.id };
  if (card.roomId !== day.roomId) return { outcome: 'other room', holder };
  if (!person) return { outcome: 'unknown' };
  if (!person.active) return { outcome: 'inactive', holder };
  try {
    const change = await means.actions.mark(
      { ...day, participantId: person.id },
      'present',
      'scan',
    );
    return change ? { outcome: 'marked', holder, change } : { outcome: 'repeat', holder };
  } catch (error) {
    return { outcome: 'not saved', holder, reason: describeStorageError(error) };
  }
}

/** Takes the text of one QR code. "Marked" is only ever said of a mark that is durable. */
export async function scanCard(means: ScanMeans, day: SessionKey, text: string): Promise<Scan> {
  const { store } = means;
  const at = new Date(store.now()).toISOString();
  return { id: store.device.newId(), date: day.date, at, ...(await judge(means, day, text)) };
}
