import { readCard, type Participant, type SessionKey } from '@qr-attendance/rules';

import type { Workspace } from '../workspace/workspace';
import { describeStorageError } from '../store/storage-error';

// A queue is waiting at the door: a slow server gets no longer than this to name a new card.
const SECOND_LOOK_MS = 2000;

export type ScanResult = {
  tone: 'green' | 'amber' | 'red';
  title: string;
  detail?: string;
  /** Set when the person is now present. */
  participantId?: string;
};

export type ScanMeans = Pick<Workspace, 'store' | 'actions'> & {
  sync: Pick<Workspace['sync'], 'now'>;
};

const UNKNOWN: ScanResult = { tone: 'red', title: 'Unknown code' };

async function findHolder(
  { store, sync }: ScanMeans,
  roomId: string,
  qrToken: string,
): Promise<Participant | undefined> {
  const holder = (): Participant | undefined => store.view.in(roomId).holderOf(qrToken);
  // They may just have been added at the computer.
  if (!holder())
    await Promise.race([sync.now(), new Promise((resolve) => setTimeout(resolve, SECOND_LOOK_MS))]);
  return holder();
}

/** Takes the text of one QR code. Green is only ever returned for a mark that is durable. */
export async function scanCard(
  means: ScanMeans,
  day: SessionKey,
  text: string,
): Promise<ScanResult> {
  const card = readCard(text);
  if (!card) return UNKNOWN;
  if (card.roomId !== day.roomId) return { tone: 'red', title: 'Not in this room' };
  const person = await findHolder(means, card.roomId, card.qrToken);
  if (!person) return UNKNOWN;
  const { id: participantId, name } = person;
  if (!person.active) return { tone: 'red', title: 'Participant inactive', detail: name };
  try {
    const outcome = await means.actions.mark({ ...day, participantId }, 'present', 'scan');
    if (!outcome) return { tone: 'amber', title: 'Already marked', detail: name, participantId };
    const detail = outcome.from === 'absent' ? 'Correction: was absent, now present' : 'Present';
    return { tone: 'green', title: name, detail, participantId };
  } catch (error) {
    return { tone: 'red', title: 'Not saved', detail: `${name}. ${describeStorageError(error)}` };
  }
}
