import { runSql } from '@/lib/database';

import type { Position } from './ledger';

/** How far a caller has read, under which protocol, and where the account stood at the time. */
export type Cursor = { seen: number; protocol: number; stood: Position };

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const CURSOR = new RegExp(`^(${UUID})\\.(\\d{1,9})(?:\\.(\\d)\\.(\\d{1,9})\\.(${UUID})?)?$`);

export function writeCursor({ seen, protocol, stood }: Cursor): string {
  return [stood.generation, seen, protocol, stood.revision, stood.seal].join('.');
}

/** Null for none or a damaged one. A cursor of two parts was given before anything was left out. */
export function readCursor(text: string | null, ownProtocol: number): Cursor | null {
  const [, generation, seen, protocol = ownProtocol, revision = seen, seal = null] =
    CURSOR.exec(text ?? '') ?? [];
  if (!generation || Number(seen) > Number(revision)) return null;
  const stood = { generation, revision: Number(revision), seal };
  return { seen: Number(seen), protocol: Number(protocol), stood };
}

/** The revision to pull from: 0 in another generation, or where the cursor passed rows over. */
export function revisionSeen(cursor: Cursor | null, ledger: Position, protocol: number): number {
  const holds = cursor?.stood.generation === ledger.generation && cursor.protocol >= protocol;
  return holds ? cursor.seen : 0;
}

/** True when the caller saw writes that this database lacks, because an older copy was put back. */
export async function sawLostHistory(
  ownerId: string,
  cursor: Cursor | null,
  ledger: Position,
): Promise<boolean> {
  if (cursor?.stood.generation !== ledger.generation) return false;
  const { revision, seal } = cursor.stood;
  if (revision > ledger.revision) return true;
  if (!seal || seal === ledger.seal) return false;
  const sql = 'SELECT 1 FROM "Seal" WHERE "ownerId" = $1 AND revision = $2 AND seal = $3::uuid';
  return (await runSql(sql, [ownerId, revision, seal])).length === 0;
}
