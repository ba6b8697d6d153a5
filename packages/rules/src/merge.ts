import type { Correction, Mark, Participant, Room, Session } from './rows';

// Each function gives the same row whatever the order of arrival and however often a row repeats.

/** The stamp of an absence filled in by Finish: it loses to every real decision. */
export const NOBODY_SEEN = '1970-01-01T00:00:00.000Z';

const earlier = (a: string, b: string): string => (a <= b ? a : b);
const later = (a: string, b: string): string => (a >= b ? a : b);

function lastEdit<Row extends { updatedAt: string }>(
  a: Row,
  b: Row,
  content: (row: Row) => (string | null)[],
): Row {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return JSON.stringify(content(a)) >= JSON.stringify(content(b)) ? a : b;
}

function firstDeletion(a: string | null, b: string | null): string | null {
  return a && b ? earlier(a, b) : (a ?? b);
}

export function roomTombstone(id: string, deletedAt: string): Room {
  return { id, name: '', description: null, createdAt: deletedAt, updatedAt: deletedAt, deletedAt };
}

export function participantTombstone(id: string, roomId: string, deletedAt: string): Participant {
  return {
    id,
    roomId,
    name: '',
    externalId: null,
    notes: null,
    qrToken: '',
    active: false,
    activeUpdatedAt: deletedAt,
    createdAt: deletedAt,
    updatedAt: deletedAt,
    deletedAt,
  };
}

export function mergeRoom(a: Room, b: Room): Room {
  const deletedAt = firstDeletion(a.deletedAt, b.deletedAt);
  if (deletedAt) return roomTombstone(a.id, deletedAt);
  const edit = lastEdit(a, b, (room) => [room.name, room.description]);
  return { ...edit, createdAt: earlier(a.createdAt, b.createdAt) };
}

/** `known` keeps its room and its token: a printed card never stops working. */
export function mergeParticipant(known: Participant, incoming: Participant): Participant {
  const deletedAt = firstDeletion(known.deletedAt, incoming.deletedAt);
  if (deletedAt) return participantTombstone(known.id, known.roomId, deletedAt);
  const activeUpdatedAt = later(known.activeUpdatedAt, incoming.activeUpdatedAt);
  return {
    ...lastEdit(known, incoming, (person) => [person.name, person.externalId, person.notes]),
    roomId: known.roomId,
    qrToken: known.qrToken,
    active: [known, incoming].some((row) => row.active && row.activeUpdatedAt === activeUpdatedAt),
    activeUpdatedAt,
    createdAt: earlier(known.createdAt, incoming.createdAt),
  };
}

export function mergeSession(a: Session, b: Session): Session {
  return {
    ...a,
    status: a.status === 'finished' ? a.status : b.status,
    createdAt: earlier(a.createdAt, b.createdAt),
    updatedAt: later(a.updatedAt, b.updatedAt),
  };
}

export function mergeMark(a: Mark, b: Mark): Mark {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  if (a.status !== b.status) return a.status === 'present' ? a : b;
  if (a.method !== b.method) return a.method === 'scan' ? a : b;
  return a.markedAt <= b.markedAt ? a : b;
}

export function mergeCorrection(known: Correction): Correction {
  return known;
}

/** The merged row, or null when `incoming` adds nothing to `known`. */
export function mergeIfNew<Row extends object>(
  known: Row | undefined,
  incoming: Row,
  merge: (known: Row, incoming: Row) => Row,
): Row | null {
  if (!known) return incoming;
  const merged = merge(known, incoming);
  for (const field in known) if (known[field] !== merged[field]) return merged;
  return null;
}
