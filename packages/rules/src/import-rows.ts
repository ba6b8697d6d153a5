import * as z from 'zod';

import { externalIdField, idField, personNameField } from './fields';
import { limits } from './limits';

export const TOO_MANY_ROWS_MESSAGE = `Import at most ${limits.importRows.toLocaleString('en-US')} rows at a time`;

const importRow = z.object({ name: z.string(), externalId: z.string().nullish() });
export type ImportRow = z.output<typeof importRow>;

/** A bad row is skipped and never fails the call, so rows are checked for shape alone. */
export const importRequest = z.object({ id: idField, roomId: idField, rows: z.array(importRow) });
export type ImportRequest = z.output<typeof importRequest>;

/** For a request that has not been checked yet. */
export function hasTooManyRows(request: unknown): boolean {
  const { rows }: { rows?: unknown } = Object(request);
  return Array.isArray(rows) && rows.length > limits.importRows;
}

export const importReply = z.object({ added: z.number(), skipped: z.number() });
export type ImportReply = z.output<typeof importReply>;

/** `bad_name` and `bad_id` are too long, or hold a character that cannot be saved. */
export type SkipReason = 'empty_name' | 'bad_name' | 'bad_id' | 'id_in_room' | 'id_repeated';

export type JudgedRow = { name: string; externalId: string | null; skip: SkipReason | null };

/** Each row, trimmed and in order, with the reason why an import skips it, if it does. */
export function judgeImportRows(
  rows: readonly ImportRow[],
  externalIdsInRoom: Iterable<string | null>,
): JudgedRow[] {
  const inRoom = new Set(externalIdsInRoom);
  const earlier = new Set<string>();

  function reasonToSkip(name: string, externalId: string | null): SkipReason | null {
    if (!name) return 'empty_name';
    if (!personNameField.safeParse(name).success) return 'bad_name';
    if (externalId === null) return null;
    if (!externalIdField.safeParse(externalId).success) return 'bad_id';
    if (inRoom.has(externalId)) return 'id_in_room';
    if (earlier.has(externalId)) return 'id_repeated';
    earlier.add(externalId);
    return null;
  }

  return rows.map((row) => {
    const name = row.name.trim();
    const externalId = row.externalId?.trim() || null;
    return { name, externalId, skip: reasonToSkip(name, externalId) };
  });
}
