import { decisionsOf, markOf } from './decisions';
import { limits } from './limits';
import { activationsOf } from './membership';
import {
  PARTICIPANT_TEXTS,
  ROOM_TEXTS,
  type Activation,
  type Correction,
  type Entity,
  type Mark,
  type Participant,
  type Room,
  type RowOf,
  type Session,
} from './rows';
import { compareText, earlier, later, stampAfter } from './stamps';

// Each merge gives the same row whatever the order of arrival and however often a row repeats.

type Texts<Field extends string> = Record<Field, string | null> & {
  updatedAt: string;
  stamps?: Partial<Record<Field, string>> | null;
};

/** Each text follows its own stamp, so edits of different fields all survive. */
function mergeTexts<Field extends string, Row extends Texts<Field>>(
  fields: readonly Field[],
  a: Row,
  b: Row,
): Row {
  const updatedAt = later(a.updatedAt, b.updatedAt);
  const merged = { ...a, updatedAt };
  let stamps: Partial<Record<Field, string>> | undefined;
  for (const field of fields) {
    const [ofA, ofB] = [a, b].map((row) => row.stamps?.[field] ?? row.updatedAt);
    const order =
      compareText(ofA, ofB) || compareText(JSON.stringify(a[field]), JSON.stringify(b[field]));
    Object.assign(merged, { [field]: (order < 0 ? b : a)[field] });
    if (later(ofA, ofB) !== updatedAt) stamps = { ...stamps, [field]: later(ofA, ofB) };
  }
  return { ...merged, stamps };
}

/** The row with the texts that differ newly stamped, or null when none does. */
export function withEdits<Field extends string, Row extends Texts<Field>>(
  fields: readonly Field[],
  row: Row,
  edits: Partial<Record<Field, string | null>>,
  now: number,
): Row | null {
  const stamps: Partial<Record<Field, string>> = {};
  const edited = { ...row, updatedAt: stampAfter(now, row.updatedAt), stamps };
  for (const field of fields) {
    const text = edits[field];
    if (text !== undefined && text !== row[field]) Object.assign(edited, { [field]: text });
    else stamps[field] = row.stamps?.[field] ?? row.updatedAt;
  }
  return Object.keys(stamps).length < fields.length ? edited : null;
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
  return { ...mergeTexts(ROOM_TEXTS, a, b), createdAt: earlier(a.createdAt, b.createdAt) };
}

function mergeActivations(a: Participant, b: Participant): Activation[] | undefined {
  const order = ({ at, active, day }: Activation): string => `${at}${Number(active)}${day ?? ''}`;
  const sorted = [...activationsOf(a), ...activationsOf(b)].sort((x, y) =>
    compareText(order(x), order(y)),
  );
  const byStamp = new Map(sorted.map(({ at, active, day }) => [at, { at, active, day }]));
  return byStamp.size > 0 ? [...byStamp.values()].slice(-limits.historyLength) : undefined;
}

/** `known` keeps its room and its token: a printed card never stops working. */
export function mergeParticipant(known: Participant, incoming: Participant): Participant {
  // Kept after a deletion too, since it decides which of their absences count.
  const activations = mergeActivations(known, incoming);
  const deletedAt = firstDeletion(known.deletedAt, incoming.deletedAt);
  if (deletedAt) return { ...participantTombstone(known.id, known.roomId, deletedAt), activations };
  const activeUpdatedAt = later(known.activeUpdatedAt, incoming.activeUpdatedAt);
  return {
    ...mergeTexts(PARTICIPANT_TEXTS, known, incoming),
    active: [known, incoming].some((row) => row.active && row.activeUpdatedAt === activeUpdatedAt),
    activeUpdatedAt,
    activations,
    createdAt: earlier(known.createdAt, incoming.createdAt),
  };
}

/** The stamp of the Finish that stands, or '' for an open session. */
export function finishOf({ status, finishedAt, updatedAt }: Session): string {
  return status === 'finished' ? (finishedAt ?? updatedAt) : '';
}

export function mergeSession(a: Session, b: Session): Session {
  const updatedAt = later(a.updatedAt, b.updatedAt);
  const finishedAt = later(finishOf(a), finishOf(b));
  const deletedAt = later(a.deletedAt ?? '', b.deletedAt ?? '');
  const finished = finishedAt > deletedAt;
  return {
    roomId: a.roomId,
    date: a.date,
    status: finished ? 'finished' : 'open',
    createdAt: earlier(a.createdAt, b.createdAt),
    updatedAt,
    finishedAt: finished && finishedAt !== updatedAt ? finishedAt : undefined,
    deletedAt: deletedAt || undefined,
  };
}

export function mergeMark(a: Mark, b: Mark): Mark {
  return markOf(a, [...decisionsOf(a), ...decisionsOf(b)]);
}

export function mergeCorrection(known: Correction, incoming: Correction): Correction {
  return incoming.takenBack ? { ...known, takenBack: true } : known;
}

export const merges: { [E in Entity]: (known: RowOf<E>, incoming: RowOf<E>) => RowOf<E> } = {
  room: mergeRoom,
  participant: mergeParticipant,
  session: mergeSession,
  mark: mergeMark,
  correction: mergeCorrection,
};

function isSame(a: unknown, b: unknown): boolean {
  return (a ?? null) === (b ?? null) || JSON.stringify(a) === JSON.stringify(b);
}

/** The merged row, or null when `incoming` adds nothing to `known`. */
export function mergeIfNew<Row extends object>(
  known: Row | undefined,
  incoming: Row,
  merge: (known: Row, incoming: Row) => Row,
): Row | null {
  if (!known) return incoming;
  const [before, after] = [merge(known, known), merge(known, incoming)];
  for (const field in after) if (!isSame(before[field], after[field])) return after;
  return null;
}
