import { limits } from '@qr-attendance/rules';

import { hasDigit, isPlaceholder, isRowLabel } from './cell-kinds';
import { NO_HEADER } from './header-row';
import type { Mapping } from './mapping';
import {
  cellAt,
  columnLetter,
  filledCount,
  MAX_SHEET_ROWS,
  TOO_MANY_ROWS,
  type Sheet,
  type SheetRow,
} from './sheet';

/** One row under the header, as the mapping reads it. */
export type Entry = {
  rowNumber: number;
  name: string;
  externalId: string;
  /** False for a gradebook's "Points Possible", a total or a repeated header. */
  isPerson: boolean;
};

/** Gradebooks put up to this many rows about the assignments under the header. */
const GRADEBOOK_ROWS = 4;

/** The "12. " or bullet of a list that was typed by hand. */
const LIST_MARKER = /^(\d+[.)]|[-•*]) (?=\p{L})/u;

function valueAt(row: SheetRow, column: number): string {
  // Exports write ="007" or '007 to keep Excel from dropping the zeros.
  const text = cellAt(row, column).replace(/^="(.*)"$|^'(\d+)$/, '$1$2');
  return isPlaceholder(text) ? '' : text;
}

function entryOf(row: SheetRow, { nameColumns, idColumn }: Mapping, header?: SheetRow): Entry {
  const name = nameColumns
    .map((column) => valueAt(row, column))
    .filter(Boolean)
    .join(' ')
    .replace(LIST_MARKER, '');
  const externalId = idColumn === null ? '' : valueAt(row, idColumn).replace(/^(\d+)\.0$/, '$1');
  const repeatsHeader =
    name !== '' && nameColumns.every((column) => header?.cells[column] === row.cells[column]);
  const label = row.cells.find(Boolean) ?? '';
  const isLabelled = name
    ? isRowLabel(name)
    : isRowLabel(label) && (label === externalId || !hasDigit(externalId));
  const isRule = filledCount(row) === row.cells.filter(isPlaceholder).length;
  return {
    rowNumber: row.number,
    name,
    externalId,
    isPerson: !(repeatsHeader || isLabelled || isRule),
  };
}

export function entriesOf({ rows }: Sheet, mapping: Mapping): Entry[] {
  const header = mapping.header === NO_HEADER ? undefined : rows[mapping.header];
  const entries = rows.slice(mapping.header + 1).map((row) => entryOf(row, mapping, header));
  // Canvas has a row without a label above "Points Possible".
  const top = entries.slice(0, GRADEBOOK_ROWS);
  const firstLabel = top.findIndex((entry) => !entry.isPerson);
  const above = top.slice(0, Math.max(firstLabel, 0));
  if (above.every((entry) => !entry.name && !entry.externalId)) {
    for (const entry of above) entry.isPerson = false;
  }
  return entries;
}

/** Why these entries cannot be imported, if there is a reason. */
export function problemWith(sheet: Sheet, mapping: Mapping, entries: Entry[]): string | null {
  const people = entries.filter((entry) => entry.isPerson);
  if (sheet.rows.length > MAX_SHEET_ROWS || people.length > limits.importRows) return TOO_MANY_ROWS;
  if (entries.length === 0) return 'This file has no rows under its header.';
  if (!entries.some((entry) => entry.name)) return 'No column of names was found in this file.';
  const shortened = people.find((entry) => /^\d([.,]\d+)?E\+\d+$/i.test(entry.externalId));
  if (shortened && mapping.idColumn !== null) {
    return `The ID in cell ${columnLetter(mapping.idColumn)}${shortened.rowNumber} was shortened to ${shortened.externalId} when the file was saved. Import the original XLSX file, or format the column as text and enter the IDs again.`;
  }
  return null;
}
