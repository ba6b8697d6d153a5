import * as z from 'zod';

import { describeInvalid, idField, stampField } from './fields';
import { participantTombstone, roomTombstone } from './merge';
import {
  correctionPayload,
  markPayload,
  participantPayload,
  roomPayload,
  sessionPayload,
  type Change,
} from './rows';

/** A change as `POST /sync` carries it. */
export type Op = {
  id: string;
  entity: Change['entity'];
  entityId?: string;
  op: 'upsert' | 'delete';
  payload: object;
};

export function toOp(id: string, { entity, row }: Change): Op {
  // The server derives these two ids itself, so hashing them here would be wasted on a phone.
  if (entity === 'session' || entity === 'mark') return { id, entity, op: 'upsert', payload: row };
  const deleted = entity !== 'correction' && row.deletedAt !== null;
  return { id, entity, entityId: row.id, op: deleted ? 'delete' : 'upsert', payload: row };
}

const deletion = z.object({ deletedAt: stampField });

function reader<Shape extends z.ZodRawShape>(
  shape: Shape,
  toChange: (op: z.output<z.ZodObject<Shape>>) => Change,
): (op: unknown) => Change | string {
  const schema = z.object(shape);
  return (op) => {
    const parsed = schema.safeParse(op);
    return parsed.success ? toChange(parsed.data) : describeInvalid(parsed.error);
  };
}

const readers = new Map(
  Object.entries({
    'upsert room': reader({ entityId: idField, payload: roomPayload }, ({ entityId, payload }) => ({
      entity: 'room',
      row: { ...payload, id: entityId, deletedAt: null },
    })),
    'delete room': reader({ entityId: idField, payload: deletion }, ({ entityId, payload }) => ({
      entity: 'room',
      row: roomTombstone(entityId, payload.deletedAt),
    })),
    'upsert participant': reader(
      { entityId: idField, payload: participantPayload },
      ({ entityId, payload }) => ({
        entity: 'participant',
        row: {
          ...payload,
          id: entityId,
          activeUpdatedAt: payload.activeUpdatedAt ?? payload.updatedAt,
          deletedAt: null,
        },
      }),
    ),
    'delete participant': reader(
      { entityId: idField, payload: deletion.extend({ roomId: idField }) },
      ({ entityId, payload }) => ({
        entity: 'participant',
        row: participantTombstone(entityId, payload.roomId, payload.deletedAt),
      }),
    ),
    'upsert session': reader({ payload: sessionPayload }, ({ payload }) => ({
      entity: 'session',
      row: payload,
    })),
    'upsert mark': reader({ payload: markPayload }, ({ payload }) => ({
      entity: 'mark',
      row: payload,
    })),
    'upsert correction': reader(
      { entityId: idField, payload: correctionPayload },
      ({ entityId, payload }) => ({ entity: 'correction', row: { ...payload, id: entityId } }),
    ),
  }),
);

/** The change that an untrusted op asks for, or a message that names what is wrong with it. */
export function readOp(op: { entity?: unknown; op?: unknown }): Change | string {
  const named = typeof op.entity === 'string' && typeof op.op === 'string';
  const read = named && readers.get(`${op.op} ${op.entity}`);
  return read ? read(op) : 'entity, op: Not a known operation';
}
