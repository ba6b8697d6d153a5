import { hasDigit, looksLikeName, looksLikeTitle } from './cell-kinds';
import { ID_ROLES, NAME_ROLES, roleOf, type Role } from './headings';
import {
  cellAt,
  filledCellsOf,
  filledCount,
  HEADER_SEARCH_ROWS,
  shareOf,
  widthOf,
  type SheetRow,
} from './sheet';

export const NO_HEADER = -1;

function rowsAfter(rows: SheetRow[], index: number): SheetRow[] {
  return rows.slice(index + 1, index + 1 + HEADER_SEARCH_ROWS);
}

/** A word that keeps coming back in its column, such as the role "Student", is not a heading. */
function rolesIn(rows: SheetRow[], index: number): Role[] {
  const below = rowsAfter(rows, index);
  const others = [...rows.slice(0, index), ...below];
  return rows[index].cells.flatMap((text, column) => {
    const role = roleOf(text);
    const repeats = role && shareOf(others, (row) => cellAt(row, column) === text) > 0.4;
    return role && role !== 'someoneElsesName' && !repeats ? [role] : [];
  });
}

function headerScore(rows: SheetRow[], index: number): number {
  const row = rows[index];
  const roles = rolesIn(rows, index);
  const names = roles.filter((role) => NAME_ROLES.includes(role));
  if (names.length === 0) return 0;
  const certain = roles.length > 1 || names[0] === 'fullName' || names[0] === 'plainName';
  // "Ho" and "Elev" are also people's names, so alone they only count at the top of the table.
  const topOfTable = rows
    .slice(0, index)
    .every((above) => filledCount(above) < filledCount(row) || looksLikeTitle(above.cells.join()));
  if (!certain && !topOfTable) return 0;
  const spansTable = shareOf(rowsAfter(rows, index), (r) => filledCount(r) <= filledCount(row));
  const isCaption = row.cells.some((text) => text.endsWith(':'));
  const hasId = roles.some((role) => ID_ROLES.includes(role));
  return 1 + Number(certain) + Number(hasId) + 2 * spansTable - Number(isCaption) / 2;
}

/** The index of the row whose headings name a column of people. */
export function findNamedHeader(rows: SheetRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((_, index) => headerScore(rows, index));
  const best = Math.max(0, ...scores);
  if (best === 0) return NO_HEADER;
  const index = scores.indexOf(best);
  return continuesHeader(rows, index + 1) ? index + 1 : index;
}

/** "First" and "Last" under a merged "Name". */
function continuesHeader(rows: SheetRow[], index: number): boolean {
  if (index < 1 || index >= rows.length) return false;
  const roles = rows[index].cells.map(roleOf);
  return roles.includes('givenName') && roles.includes('familyName');
}

/** Each column's heading; a header of two rows leaves some of them in the upper one. */
export function headingsAt(rows: SheetRow[], header: number): string[] {
  const upper = continuesHeader(rows, header) ? rows[header - 1] : undefined;
  return Array.from({ length: widthOf(rows) }, (_, column) => {
    const own = header === NO_HEADER ? '' : cellAt(rows[header], column);
    return own || (upper && filledCount(upper) > 1 ? cellAt(upper, column) : '');
  });
}

function isTitle(row: SheetRow, below: SheetRow[]): boolean {
  const column = row.cells.findIndex(Boolean);
  const alike = shareOf(filledCellsOf(below, column), looksLikeTitle) > 0.5;
  const narrower = shareOf(below, (other) => filledCount(other) > filledCount(row)) > 0.5;
  const setApart = narrower && below[0].number > row.number + 1;
  return (
    filledCount(row) === 1 && (looksLikeTitle(row.cells[column]) ? narrower || !alike : setApart)
  );
}

/** Words on top of a column of numbers or e-mail addresses. */
function standsOut(row: SheetRow, below: SheetRow[]): boolean {
  const isValue = (text: string): boolean => hasDigit(text) || text.includes('@');
  return (
    !row.cells.some(isValue) &&
    row.cells.some(
      (text, column) =>
        looksLikeName(text) && shareOf(filledCellsOf(below, column), isValue) >= 0.9,
    )
  );
}

/** The last row above the people, in a file whose headings are missing or unknown to us. */
export function findUnnamedHeader(rows: SheetRow[]): number {
  const last = Math.min(rows.length - 1, HEADER_SEARCH_ROWS);
  let index = 0;
  while (index < last && isTitle(rows[index], rowsAfter(rows, index))) index++;
  const row = rows[index];
  if (!row) return NO_HEADER;
  const known = rolesIn(rows, index).some((role) => role === 'other' || ID_ROLES.includes(role));
  const unlikeData = shareOf(row.cells.filter(Boolean), hasDigit) === 0;
  return (known && unlikeData) || standsOut(row, rowsAfter(rows, index)) ? index : index - 1;
}
