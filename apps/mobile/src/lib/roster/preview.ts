import {
  foldText,
  judgeImportRows,
  type ImportRow,
  type Participant,
  type SkipReason,
} from '@qr-attendance/rules';

import type { Entry } from './entries';

/** The organizer can overrule any but a `SkipReason` by ticking the row. */
export type Reason = SkipReason | 'unticked' | 'name_in_room' | 'header' | 'label';

export type Group = 'valid' | 'skipped' | 'duplicate' | 'ignored';

export type PreviewRow = Entry & {
  /** Null for a row that will be added. */
  reason: Reason | null;
  canTick: boolean;
};

export type Preview = {
  rows: PreviewRow[];
  toAdd: ImportRow[];
  /** Duplicates included, and rows that are not people left out. */
  skipped: number;
};

type Member = Pick<Participant, 'name' | 'externalId'>;

export function groupOf({ reason }: PreviewRow): Group {
  if (reason === null) return 'valid';
  if (reason === 'header' || reason === 'label') return 'ignored';
  return ['id_in_room', 'id_repeated', 'name_in_room'].includes(reason) ? 'duplicate' : 'skipped';
}

/** The entries that may be someone in the room, with no IDs to tell. One entry for each member. */
function findNamesakes(entries: Entry[], members: Member[]): Set<Entry> {
  const idsInFile = new Set(entries.map((entry) => entry.externalId));
  const idsInRoom = new Set(members.map((member) => member.externalId));
  const unmatched = new Map<string, Member[]>();
  for (const member of members) {
    if (member.externalId && idsInFile.has(member.externalId)) continue;
    const key = foldText(member.name);
    unmatched.set(key, (unmatched.get(key) ?? []).concat(member));
  }
  return new Set(
    entries.filter(({ name, externalId }) => {
      const candidates = idsInRoom.has(externalId) ? [] : (unmatched.get(foldText(name)) ?? []);
      const match = candidates.findIndex((member) => !externalId || !member.externalId);
      return match >= 0 && candidates.splice(match, 1);
    }),
  );
}

/** `ticks` holds the organizer's own choices, by row number. */
export function previewOf(
  entries: Entry[],
  members: Member[],
  ticks: ReadonlyMap<number, boolean> = new Map(),
): Preview {
  const namesakes = findNamesakes(entries, members);
  const rows = entries.map((entry): PreviewRow => {
    const namesake = namesakes.has(entry) ? 'name_in_room' : null;
    const doubt = entry.kind === 'person' ? namesake : entry.kind;
    const ticked = ticks.get(entry.source.number) ?? doubt === null;
    return { ...entry, reason: ticked ? null : (doubt ?? 'unticked'), canTick: entry.name !== '' };
  });
  const ticked = rows.filter((row) => row.reason === null);
  const idsInRoom = members.map((member) => member.externalId);
  const toAdd: ImportRow[] = [];
  judgeImportRows(ticked, idsInRoom).forEach(({ skip, name, externalId }, index) => {
    const row = ticked[index];
    if (skip) Object.assign(row, { reason: skip, canTick: false });
    else toAdd.push({ name, externalId });
  });
  const skipped = rows.filter((row) => row.reason && groupOf(row) !== 'ignored').length;
  return { rows, toAdd, skipped };
}
