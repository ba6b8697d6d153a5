import { earlier, shownMark, type Participant } from '@qr-attendance/rules';

import type { Stored, StoredRows } from './tables';

// Rows without their histories, for GET /rooms and protocol 1. A caller that edits such a row and
// sends it back is then read as meaning all of it.

export function plainRoom({ stamps, ...room }: Stored['rooms']): Stored['rooms'] {
  return room;
}

export function plainParticipant({ stamps, activations, ...person }: Participant): Participant {
  return person;
}

export function plainSession({
  finishedAt,
  deletedAt,
  ...session
}: Stored['sessions']): Stored['sessions'] {
  // A caller that still holds the day as finished must not make a newer Finish of this stamp.
  if (!deletedAt || session.status === 'finished') return session;
  return { ...session, updatedAt: earlier(session.updatedAt, deletedAt) };
}

/** The decision that shows, or nothing. */
export function plainMarks(mark: Stored['marks'], person?: Participant): Stored['marks'][] {
  const shown = shownMark(mark, person);
  if (!shown) return [];
  const { takenBack, others, ...decision } = shown;
  return [{ id: mark.id, sessionId: mark.sessionId, ...decision }];
}

export function plainCorrection({
  step,
  takenBack,
  ...correction
}: Stored['corrections']): Stored['corrections'] {
  return correction;
}

export function plainRows(rows: StoredRows): StoredRows {
  return {
    rooms: rows.rooms.map(plainRoom),
    participants: rows.participants.map(plainParticipant),
    sessions: rows.sessions.map(plainSession),
    marks: rows.marks.flatMap((mark) => plainMarks(mark)),
    corrections: rows.corrections
      .filter(({ from, to, takenBack }) => from && to && !takenBack)
      .map(plainCorrection),
  };
}
