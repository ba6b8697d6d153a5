import {
  decisionsOf,
  displayName,
  isAmong,
  mergeMark,
  standingDecisions,
  type Change,
  type Mark,
  type Room,
  type Session,
  type SessionKey,
} from '@qr-attendance/rules';

import type { AccountView } from './account-view';
import { alertKey, type Alert } from './alerts';
import type { Queue } from './queue';
import type { StoredMark } from './tables';

// Keeps an alert far below 1 MB.
const MOST_MARKS_NAMED = 1000;

const isPresent = (mark: Mark | undefined): boolean =>
  mark?.status === 'present' && !mark.takenBack;

const hasPresence = (mark: Mark | undefined): boolean =>
  isPresent(mark) || standingDecisions(mark).some(({ status }) => status === 'present');

function over(mark: Mark | undefined, queued: Mark | undefined): Mark | undefined {
  return mark && queued && mark !== queued ? mergeMark(mark, queued) : (mark ?? queued);
}

/** Compares one page of the server's rows with what the device held, before the page is stored. */
export class PageWatch {
  private readonly raised = new Map<string, Alert>();

  constructor(
    private readonly view: AccountView,
    private readonly queue: Queue,
    /** A first pull tells no news. */
    private readonly hasSynced: boolean,
  ) {}

  get alerts(): Alert[] {
    return [...this.raised.values()];
  }

  /** Gives the row to store in place of `stored`. */
  pass({ entity, row }: Change, stored: Change['row'] | undefined): Change['row'] {
    if (entity === 'mark') return this.passMark(row, stored as StoredMark | undefined);
    if (entity === 'session') this.watchSession(row);
    if (entity === 'room' && row.deletedAt) this.watchDeletion(row);
    return row;
  }

  private raise(alert: Alert): void {
    this.raised.set(alertKey(alert), alert);
  }

  private passMark(mark: Mark, stored: StoredMark | undefined): StoredMark {
    const { roomId, date, participantId } = mark;
    const queued = this.queue.latestMark(mark);
    if (!mark.takenBack) this.watchDay(mark);
    if (this.queue.deletesRoom(roomId)) {
      const known = decisionsOf(over(stored, queued));
      if (standingDecisions(mark).some((decision) => !isAmong(known, decision)))
        this.raise({
          kind: 'room_in_use',
          roomId,
          roomName: this.view.nameOf(roomId),
          lastDate: date,
        });
    }
    if (!stored?.seenHere && !hasPresence(queued)) return mark;
    const after = over(mark, queued);
    if (isPresent(over(stored, queued)) && !isPresent(after))
      this.raise({ kind: 'reversed', roomId, date, participantId });
    return { ...mark, seenHere: hasPresence(after) };
  }

  /** These alerts are dropped again if the day turns out not to exist. */
  private watchDay({ roomId, date }: SessionKey): void {
    const { sessionRows, sessions } = this.view.in(roomId);
    if (this.hasSynced && sessionRows.get(date)?.deletedAt && !sessions.has(date))
      this.raise({ kind: 'day_back', roomId, date });
  }

  private watchSession(session: Session): void {
    const { roomId, date, deletedAt } = session;
    if (session.status === 'finished') this.watchDay(session);
    const shown = this.view.in(roomId).sessions.get(date);
    if (this.hasSynced && shown && (deletedAt ?? '') > (shown.deletedAt ?? ''))
      this.raise({ kind: 'day_back', roomId, date });
  }

  private watchDeletion({ id: roomId }: Room): void {
    if (this.queue.deletesRoom(roomId) || !this.queue.touchesRoom(roomId)) return;
    const { people } = this.view.in(roomId);
    const marks = this.queue
      .marksIn(roomId)
      .filter(({ takenBack }) => !takenBack)
      .map(({ participantId, date, status }) => ({
        name: displayName(people.get(participantId)),
        date,
        status,
      }))
      .sort((a, b) => Number(a.status === 'absent') - Number(b.status === 'absent'));
    this.raise({
      kind: 'room_gone',
      roomId,
      roomName: this.view.nameOf(roomId),
      markCount: marks.length,
      marks: marks.slice(0, MOST_MARKS_NAMED),
    });
  }
}
