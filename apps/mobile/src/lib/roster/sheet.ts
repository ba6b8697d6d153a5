import { limits } from '@qr-attendance/rules';

/** `number` is the row's number in the user's spreadsheet program. */
export type SheetRow = { number: number; cells: string[] };

/** Empty rows are left out. */
export type Sheet = { name: string; rows: SheetRow[] };

/** A reason not to import a file, in words for the organizer. */
export class RosterRefusal extends Error {}

export const NOT_A_SPREADSHEET = 'This file is not a CSV or XLSX spreadsheet.';
export const MAX_COLUMNS = 200;
export const HEADER_SEARCH_ROWS = 30;

/** Readers stop here: enough for the people, a title and a footer. */
export const MAX_SHEET_ROWS = limits.importRows + 2 * HEADER_SEARCH_ROWS;

export function refuseIfTooLarge(byteCount: number): void {
  if (byteCount <= 10 * 2 ** 20) return;
  throw new RosterRefusal('This file is larger than 10 MB. Save a copy with only names and IDs.');
}

/** A cell as it looks: on one line, without invisible characters, cut well past the longest name. */
export function tidyCell(text: string): string {
  const visible = text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Cs}]/gu, '');
  const oneLine = visible.replace(/[\s\p{Cc}]+/gu, ' ');
  return oneLine.trim().slice(0, 500).normalize();
}

export function filledCellsOf(rows: SheetRow[], column: number): string[] {
  return rows.map(({ cells }) => cells[column]).filter(Boolean);
}

/** Whether more than half of the values pass. */
export function mostOf<Value>(
  values: Value[],
  passes: (value: Value, at: number) => unknown,
): boolean {
  return values.filter(passes).length > values.length / 2;
}

/** 0 is "A" and 26 is "AA". */
export function columnLetter(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26 ? letter : columnLetter(Math.floor(column / 26) - 1) + letter;
}
