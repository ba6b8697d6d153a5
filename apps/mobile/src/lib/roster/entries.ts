import { limits } from '@qr-attendance/rules';

import { DIGIT, PLACEHOLDER, ROW_LABELS, SHORTENED } from './cell-kinds';
import { isLikeOthers, rowsAfter } from './header-row';
import { roleOf } from './headings';
import { columnLetter, MAX_SHEET_ROWS, type Sheet, type SheetRow } from './sheet';

/** `header` is the index of the last row above the people. The name's parts are joined in order. */
export type Mapping = { header: number; nameColumns: number[]; idColumn: number | null };

/** A `label` is a total, a footnote or a gradebook's own row. */
type Kind = 'person' | 'header' | 'label';
export type Entry = { source: SheetRow; kind: Kind; name: string; externalId: string };

/** A longer run of empty rows is space, and not a list's missing names. */
const MAX_BLANKS = 10;

/** Without the guard that keeps Excel off leading zeros (="007", '007), or a list's "12. ". */
export function valueAt({ cells }: SheetRow, column: number): string {
  const text = cells[column]?.replace(/^="(.*)"$|^'(\d+)$|^(\d+)\.0$/, '$1$2$3') ?? '';
  return PLACEHOLDER.test(text) ? '' : text.replace(/^(\d+[.)]|[-•*]) (?=\p{L})/u, '');
}

/** Among numbered IDs, a word or a zero that several people share stands for a missing one. */
export function idsIn(entries: Entry[], column: number): string[] {
  const ids = entries.map(({ source }) => valueAt(source, column).replace(/^(none|pending)$/i, ''));
  if (!ids.some((id) => DIGIT.test(id))) return ids;
  const bearers = new Map(ids.map((id, at) => [id, entries[at].name]));
  const shared = new Set(ids.filter((id, at) => bearers.get(id) !== entries[at].name));
  return ids.map((id) => (shared.has(id) && /^(\P{Nd}+|0+)$/u.test(id) ? '' : id));
}

/** In a list of names alone, an empty row between two people is a row without a name. */
function withBlanks(entry: Entry, index: number, entries: Entry[]): Entry[] {
  const above = entries[index - 1];
  if (above?.kind !== 'person' || entry.kind !== 'person') return [entry];
  if (entry.source.number - above.source.number > MAX_BLANKS) return [entry];
  const blanks: Entry[] = [];
  for (let number = above.source.number + 1; number < entry.source.number; number++) {
    blanks.push({ ...above, name: '', externalId: '', source: { number, cells: [] } });
  }
  return [...blanks, entry];
}

/** Every row of the sheet, so that none can vanish. */
export function entriesOf({ rows }: Sheet, { header, nameColumns, idColumn }: Mapping): Entry[] {
  function kindOf(row: SheetRow, index: number, name: string): Kind {
    const isHeader = nameColumns.every((at) => rows[header]?.cells[at] === row.cells[at]);
    if (index === header || (name && isHeader)) return 'header';
    // A sort that took the header along leaves people above it.
    if (index < header)
      return name && isLikeOthers(row, rowsAfter(rows, header)) ? 'person' : 'header';
    const text = name || (row.cells.find(Boolean) ?? '');
    const isCount = /^\d+ \S+$/.test(text) && roleOf(text) === 'likelyName';
    return isCount || ROW_LABELS.some((label) => label.test(text)) ? 'label' : 'person';
  }
  const entries = rows.map((row, index): Entry => {
    const name = nameColumns.flatMap((column) => valueAt(row, column) || []).join(' ');
    return { source: row, kind: kindOf(row, index, name), name, externalId: '' };
  });
  if (idColumn !== null)
    idsIn(entries, idColumn).forEach((id, at) => (entries[at].externalId = id));
  // Canvas has a row without a label above "Points Possible".
  const [first, second] = entries.slice(header + 1);
  if (second?.kind === 'label' && !first.name && !first.externalId) first.kind = 'label';
  const isList = rows
    .slice(Math.max(header, 0))
    .every(({ cells }) => cells.filter(Boolean).length === 1);
  return isList ? entries.flatMap(withBlanks) : entries;
}

/** Why these entries cannot be imported, if there is a reason. */
export function problemWith({ rows }: Sheet, mapping: Mapping, entries: Entry[]): string | null {
  const people = entries.filter(({ kind, source }) => kind === 'person' && source.cells.length > 0);
  if (rows.length > MAX_SHEET_ROWS || people.length > limits.importRows) {
    return `This file has more than ${limits.importRows.toLocaleString('en')} rows. Split it and import the parts one by one.`;
  }
  if (entries.every(({ kind }) => kind === 'header'))
    return 'This file has no rows under its header.';
  if (!entries.some(({ name }) => name)) return 'No column of names was found in this file.';
  const shortened = people.find(({ externalId }) => SHORTENED.test(externalId));
  if (!shortened) return null;
  return `The ID in cell ${columnLetter(mapping.idColumn ?? 0)}${shortened.source.number} was shortened to ${shortened.externalId} when the file was saved. Import the original XLSX file, or format the column as text and enter the IDs again.`;
}
