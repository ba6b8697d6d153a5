import { randomBytes, randomUUID } from 'node:crypto';

import { QR_TOKEN_BYTES, qrTokenFrom, type Op as AnyOp } from '@qr-attendance/rules';

// Valid ops to start from; `fields` may put anything in their payloads.

export type Op = Required<AnyOp>;

export const SAMPLE_DAY = '2027-01-05';

/** A stamp on the sample day, `minute` minutes after nine. */
export function at(minute: number): string {
  return new Date(Date.parse(`${SAMPLE_DAY}T09:00Z`) + minute * 60_000).toISOString();
}

const NINE = at(0);
const lifetime = { createdAt: NINE, updatedAt: NINE };

function upsert(entity: Op['entity'], payload: object): Op {
  return { id: randomUUID(), entity, entityId: randomUUID(), op: 'upsert', payload };
}

function markKeyFor(person: Op): object {
  const { roomId } = person.payload as { roomId: string };
  return { roomId, date: SAMPLE_DAY, participantId: person.entityId };
}

export function roomOp(fields: object = {}): Op {
  return upsert('room', { name: 'Choir', ...lifetime, ...fields });
}

export function participantOp(room: Op, fields: object = {}): Op {
  const qrToken = qrTokenFrom(randomBytes(QR_TOKEN_BYTES));
  const person = { roomId: room.entityId, name: 'Ana Lima', qrToken, active: true };
  return upsert('participant', { ...person, ...lifetime, ...fields });
}

export function sessionOp(room: Op, fields: object = {}): Op {
  const session = { roomId: room.entityId, date: SAMPLE_DAY, status: 'open' };
  return upsert('session', { ...session, ...lifetime, ...fields });
}

export function markOp(person: Op, fields: object = {}): Op {
  const scan = { status: 'present', method: 'scan', markedAt: NINE, updatedAt: NINE };
  return upsert('mark', { ...markKeyFor(person), ...scan, ...fields });
}

export function correctionOp(person: Op, fields: object = {}): Op {
  const toggle = { from: 'absent', to: 'present', at: NINE };
  return upsert('correction', { ...markKeyFor(person), ...toggle, ...fields });
}

/** Another op on the same row. */
export function editOp(op: Op, fields: object): Op {
  return { ...op, id: randomUUID(), payload: { ...op.payload, ...fields } };
}

export function deleteOp(op: Op, deletedAt = at(30)): Op {
  return { ...editOp(op, { deletedAt }), op: 'delete' };
}

/** The day `index` days after the first of January 2026. */
export function nthDay(index: number): string {
  return new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10);
}
