import { DIGIT, looksLikeId, looksLikeName, TITLE } from './cell-kinds';
import { roleOf, type Role } from './headings';
import { filledCellsOf, HEADER_SEARCH_ROWS, mostOf, type SheetRow } from './sheet';
import { ALSO_A_NAME } from './vocabulary';

export const NO_HEADER = -1;

const widthOf = ({ cells }: SheetRow): number => cells.filter(Boolean).length;
const isValue = (text: string): boolean => DIGIT.test(text) || text.includes('@');

export function rowsAfter(rows: SheetRow[], index: number): SheetRow[] {
  return rows.slice(index + 1, index + 1 + HEADER_SEARCH_ROWS);
}

/** A row with an ID or an e-mail address like the others' is somebody's, whatever its words. */
export function isLikeOthers({ cells }: SheetRow, others: SheetRow[]): boolean {
  const shapeOf = (text: string): string => (text.includes('@') ? '@' : text.replace(/\d/g, '0'));
  return cells.some(
    (text, column) =>
      (text.includes('@') || looksLikeId(text)) &&
      mostOf(filledCellsOf(others, column), (one) => shapeOf(one) === shapeOf(text)),
  );
}

/** "Student" above "Teacher" is a value and no heading, and so is "Elm Street". */
function rolesIn(row: SheetRow, others: SheetRow[]): Role[] {
  const roles = row.cells.flatMap((text, at) => {
    const role = roleOf(text);
    if (!role || (role === 'other' && text.includes(' '))) return [];
    return mostOf(others.slice(-5), ({ cells }) => roleOf(cells[at] ?? '') === role) ? [] : [role];
  });
  const mayBeName = roles.length === 1 && row.cells.some((text) => ALSO_A_NAME.test(text));
  return mayBeName || isLikeOthers(row, others) ? [] : roles;
}

function isTitle(row: SheetRow, below: SheetRow[]): boolean {
  const isWorded = ({ cells }: SheetRow): boolean => TITLE.test(cells.join());
  if (widthOf(row) > 1 || below.length === 0) return false;
  const isList = !mostOf(below, (other) => widthOf(other) > 1);
  if (isList) return isWorded(row) && !mostOf(below, isWorded);
  return isWorded(row) || row.cells.some(isValue) || below[0].number > row.number + 1;
}

function headerScore(row: SheetRow, index: number, rows: SheetRow[]): number {
  const below = rowsAfter(rows, index);
  const above = rows.slice(0, index);
  const roles = rolesIn(row, [...above, ...below]);
  const saysName = roles.includes('fullName') || roles.includes('plainName');
  // One loose word such as "Student" heads a table only from its top, with nobody above it.
  const isApart = widthOf(row) > 1 && rows[index - 1]?.number < row.number - 1;
  const isTop = isApart || above.every((one) => widthOf(one) < widthOf(row) || isTitle(one, below));
  if (!roles.some((role) => role.endsWith('Name'))) return 0;
  if (!saysName && roles.length === 1 && !isTop) return 0;
  const spansTable = !mostOf(below, (other) => widthOf(other) > widthOf(row));
  const isCaption = row.cells.some((text) => text.endsWith(':'));
  const signs = [saysName, isApart, roles.length > 1, !isCaption];
  return (spansTable ? 5 : 1) + signs.filter(Boolean).length;
}

/** "First" and "Last" under a merged "Name". */
function continuesHeader(rows: SheetRow[], index: number): boolean {
  const roles = rows[index]?.cells.map((text) => roleOf(text)) ?? [];
  return index > 0 && roles.includes('givenName') && roles.includes('familyName');
}

/** The index of the row whose headings name a column of people. */
export function findNamedHeader(rows: SheetRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((row, at) => headerScore(row, at, rows));
  const best = scores.indexOf(Math.max(1, ...scores));
  return continuesHeader(rows, best + 1) ? best + 1 : best;
}

/** The last row above the people. Unknown headings show as words on top of numbers or addresses. */
export function findHeader(rows: SheetRow[]): number {
  const named = findNamedHeader(rows);
  if (named !== NO_HEADER) return named;
  const top = rows.findIndex((row, at) => !isTitle(row, rowsAfter(rows, at)));
  const [row, below] = [rows[top], rowsAfter(rows, top)];
  const standsOut = row.cells.some((text, at) => {
    const values = filledCellsOf(below, at);
    return looksLikeName(text) && values.length > 0 && values.every(isValue);
  });
  const isWorded = rolesIn(row, below).length > 1 || /\bname\b/i.test(row.cells.join());
  return (standsOut || isWorded) && !row.cells.some(isValue) ? top : top - 1;
}

/** Each column's heading; a header of two rows leaves some of them in the upper one. */
export function headingsAt(rows: SheetRow[], header: number): string[] {
  const upper =
    continuesHeader(rows, header) && widthOf(rows[header - 1]) > 1 ? rows[header - 1].cells : [];
  const length = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length }, (_, at) => rows[header]?.cells[at] || upper[at] || '');
}
