import { timeSeenFrom } from '@qr-attendance/rules';

import { UPDATE_THE_APP } from '../api/call-error';
import type { LocalState } from '../store/local-state';
import { isComplete } from '../store/sync-record';
import { hasProblem, waitingLabel } from './queue-status';
import type { SyncActivity } from './sync-scheduler';

/** How this device stands with the server, apart from what waits on it. */
export type LinkState = 'signed_out' | 'too_old' | 'offline' | 'failing' | 'loading' | 'synced';

export type SyncStatus = {
  link: LinkState;
  /** `link` in a few words, and in a sentence. */
  brief: string;
  sentence: string;
  /** What went wrong, or what to do. */
  advice?: string;
  /** "3 waiting to sync" */
  waiting: string | null;
  problem: boolean;
  complete: boolean;
};

type Words = Pick<SyncStatus, 'link' | 'brief' | 'sentence' | 'advice'>;

const same = (link: LinkState, words: string, advice?: string): Words => ({
  link,
  brief: words,
  sentence: words,
  advice,
});

/** A notice says the sentence wherever the brief words stand. */
const stopped = (link: LinkState, sentence: string, advice: string): Words => ({
  link,
  brief: 'Not syncing',
  sentence,
  advice,
});

function describeLink({ record }: LocalState, activity: SyncActivity, today: string): Words {
  const { lastError, failedHere, lastSyncedAt } = record;
  const time = lastSyncedAt && timeSeenFrom(today, lastSyncedAt);
  if (!activity.signedIn)
    return stopped(
      'signed_out',
      'Sign in again to sync',
      'Attendance is still saved on this device.',
    );
  if (!activity.connected) return same('offline', 'Offline');
  if (lastError === UPDATE_THE_APP)
    return stopped('too_old', lastError, 'It is too old to read the server. Scanning still works.');
  if (lastError) {
    const since = time ? ` since ${time}` : '';
    if (failedHere) return same('failing', `Not synced${since}`, lastError);
    const sentence = `The server has not answered${since}`;
    return { link: 'failing', brief: `No answer${since}`, sentence, advice: lastError };
  }
  if (isComplete(record)) return same('synced', `Synced ${time}`);
  const share =
    activity.pullProgress === null ? '' : `: ${Math.floor(activity.pullProgress * 100)}%`;
  return { link: 'loading', brief: `Loading${share}`, sentence: `Loading your rooms${share}` };
}

export function syncStatus(state: LocalState, activity: SyncActivity, today: string): SyncStatus {
  return {
    ...describeLink(state, activity, today),
    waiting: waitingLabel(state.queue),
    problem: hasProblem(state),
    complete: isComplete(state.record),
  };
}
