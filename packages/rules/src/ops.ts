import * as z from 'zod';

import { decisionsOf, markOf, takeBack } from './decisions';
import { credibleStampField, describeInvalid, idField } from './fields';
import { mergeMark, mergeSession, participantTombstone, roomTombstone } from './merge';
import { openSession } from './roll-call';
import { sentSchemas, type Change, type Entity, type RowOf } from './rows';

/** A change as `POST /sync` carries it. */
export type Op = {
  id: string;
  entity: Entity;
  entityId?: string;
  op: 'upsert' | 'delete';
  payload: object;
};

function deletes({ entity, row }: Change): boolean {
  if (entity === 'mark' || entity === 'correction') return Boolean(row.takenBack);
  return Boolean(row.deletedAt) && (entity !== 'session' || row.status === 'open');
}

export function toOp(id: string, change: Change): Op {
  const { entity, row } = change;
  // The server derives the ids of sessions and marks, so hashing them would be wasted on a phone.
  const entityId = 'id' in row ? row.id : undefined;
  return { id, entity, entityId, op: deletes(change) ? 'delete' : 'upsert', payload: row };
}

type Reader = (op: unknown) => Change | string;

function keyed<E extends Entity, Payload>(
  entity: E,
  payload: z.ZodType<Payload>,
  toRow: (payload: Payload) => RowOf<E>,
): Reader {
  const schema = z.object({ payload });
  return (op) => {
    const { data, error } = schema.safeParse(op);
    return error ? describeInvalid(error) : ({ entity, row: toRow(data.payload) } as Change);
  };
}

/** For the rows whose id the device makes. */
function named<E extends Entity, Payload>(
  entity: E,
  payload: z.ZodType<Payload>,
  toRow: (payload: Payload, id: string) => RowOf<E>,
): Reader {
  const schema = z.object({ entityId: idField, payload });
  return (op) => {
    const { data, error } = schema.safeParse(op);
    if (error) return describeInvalid(error);
    return { entity, row: toRow(data.payload, data.entityId) } as Change;
  };
}

const { room, participant, session, mark, takenBackMark, correction } = sentSchemas;
const deletion = { deletedAt: credibleStampField };
const correctionPayload = correction.omit({ id: true });

const readers = new Map(
  Object.entries({
    'upsert room': named('room', room.omit({ id: true, deletedAt: true }), (payload, id) => ({
      ...payload,
      id,
      deletedAt: null,
    })),
    'delete room': named('room', z.object(deletion), ({ deletedAt }, id) =>
      roomTombstone(id, deletedAt),
    ),
    'upsert participant': named(
      'participant',
      participant
        .omit({ id: true, deletedAt: true })
        .extend({ activeUpdatedAt: credibleStampField.nullish() }),
      (payload, id) => ({
        ...payload,
        id,
        activeUpdatedAt: payload.activeUpdatedAt ?? payload.updatedAt,
        deletedAt: null,
      }),
    ),
    'delete participant': named(
      'participant',
      participant.pick({ roomId: true, activations: true }).extend(deletion),
      ({ roomId, deletedAt, activations }, id) => ({
        ...participantTombstone(id, roomId, deletedAt),
        activations,
      }),
    ),
    'upsert session': keyed('session', session, (row) => mergeSession(row, row)),
    'delete session': keyed(
      'session',
      session
        .pick({ roomId: true, date: true, createdAt: true, updatedAt: true })
        .partial({ createdAt: true, updatedAt: true })
        .extend(deletion),
      (payload) => ({ ...openSession(payload, payload.deletedAt), ...payload }),
    ),
    'upsert mark': keyed('mark', mark, (row) => (row.others ? mergeMark(row, row) : row)),
    'delete mark': keyed('mark', takenBackMark, (row) =>
      markOf(row, decisionsOf(row).map(takeBack)),
    ),
    'upsert correction': named('correction', correctionPayload, (row, id) => ({ ...row, id })),
    'delete correction': named('correction', correctionPayload, (row, id) => ({
      ...row,
      id,
      takenBack: true,
    })),
  }),
);

/** The change that an untrusted op asks for, or a message that names what is wrong with it. */
export function readOp(op: { entity?: unknown; op?: unknown }): Change | string {
  const isNamed = typeof op.entity === 'string' && typeof op.op === 'string';
  const read = isNamed && readers.get(`${op.op} ${op.entity}`);
  return read ? read(op) : 'entity, op: Not a known operation';
}
