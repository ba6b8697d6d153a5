import type { Position } from './ledger';

export function writeCursor({ generation, revision }: Position): string {
  return `${generation}.${revision}`;
}

/** The revision that a cursor has reached in `generation`: 0 for any other, or a damaged one. */
export function revisionSeen(cursor: string | null, generation: string): number {
  const match = /^(.{36})\.(\d{1,10})$/.exec(cursor ?? '');
  return match?.[1] === generation ? Number(match[2]) : 0;
}

/** Such a cursor means that a backup was restored, whose revisions are about to be used again. */
export function isAhead(cursor: string | null, ledger: Position): boolean {
  return revisionSeen(cursor, ledger.generation) > ledger.revision;
}
