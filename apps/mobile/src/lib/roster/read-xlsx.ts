import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { read, type CellObject, type Sheet as Grid, type WorkBook } from 'xlsx';

import { MAX_COLUMNS, MAX_SHEET_ROWS, NOT_A_SPREADSHEET, RosterRefusal, tidyCell } from './sheet';
import type { Sheet, SheetRow } from './sheet';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

/** Enough to tell that a sheet is too long without reading all of it. */
const FIRST_PASS_ROWS = 4 * MAX_SHEET_ROWS;

const DAMAGED = 'This XLSX file is damaged. Open it in your spreadsheet program and save it again.';

/** SheetJS unpacks every part whatever its size, so it only gets parts that were unpacked here. */
function unpackWithinLimit(bytes: Uint8Array): Uint8Array {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      total += originalSize;
      if (total <= MAX_UNPACKED_BYTES) return true;
      throw new RosterRefusal(
        'This workbook is too large: it unpacks to more than 40 MB. Save a copy with only names and IDs, in at most 5,000 rows.',
      );
    },
  });
  if (!Object.keys(parts).some((name) => /^xl.workbook/i.test(name))) {
    throw new RosterRefusal(NOT_A_SPREADSHEET);
  }
  // It also makes a cell for every place that a link covers, which may be the whole sheet.
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (xml.includes('hyperlink '))
      parts[name] = strToU8(xml.replace(/<(\w+:)?hyperlink [^<>]*>/g, ''));
  }
  return zipSync(parts, { level: 0 });
}

/** The shown text keeps an ID's leading zeros, but shortens a long one to 2.027E+11. */
function textOf(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const shownLoosely = /^(General|@|0|#,##0)(\.0+)?(_.)*$|E\+/i.test(String(cell.z ?? 'General'));
  return tidyCell(cell.t === 'n' && !shownLoosely && cell.w ? cell.w : String(cell.v));
}

function rowsOf(sheet: Grid): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, row] of Object.entries<CellObject[]>(sheet['!data'] ?? [])) {
    if (rows.length > MAX_SHEET_ROWS) break;
    const cells = Array.from(row.slice(0, MAX_COLUMNS), textOf);
    if (cells.some(Boolean)) rows.push({ number: Number(index) + 1, cells });
  }
  return rows;
}

function parse(zip: Uint8Array, only: { sheetRows: number } | { sheets: string }): WorkBook {
  return read(zip, { dense: true, cellNF: true, cellHTML: false, cellFormula: false, ...only });
}

/** The visible sheets. */
export function readXlsx(bytes: Uint8Array): Sheet[] {
  try {
    const zip = unpackWithinLimit(bytes);
    const book = parse(zip, { sheetRows: FIRST_PASS_ROWS });
    const visible = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
    return visible.map((name) => {
      const rows = rowsOf(book.Sheets[name]);
      const isDone = !('!fullref' in book.Sheets[name]) || rows.length > MAX_SHEET_ROWS;
      return { name, rows: isDone ? rows : rowsOf(parse(zip, { sheets: name }).Sheets[name]) };
    });
  } catch (error) {
    throw error instanceof RosterRefusal ? error : new RosterRefusal(DAMAGED);
  }
}
