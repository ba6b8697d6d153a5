import {
  markKeyOf,
  mergeIfNew,
  mergeMark,
  roomIdOf,
  type Change,
  type Mark,
  type MarkKey,
  type RowSet,
  type SessionKey,
} from '@qr-attendance/rules';

import type { StorageAccess } from './storage-contract';
import { updateSyncRecord } from './sync-record';
import { Table } from './table';
import {
  dayTables,
  daysAmong,
  ROOM_CONTENTS,
  roomPrefix,
  roomsTable,
  rosterTables,
  tableFor,
  type AnyRow,
  type EntityTable,
  type StoredMark,
} from './tables';

// Keeps the sync record far below 1 MB.
const MOST_REVERSALS = 2000;

export function changesIn(rows: RowSet): Change[] {
  return [
    ...rows.rooms.map((row): Change => ({ entity: 'room', row })),
    ...rows.participants.map((row): Change => ({ entity: 'participant', row })),
    ...rows.sessions.map((row): Change => ({ entity: 'session', row })),
    ...rows.marks.map((row): Change => ({ entity: 'mark', row })),
    ...rows.corrections.map((row): Change => ({ entity: 'correction', row })),
  ];
}

/** Changes grouped by the table that stores them. */
export function byTable(changes: Change[]): { spec: EntityTable; rows: AnyRow[] }[] {
  const groups = new Map<string, { spec: EntityTable; rows: AnyRow[] }>();
  for (const change of changes) {
    const { entity, row } = change;
    const key =
      entity === 'room'
        ? ''
        : entity + row.roomId + (entity === 'mark' || entity === 'correction' ? row.date : '');
    const group = groups.get(key) ?? { spec: tableFor(change), rows: [] };
    if (group.rows.push(row) === 1) groups.set(key, group);
  }
  return [...groups.values()];
}

/** The device's copy of the server's rows, for the length of one exclusive turn at the storage. */
export class ServerRows {
  constructor(
    private readonly access: StorageAccess,
    private readonly onDamage: () => void,
  ) {}

  /** Rooms, participants and sessions: what every screen needs. */
  async readRosters(): Promise<Change[]> {
    const rooms = await this.read([roomsTable]);
    return [...rooms, ...(await this.read(rooms.map(roomIdOf).flatMap(rosterTables)))];
  }

  readDays(days: SessionKey[]): Promise<Change[]> {
    return this.read(days.flatMap(dayTables));
  }

  async readEverything(): Promise<Change[]> {
    const days = daysAmong(await this.access.keys(ROOM_CONTENTS));
    return (await this.readRosters()).concat(await this.readDays(days));
  }

  /** `queuedMark` gives this device's own latest word on a mark, if one is waiting. */
  async merge(changes: Change[], queuedMark: (key: string) => Mark | undefined): Promise<void> {
    const groups = byTable(changes);
    const tables = await this.open(groups.map(({ spec }) => spec));
    const reversals: MarkKey[] = [];
    groups.forEach(({ spec, rows }, position) => {
      const table = tables[position];
      for (const row of rows) {
        const known = table.get(spec.keyOf(row));
        const merged = mergeIfNew(known, row, spec.merge);
        if (!merged) continue;
        table.put(
          'method' in merged
            ? followScan(
                known as StoredMark | undefined,
                queuedMark(markKeyOf(merged)),
                merged,
                reversals,
              )
            : merged,
        );
      }
    });
    // Before the rows: once they are stored, a reversal can no longer be noticed.
    if (reversals.length > 0) await this.addReversals(reversals);
    await Table.write(this.access, tables);
    for (const { entity, row } of changes) {
      if (entity !== 'room' || !row.deletedAt) continue;
      await this.access.removeMany(await this.access.keys(roomPrefix(row.id)));
    }
  }

  private async addReversals(reversals: MarkKey[]): Promise<void> {
    await updateSyncRecord(this.access, (record) => {
      const all = new Map([...record.reversals, ...reversals].map((key) => [markKeyOf(key), key]));
      return { reversals: [...all.values()].slice(-MOST_REVERSALS) };
    });
  }

  private async read(specs: EntityTable[]): Promise<Change[]> {
    const tables = await this.open(specs);
    return specs.flatMap(({ entity }, position) =>
      tables[position].rows().map((row) => ({ entity, row }) as Change),
    );
  }

  private async open(specs: EntityTable[]): Promise<Table<AnyRow>[]> {
    const tables = await Table.read(this.access, specs);
    if (tables.some((table) => table.damaged)) {
      // The cursor goes first: a blank chunk must never be taken for an up-to-date one.
      await updateSyncRecord(this.access, () => ({ cursor: null }));
      this.onDamage();
      await Table.write(this.access, tables);
    }
    return tables;
  }
}

/** Remembers that this device scanned a present person, and notes it when they turn absent. */
function followScan(
  stored: StoredMark | undefined,
  queued: Mark | undefined,
  pulled: Mark,
  reversals: MarkKey[],
): StoredMark {
  if (!stored?.scannedHere && queued?.method !== 'scan') return pulled;
  const ownWordStands = queued && !mergeIfNew(queued, pulled, mergeMark);
  if (pulled.status === 'absent' && !ownWordStands && queued?.status !== 'absent') {
    reversals.push({
      roomId: pulled.roomId,
      date: pulled.date,
      participantId: pulled.participantId,
    });
  }
  return { ...pulled, scannedHere: pulled.status === 'present' };
}
