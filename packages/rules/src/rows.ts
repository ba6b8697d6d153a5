import * as z from 'zod';

import { dayField, idField, participantForm, qrTokenField, roomForm, stampField } from './fields';

const lifetime = { createdAt: stampField, updatedAt: stampField };
const sessionKey = { roomId: idField, date: dayField };
const markKey = { ...sessionKey, participantId: idField };
const markStatus = z.enum(['present', 'absent']);

export const roomPayload = roomForm.extend(lifetime);

export const participantPayload = participantForm.extend({
  roomId: idField,
  qrToken: qrTokenField,
  active: z.boolean(),
  activeUpdatedAt: stampField.nullish(),
  ...lifetime,
});

export const sessionPayload = z.object({
  ...sessionKey,
  status: z.enum(['open', 'finished']),
  ...lifetime,
});

export const markPayload = z.object({
  ...markKey,
  status: markStatus,
  method: z.enum(['scan', 'manual']),
  markedAt: stampField,
  updatedAt: stampField,
});

export const correctionPayload = z.object({
  ...markKey,
  from: markStatus,
  to: markStatus,
  at: stampField,
});

type Deletable = { id: string; deletedAt: string | null };

export type Room = z.output<typeof roomPayload> & Deletable;
export type Participant = z.output<typeof participantPayload> &
  Deletable & { activeUpdatedAt: string };
/** Sessions and marks carry their keys; `sessionIdOf` and `markIdOf` give their ids. */
export type Session = z.output<typeof sessionPayload>;
export type Mark = z.output<typeof markPayload>;
export type Correction = z.output<typeof correctionPayload> & { id: string };

export type MarkStatus = Mark['status'];
export type SessionKey = Pick<Session, 'roomId' | 'date'>;
export type MarkKey = Pick<Mark, 'roomId' | 'date' | 'participantId'>;

/** One row, or its tombstone, to be merged into whatever is already known. */
export type Change =
  | { entity: 'room'; row: Room }
  | { entity: 'participant'; row: Participant }
  | { entity: 'session'; row: Session }
  | { entity: 'mark'; row: Mark }
  | { entity: 'correction'; row: Correction };

export function roomIdOf(change: Change): string {
  return change.entity === 'room' ? change.row.id : change.row.roomId;
}
