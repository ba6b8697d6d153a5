import * as z from 'zod';

import {
  credibleStampField,
  dayField,
  descriptionField,
  externalIdField,
  idField,
  notesField,
  personNameField,
  qrTokenField,
  roomNameField,
  stampField,
} from './fields';
import { limits } from './limits';

// Every field of every row is declared here. The ops, the replies, the device's store and the
// server's statements are derived from it. An optional field that is missing or null says nothing.

type Fields = Record<
  'id' | 'day' | 'stamp' | 'token' | 'roomName' | 'personName',
  z.ZodType<string>
> &
  Record<'description' | 'externalId' | 'notes', z.ZodType<string | null>>;

const checked: Fields = {
  id: idField,
  day: dayField,
  stamp: credibleStampField,
  token: qrTokenField,
  roomName: roomNameField,
  personName: personNameField,
  description: descriptionField,
  externalId: externalIdField,
  notes: notesField,
};

// The descriptions tell the server how to store each.
const [uuid, word, text] = ['uuid', 'word', 'text'].map((type) => z.string().describe(type));

/** What is already stored passed the checks on its way in, so only its shape is looked at. */
const trusted: Fields = {
  id: uuid,
  day: word,
  stamp: word,
  token: word,
  roomName: text,
  personName: text,
  description: text.nullable(),
  externalId: text.nullable(),
  notes: text.nullable(),
};

export const ROOM_TEXTS = ['name', 'description'] as const;
export const PARTICIPANT_TEXTS = ['name', 'externalId', 'notes'] as const;

const markStatus = z.enum(['present', 'absent']);

const [stored, sent, sentWithAnyStamp] = [trusted, checked, { ...checked, stamp: stampField }].map(
  ({ id, day, stamp, token, roomName, personName, description, externalId, notes }) => {
    const lifetime = { createdAt: stamp, updatedAt: stamp };
    const markKey = { roomId: id, date: day, participantId: id };
    const decision = z.object({
      status: markStatus,
      method: z.enum(['scan', 'manual']),
      markedAt: stamp,
      updatedAt: stamp,
      takenBack: z.boolean().nullish(),
    });
    const activation = z.object({ at: stamp, active: z.boolean(), day: day.nullish() });
    return {
      decision,
      room: z.object({
        id,
        name: roomName,
        description,
        ...lifetime,
        /** When each text was last changed, where that is not `updatedAt`. */
        stamps: z.partialRecord(z.enum(ROOM_TEXTS), stamp).nullish(),
        deletedAt: stamp.nullable(),
      }),
      participant: z.object({
        id,
        roomId: id,
        name: personName,
        externalId,
        notes,
        qrToken: token,
        active: z.boolean(),
        activeUpdatedAt: stamp,
        /** Each time that `active` was set, oldest first, with the organizer's day. */
        activations: z.array(activation).max(limits.historyLength).nullish(),
        ...lifetime,
        stamps: z.partialRecord(z.enum(PARTICIPANT_TEXTS), stamp).nullish(),
        deletedAt: stamp.nullable(),
      }),
      session: z.object({
        roomId: id,
        date: day,
        status: z.enum(['open', 'finished']),
        ...lifetime,
        /** The latest Finish, where that is not `updatedAt`. */
        finishedAt: stamp.nullish(),
        deletedAt: stamp.nullish(),
      }),
      /** The decision that leads, with those that lost or were taken back in `others`. */
      mark: z.object({
        ...markKey,
        ...decision.shape,
        others: z
          .array(decision)
          .max(3 * limits.historyLength)
          .nullish(),
      }),
      correction: z.object({
        id,
        ...markKey,
        /** Null is "not marked". */
        from: markStatus.nullable(),
        to: markStatus.nullable(),
        at: stamp,
        /** How many of this mark's corrections its device had seen. */
        step: z.int32().min(0).nullish(),
        takenBack: z.boolean().nullish(),
      }),
    };
  },
);

/** Rows as the server and the device hold them. */
export const rowSchemas = stored;
/** Rows as a caller may send them. Taking a decision back needs only its content, however odd. */
export const sentSchemas = { ...sent, takenBackMark: sentWithAnyStamp.mark };

export const ENTITIES = ['room', 'participant', 'session', 'mark', 'correction'] as const;
export type Entity = (typeof ENTITIES)[number];
export type RowOf<E extends Entity> = z.output<(typeof rowSchemas)[E]>;

export type Room = RowOf<'room'>;
export type Participant = RowOf<'participant'>;
/** Sessions and marks carry their keys; `sessionIdOf` and `markIdOf` give their ids. */
export type Session = RowOf<'session'>;
export type Mark = RowOf<'mark'>;
export type Correction = RowOf<'correction'>;
export type Decision = z.output<typeof rowSchemas.decision>;
export type Activation = NonNullable<Participant['activations']>[number];

export type MarkStatus = Mark['status'];
export type SessionKey = Pick<Session, 'roomId' | 'date'>;
export type MarkKey = Pick<Mark, 'roomId' | 'date' | 'participantId'>;

/** One row, or its tombstone, to be merged into whatever is already known. */
export type Change = { [E in Entity]: { entity: E; row: RowOf<E> } }[Entity];

export const storedChange = z.union(
  ENTITIES.map((entity) => z.object({ entity: z.literal(entity), row: rowSchemas[entity] })),
) as z.ZodType as z.ZodType<Change>;

export function roomIdOf(change: Change): string {
  return change.entity === 'room' ? change.row.id : change.row.roomId;
}

export function isRoomDeletion(change: Change): boolean {
  return change.entity === 'room' && change.row.deletedAt !== null;
}
