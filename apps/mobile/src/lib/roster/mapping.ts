import { foldText } from '@qr-attendance/rules';

import { countsRows, isPlaceholder, looksLikeId, looksLikeName } from './cell-kinds';
import { findNamedHeader, findUnnamedHeader, headingsAt, NO_HEADER } from './header-row';
import { ID_ROLES, roleOf, type Role } from './headings';
import { cellAt, filledCellsOf, shareOf, type Sheet, type SheetRow } from './sheet';

export type Mapping = {
  /** The index of the last row above the people, or `NO_HEADER`. */
  header: number;
  /** Joined with spaces, in this order. Empty when no column looks like names. */
  nameColumns: number[];
  idColumn: number | null;
};

type Column = { index: number; heading: string; role: Role | undefined; values: string[] };

function distinctShare({ values }: Column): number {
  return new Set(values).size / values.length;
}

function holdsNames({ values }: Column): boolean {
  return shareOf(values, looksLikeName) >= 0.5;
}

function namesByHeading(columns: Column[], body: SheetRow[]): Column[] {
  const find = (role: Role): Column | undefined =>
    columns.find((column) => column.role === role && (role !== 'person' || holdsNames(column)));
  const leading = find('leadingFamilyName');
  const given = find('givenName');
  const family = find('familyName') ?? leading;
  const plain = find('plainName');
  const includes = (whole: Column, part: Column): boolean =>
    shareOf(body, (row) => {
      const [wholeText, partText] = [whole, part].map(({ index }) => foldText(cellAt(row, index)));
      return wholeText !== partText && wholeText.includes(partText);
    }) > 0.5;

  const halves = [given, family].filter((half) => half !== undefined);
  const whole = find('fullName') ?? plain ?? find('person') ?? find('likelyName');
  if (whole && halves.every((half) => includes(whole, half))) return [whole];
  if (halves.length < 2 && whole?.role === 'fullName') return [whole];
  const parts = leading
    ? [leading, given ?? plain]
    : [given ?? plain, find('familyNamePrefix'), family ?? plain, find('secondFamilyName')];
  return parts.filter((part) => part !== undefined);
}

function namesByContent(columns: Column[], body: SheetRow[]): Column[] {
  const candidates = columns.filter(
    (column) =>
      (!column.role || columns.length === 1) &&
      holdsNames(column) &&
      column.values.length >= body.length / 2 &&
      shareOf(column.values, (text) => /^[A-Z]$/i.test(text)) < 0.5,
  );
  const spaced = ({ values }: Column): boolean => shareOf(values, (v) => v.includes(' ')) >= 0.5;
  const varied = candidates.filter((column) => distinctShare(column) > 0.5);
  const first = varied[0] ?? candidates[0];
  if (!first) return [];
  const next = varied.find((column) => column.index === first.index + 1);
  if (spaced(first) || !next) return [first];
  return spaced(next) ? [next] : [first, next];
}

function idByHeading(columns: Column[]): Column | undefined {
  const trusted = (column: Column): boolean => {
    if (column.role === 'ownId' || column.role === 'plainId') return true;
    return distinctShare(column) > 0.9 && !countsRows(column.values);
  };
  return ID_ROLES.flatMap((role) => columns.filter((column) => column.role === role)).find(trusted);
}

function idByContent(columns: Column[], name: Column | undefined): Column | undefined {
  return columns.find(
    (column) =>
      shareOf(column.values, looksLikeId) >= 0.9 &&
      distinctShare(column) > 0.9 &&
      !(countsRows(column.values) && column.index < (name?.index ?? 0)),
  );
}

/** The likeliest columns, given which row is the header. */
export function guessColumns({ rows }: Sheet, header: number): Mapping {
  const body = rows.slice(header + 1);
  const columns = headingsAt(rows, header)
    .map((heading, index): Column => {
      const values = filledCellsOf(body, index).filter((text) => !isPlaceholder(text));
      return { index, heading, role: roleOf(heading), values };
    })
    .filter(({ values }) => values.length > 0);
  const headed = namesByHeading(columns, body);
  const names = headed.length > 0 ? headed : namesByContent(columns, body);
  const rest = columns.filter((column) => !names.includes(column));
  // Under headings that we can read, an unknown column of numbers is an age or a score.
  const unknown = rest.filter(({ role, heading }) => !role && (headed.length === 0 || !heading));
  const id = idByHeading(rest) ?? idByContent(unknown, names[0]);
  return { header, nameColumns: names.map(({ index }) => index), idColumn: id?.index ?? null };
}

export function guessMapping(sheet: Sheet): Mapping {
  const named = findNamedHeader(sheet.rows);
  return guessColumns(sheet, named === NO_HEADER ? findUnnamedHeader(sheet.rows) : named);
}

/** A column with the same heading as the names, as when two lists stand side by side. */
export function twinOfNameColumn({ rows }: Sheet, { header, nameColumns }: Mapping): number | null {
  const headings = headingsAt(rows, header);
  const twin = headings.findIndex(
    (heading, column) =>
      heading && heading === headings[nameColumns[0]] && !nameColumns.includes(column),
  );
  return twin < 0 ? null : twin;
}

/** The first sheet with a heading for names and someone under it, or else the longest. */
export function guessSheet(sheets: Sheet[]): Sheet {
  const headed = sheets.find(({ rows }) => {
    const header = findNamedHeader(rows);
    return header !== NO_HEADER && header < rows.length - 1;
  });
  return headed ?? sheets.reduce((a, b) => (b.rows.length > a.rows.length ? b : a));
}
