import { randomBytes, randomUUID } from 'node:crypto';

import {
  judgeImportRows,
  QR_TOKEN_BYTES,
  qrTokenFrom,
  type ImportReply,
  type ImportRequest,
  type ImportRow,
  type JudgedRow,
  type Participant,
} from '@qr-attendance/rules';

import { sqlWithin, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { underLedgerLock } from './ledger';
import { UNKNOWN_ROOM } from './refusals';
import { noRows } from './tables';
import { writeRows } from './write-rows';

function newParticipants(roomId: string, rows: JudgedRow[]): Participant[] {
  const now = new Date().toISOString();
  const random = randomBytes(rows.length * QR_TOKEN_BYTES);
  return rows.map(({ name, externalId }, index) => ({
    id: randomUUID(),
    roomId,
    name,
    externalId,
    notes: null,
    qrToken: qrTokenFrom(random.subarray(index * QR_TOKEN_BYTES, (index + 1) * QR_TOKEN_BYTES)),
    active: true,
    activeUpdatedAt: now,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  }));
}

/** Asks for the file's own IDs alone, since a room may hold any number of people. */
async function idsAlreadyInRoom(
  tx: Transaction,
  roomId: string,
  rows: ImportRow[],
): Promise<string[]> {
  const wanted = judgeImportRows(rows, []).flatMap((row) =>
    row.skip ? [] : (row.externalId ?? []),
  );
  if (wanted.length === 0) return [];
  const [{ found }] = await sqlWithin(tx)<{ found: string[] }>(
    // LIMIT keeps each lookup an index probe. `= ANY` would compare every person with every ID.
    `SELECT coalesce(json_agg(wanted), '[]') AS found FROM unnest($2::text[]) wanted,
      LATERAL (SELECT FROM "Participant" WHERE "roomId" = $1::uuid AND "externalId" = wanted LIMIT 1) p`,
    [roomId, wanted],
  );
  return found;
}

/** Adds a spreadsheet's people to a room, once for each `id`. */
export async function importPeople(
  ownerId: string,
  { id, roomId, rows }: ImportRequest,
): Promise<ImportReply> {
  return underLedgerLock(ownerId, async (tx, ledger) => {
    const select = { added: true, skipped: true };
    const answered = await tx.import.findUnique({ where: { ownerId_id: { ownerId, id } }, select });
    if (answered) return answered;
    if ((await tx.room.count({ where: { id: roomId, ownerId, deletedAt: null } })) === 0)
      throw new ApiError(UNKNOWN_ROOM.status, UNKNOWN_ROOM.code, UNKNOWN_ROOM.message);

    const judged = judgeImportRows(rows, await idsAlreadyInRoom(tx, roomId, rows));
    const participants = newParticipants(
      roomId,
      judged.filter((row) => !row.skip),
    );
    await writeRows(sqlWithin(tx), ownerId, ledger, { ...noRows(), participants });
    const added = participants.length;
    return tx.import.create({ data: { ownerId, id, added, skipped: rows.length - added }, select });
  });
}
