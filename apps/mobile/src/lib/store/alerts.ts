import { rowSchemas, type SessionKey } from '@qr-attendance/rules';
import * as z from 'zod';

import type { AccountView } from './account-view';
import type { Queue } from './queue';
import { readStored, type StorageAccess } from './storage';

// What another device did that this one's organizer must hear of. Each stays until it is answered.

const ALERT_PREFIX = 'alert/';

const { roomId, date, participantId, status } = rowSchemas.mark.shape;

const alert = z.discriminatedUnion('kind', [
  /** Someone who was seen here is no longer present. */
  z.object({ kind: z.literal('reversed'), roomId, date, participantId }),
  /** A deleted day has marks that the deletion did not cover. */
  z.object({ kind: z.literal('day_back'), roomId, date }),
  /** This device's deletion of a room waits, since another has added attendance to it. */
  z.object({ kind: z.literal('room_in_use'), roomId, roomName: z.string(), lastDate: date }),
  /** A room was deleted elsewhere while changes to it waited here. `marks` may name only some. */
  z.object({
    kind: z.literal('room_gone'),
    roomId,
    roomName: z.string(),
    markCount: z.number(),
    marks: z.array(z.object({ name: z.string(), date, status })),
  }),
]);
export type Alert = z.output<typeof alert>;
export type AlertOf<Kind extends Alert['kind']> = Extract<Alert, { kind: Kind }>;

export function alertKey(each: Alert): string {
  const { date = '', participantId = '' } = each as Partial<AlertOf<'reversed'>>;
  return ALERT_PREFIX + [each.kind, each.roomId, date, participantId].join('/');
}

export function storeAlerts(access: StorageAccess, alerts: Alert[]): Promise<void> {
  return access.setMany(alerts.map((each) => [alertKey(each), JSON.stringify(each)]));
}

export async function readAlerts(access: StorageAccess): Promise<Alert[]> {
  const values = await access.getMany((await access.keys(ALERT_PREFIX)).sort());
  return values.flatMap((value) => readStored(alert, value) ?? []);
}

/** The days that must be in memory for `stillHolds`. */
export function daysOfAlerts(alerts: Alert[]): SessionKey[] {
  return alerts.filter((each) => 'date' in each);
}

/** False once there is nothing left to tell. */
export function stillHolds(each: Alert, view: AccountView, queue: Queue): boolean {
  if (each.kind === 'room_gone') return true;
  if (each.kind === 'room_in_use') return queue.deletesRoom(each.roomId);
  const { sessions, people, days } = view.in(each.roomId);
  if (!sessions.has(each.date)) return false;
  if (each.kind === 'day_back') return true;
  const mark = days.get(each.date)?.marks.get(each.participantId);
  return mark?.status !== 'present' && !people.get(each.participantId)?.deletedAt;
}
