import { limits } from '@qr-attendance/rules';

/** `number` is the row's number in the user's spreadsheet program. */
export type SheetRow = { number: number; cells: string[] };

/** Empty rows are left out. */
export type Sheet = { name: string; rows: SheetRow[] };

/** A reason not to import a file, in words for the organizer. */
export class RosterRefusal extends Error {}

const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_COLUMNS = 200;

// Well past the longest name, so that a cell that is cut here is still skipped as too long.
const MAX_CELL_LENGTH = 500;

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 30;

/** Readers stop here: enough for the people, a title and a footer. */
export const MAX_SHEET_ROWS = limits.importRows + 2 * HEADER_SEARCH_ROWS;

export const TOO_MANY_ROWS = `This file has more than ${limits.importRows.toLocaleString('en')} rows. Split it and import the parts one by one.`;
export const NOT_A_SPREADSHEET = 'This file is not a CSV or XLSX spreadsheet.';

export function refuseIfTooLarge(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new RosterRefusal('This file is larger than 10 MB. Save a copy with only names and IDs.');
}

/** A cell as it looks: on one line, without padding or invisible characters. */
export function tidyCell(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ud800-\udfff]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize();
}

export function cellAt(row: SheetRow, column: number): string {
  return row.cells[column] ?? '';
}

export function filledCount(row: SheetRow): number {
  return row.cells.filter(Boolean).length;
}

export function widthOf(rows: SheetRow[]): number {
  return rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
}

export function filledCellsOf(rows: SheetRow[], column: number): string[] {
  return rows.map((row) => cellAt(row, column)).filter(Boolean);
}

/** The fraction of the values that pass; 0 when there are none. */
export function shareOf<Value>(values: Value[], passes: (value: Value) => boolean): number {
  return values.length && values.filter(passes).length / values.length;
}

/** 0 is "A" and 26 is "AA". */
export function columnLetter(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26 ? letter : columnLetter(Math.floor(column / 26) - 1) + letter;
}
