import { foldText } from '@qr-attendance/rules';

import { looksLikeId, looksLikeName, SHORTENED } from './cell-kinds';
import { entriesOf, idsIn, valueAt, type Entry, type Mapping } from './entries';
import { findHeader, findNamedHeader, headingsAt, NO_HEADER } from './header-row';
import { ANYONE, PARTICIPANTS, roleOf, type Role } from './headings';
import { mostOf, type Sheet } from './sheet';

/** `values` has one for each row under the header, and `filled` leaves out the empty ones. */
type Column = { index: number; role: Role | undefined; values: string[]; filled: string[] };

function varies({ values, filled }: Column): boolean {
  return filled.length >= values.length / 2 && new Set(filled).size > filled.length / 2;
}

function namesByHeading(columns: Column[]): Column[] {
  const find = (role: Role): Column | undefined =>
    columns.find((column) => column.role === role && (role !== 'likelyName' || varies(column)));
  const [given, leading, plain] = [find('givenName'), find('leadingFamilyName'), find('plainName')];
  const family = find('familyName') ?? leading;
  const whole = find('fullName') ?? plain ?? find('likelyName');
  const isInWhole = (half?: Column): boolean =>
    !half ||
    mostOf(
      whole?.values ?? [],
      (text, at) => text !== half.values[at] && foldText(text).includes(foldText(half.values[at])),
    );
  if (whole?.role === 'fullName' && !(given && family)) return [whole];
  if (whole && isInWhole(given) && isInWhole(family)) return [whole];
  const parts = leading
    ? [leading, given ?? plain]
    : [given ?? plain, find('familyPrefixName'), family ?? plain, find('secondFamilyName')];
  return parts.filter((part) => part !== undefined);
}

/** The first column of varied words, and its neighbour if each holds half a name. */
function namesByContent(columns: Column[]): Column[] {
  const possible = columns.filter(
    ({ role, filled }) => role !== 'other' && !mostOf(filled, (text) => /^[A-Z]$/i.test(text)),
  );
  const [first = possible[0], next] = possible.filter(varies);
  const isWhole = ({ filled }: Column): boolean => mostOf(filled, (text) => text.includes(' '));
  if (!next || next.index !== first.index + 1 || isWhole(first)) return first ? [first] : [];
  return isWhole(next) ? [next] : [first, next];
}

/** An ID tells people apart and is no row index. A wrong one would drop people as duplicates. */
function holdsIds({ role, index }: Column, people: Entry[], nameColumn: number): boolean {
  const ids = idsIn(people, index);
  const filled = ids.filter(Boolean);
  const distinct = new Set(filled).size;
  const bearers = new Set(ids.flatMap((id, at) => (id ? id + people[at].name : [])));
  const shared = filled.some((id) => SHORTENED.test(id)) ? 0 : bearers.size - distinct;
  const counts =
    +filled[0] < 100 && mostOf(filled, (id, at) => +id < 2 || +id === +filled[at - 1] + 1);
  // Under a heading that says "ID", a slip or two is reported rather than held against the column.
  const slips = counts && filled.includes(filled[0], 1) ? 0 : Math.max(1, distinct / 20);
  // An export's own "id" stands before the names and has no leading zeros.
  const isGiven = role === 'plainId' && (index > nameColumn || /^0\d/.test(filled[0]));
  if (counts && role !== 'ownId' && !isGiven) return false;
  if (role === 'ownId' || role === 'plainId') return shared <= slips && shared < distinct;
  const isEven = (id: string): boolean =>
    id.length > 3 && Math.abs(id.length - filled[0].length) < 2;
  return shared === 0 && mostOf(ids, (id) => looksLikeId(id) && (role ?? isEven(id)));
}

/** The likeliest columns, given which row is the header. */
export function guessColumns(sheet: Sheet, header: number): Mapping {
  const body = sheet.rows.slice(header + 1);
  const headings = headingsAt(sheet.rows, header);
  const columns = headings.map((heading, index): Column => {
    const values = body.map((row) => valueAt(row, index));
    return { index, role: roleOf(heading, PARTICIPANTS), values, filled: values.filter(Boolean) };
  });
  const worded = columns.filter(({ role, filled }) => {
    const isCertain = role?.endsWith('Name') && role !== 'likelyName';
    return mostOf(filled, (text) => (isCertain ? /\p{L}/u.test(text) : looksLikeName(text)));
  });
  // A contact or a parent is the participant only where the file names nobody else.
  const ofAnyone = worded.map((one) => ({ ...one, role: roleOf(headings[one.index], ANYONE) }));
  const guesses = [namesByHeading(worded), namesByHeading(ofAnyone), namesByContent(ofAnyone)];
  const nameColumns = guesses.find(({ length }) => length > 0)?.map(({ index }) => index) ?? [];

  const entries = entriesOf(sheet, { header, nameColumns, idColumn: null });
  const people = entries.filter(({ kind, name }) => kind === 'person' && name);
  const id = ['ownId', 'plainId', 'likelyId', undefined]
    .flatMap((role) => columns.filter((one) => one.role === role))
    .filter(
      ({ index, role, filled }) =>
        !nameColumns.includes(index) && (role ?? filled.some(looksLikeId)),
    )
    .find((column) => holdsIds(column, people, nameColumns[0]));
  return { header, nameColumns, idColumn: id?.index ?? null };
}

export function guessMapping(sheet: Sheet): Mapping {
  return guessColumns(sheet, findHeader(sheet.rows));
}

/** The first sheet with a heading for names and someone under it, or else the longest. */
export function guessSheet(sheets: Sheet[]): Sheet {
  const headed = sheets.find(({ rows }) => findNamedHeader(rows.slice(0, -1)) !== NO_HEADER);
  return headed ?? sheets.reduce((a, b) => (b.rows.length > a.rows.length ? b : a));
}
