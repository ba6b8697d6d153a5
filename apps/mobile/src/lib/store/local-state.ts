import {
  isRoomDeletion,
  roomIdOf,
  sessionKeyOf,
  type Change,
  type SessionKey,
} from '@qr-attendance/rules';

import { AccountView } from './account-view';
import { daysOfAlerts, readAlerts, type Alert } from './alerts';
import { settleFormat } from './format';
import { Queue, type OpRewrite } from './queue';
import type { ServerRows } from './server-rows';
import type { StorageAccess } from './storage';
import { NEVER_SYNCED, readSyncRecord, type SyncRecord } from './sync-record';

/** `view` and `queue` change in place; a new state object says that they did. */
export type LocalState = { view: AccountView; queue: Queue; record: SyncRecord; alerts: Alert[] };

export function emptyState(): LocalState {
  return { view: new AccountView(), queue: new Queue(), record: NEVER_SYNCED, alerts: [] };
}

export function daysNotLoaded(view: AccountView, days: SessionKey[]): SessionKey[] {
  const missing = days.filter((day) => !view.day(day) && !view.isDeleted(day.roomId));
  return [...new Map(missing.map((day) => [sessionKeyOf(day), day])).values()];
}

/** The days that are always in memory, since what shows outside them depends on their marks. */
export function daysAlwaysLoaded({ view, alerts }: LocalState): SessionKey[] {
  return [...view.daysInDoubt(), ...daysOfAlerts(alerts)];
}

export function addDays({ view, queue }: LocalState, days: SessionKey[], rows: Change[]): void {
  for (const { roomId, date } of days) view.in(roomId).startDay(date);
  for (const change of rows) view.add(change);
  const wanted = new Set(days.map(sessionKeyOf));
  for (const { change } of queue.ops())
    if ('participantId' in change.row && wanted.has(sessionKeyOf(change.row))) view.add(change);
}

/**
 * Drops the ops of the rooms that the server is known, from `rows`, to have deleted. A deletion that
 * is kept may be on its way to a server that has since lost it.
 */
export function withoutDeletedRooms(rows: Change[], { keepDeletions = false } = {}): OpRewrite {
  const deleted = new Set(rows.filter(isRoomDeletion).map(roomIdOf));
  return (op) =>
    deleted.has(roomIdOf(op.change)) && !(keepDeletions && isRoomDeletion(op.change)) ? null : op;
}

export async function readState(
  access: StorageAccess,
  stored: ServerRows,
  heldDays: SessionKey[],
): Promise<LocalState> {
  await settleFormat(access);
  const rosters = await stored.readRosters();
  const queue = await Queue.read(access);
  // A kill can come between a room's tombstone and the removal of its ops.
  queue.apply(await queue.rewrite(access, withoutDeletedRooms(rosters, { keepDeletions: true })));
  const state = { ...emptyState(), queue, alerts: await readAlerts(access) };
  for (const change of rosters) state.view.add(change);
  for (const { change } of queue.ops()) state.view.add(change);
  const days = daysNotLoaded(state.view, [...heldDays, ...daysAlwaysLoaded(state)]);
  addDays(state, days, await stored.readDays(days));
  // Last, since damage found on the way resets the cursor.
  return { ...state, record: await readSyncRecord(access) };
}
