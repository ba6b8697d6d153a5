import {
  isRoomDeletion,
  mergeIfNew,
  roomIdOf,
  type Change,
  type MarkKey,
  type RowSet,
  type SessionKey,
} from '@qr-attendance/rules';

import { storeAlerts } from './alerts';
import type { PageWatch } from './page-watch';
import type { StorageAccess } from './storage';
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
  damaged = false;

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

  /**
   * Stores the `pulled` rows in place of the device's copies, and merges in the device's own
   * changes that the server has `accepted`. True if a copy held more than the server's row does.
   */
  async storePage(pulled: Change[], accepted: Change[], watch: PageWatch): Promise<boolean> {
    const groups = byTable(pulled.concat(accepted));
    const tables = await this.open(groups.map(({ spec }) => spec));
    const own = new Set(accepted.map(({ row }) => row));
    let wentBack = false;
    groups.forEach(({ spec: { entity, keyOf, merge }, rows }, position) => {
      const table = tables[position];
      for (const row of rows) {
        const known = table.get(keyOf(row));
        const next = known && own.has(row) ? merge(known, row) : row;
        wentBack ||= Boolean(known && !own.has(row) && mergeIfNew(row, known, merge));
        table.put(watch.pass({ entity, row: next } as Change, known));
      }
    });
    // Before the rows: once they are stored, what they changed can no longer be noticed.
    await storeAlerts(this.access, watch.alerts);
    await Table.write(this.access, tables);
    for (const change of pulled.concat(accepted).filter(isRoomDeletion))
      await this.access.removeMany(await this.access.keys(roomPrefix(roomIdOf(change))));
    return wentBack;
  }

  /** Remembers that a person whom another device marked present was seen here too. */
  async noteSeen(key: MarkKey): Promise<void> {
    const [table] = await this.open([dayTables(key)[0]]);
    const mark = table.get(key.participantId) as StoredMark | undefined;
    if (!mark || mark.seenHere) return;
    table.put({ ...mark, seenHere: true } as StoredMark);
    await Table.write(this.access, [table]);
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
      this.damaged = true;
      this.onDamage();
      await Table.write(this.access, tables);
    }
    return tables;
  }
}
