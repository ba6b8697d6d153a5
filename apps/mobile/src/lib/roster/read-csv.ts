import Papa from 'papaparse';

import { hasDigit } from './cell-kinds';
import { findNamedHeader, NO_HEADER } from './header-row';
import { ID_ROLES, roleOf } from './headings';
import {
  cellAt,
  filledCount,
  HEADER_SEARCH_ROWS,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
  NOT_A_SPREADSHEET,
  RosterRefusal,
  shareOf,
  tidyCell,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;

const NOT_UTF8 =
  'This file is not UTF-8 text. Open it in your spreadsheet program, choose Save As, and pick "CSV UTF-8" or XLSX.';

/** `fields` are the cells before tidying. */
type Line = SheetRow & { fields: string[]; badQuote: boolean };

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RosterRefusal(NOT_UTF8);
  }
}

function split(text: string, delimiter: string, maxRows: number): Line[] {
  const lines: Line[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      number++;
      if (!data.some(Boolean)) return;
      const fields = data.slice(0, MAX_COLUMNS);
      const cells = fields.map(tidyCell);
      if (cells.some(Boolean)) lines.push({ number, cells, fields, badQuote: errors.length > 0 });
      if (lines.length > maxRows) parser.abort();
    },
  });
  return lines;
}

/** Papa's own guess is misled by titles, and by commas in the names of a semicolon file. */
function guessDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const lines = split(text.slice(0, SAMPLE_LENGTH), delimiter, 2 * HEADER_SEARCH_ROWS);
    const header = lines[findNamedHeader(lines)];
    const splitsHeader = header !== undefined && header.cells.length > 1;
    const splitsRows = shareOf(lines, (line) => line.cells.length > 1 && !line.badQuote);
    return Number(splitsHeader) + (splitsRows >= 0.5 ? splitsRows : 0);
  });
  const best = Math.max(...scores);
  return best > 0 ? DELIMITERS[scores.indexOf(best)] : ',';
}

function withFields(line: Line, fields: string[]): Line {
  return { ...line, fields, cells: fields.map(tidyCell) };
}

/** "Wren, Tara" typed without quotes: a comma before a space belongs to the text. */
function rejoinSpacedCommas(line: Line): Line {
  const fields: string[] = [];
  for (const field of line.fields) {
    const continues = fields.length > 0 && /^ [^\d@]+$/.test(field);
    fields.push(continues ? `${fields.pop()},${field}` : field);
  }
  return withFields(line, fields);
}

/** A row with more cells than the header has a comma that was meant as text. */
function fitToHeader(line: Line, header: Line): Line {
  const width = header.cells.length;
  if (line.cells.length <= width) return line;
  const rejoined = rejoinSpacedCommas(line);
  if (rejoined.cells.length === width) return rejoined;
  if (!line.cells.slice(width).some(Boolean)) return line;
  if (width === 1 && !line.cells.some((text) => hasDigit(text) || text.includes('@'))) {
    return withFields(line, [line.fields.join()]);
  }
  const idShifted = header.cells.some((heading, column) => {
    const role = roleOf(heading);
    return role && ID_ROLES.includes(role) && /^\D+$/.test(cellAt(line, column));
  });
  if (!idShifted) return line;
  throw new RosterRefusal(
    `Row ${line.number} has more cells than the header. Put quotes around a name that has a comma in it.`,
  );
}

function mendCommas(lines: Line[]): Line[] {
  const header = findNamedHeader(lines);
  if (header !== NO_HEADER) {
    return lines.map((line, index) => (index > header ? fitToHeader(line, lines[header]) : line));
  }
  const rejoined = lines.map(rejoinSpacedCommas);
  const isOneColumn = rejoined.every(
    (line, index) => filledCount(line) === 1 && filledCount(lines[index]) <= 3,
  );
  return isOneColumn ? rejoined : lines;
}

export function readCsv(bytes: Uint8Array): Sheet {
  const decoded = decode(bytes);
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL beside every letter.
  if (/^(.\0.\0|\0.\0.)/s.test(decoded)) throw new RosterRefusal(NOT_UTF8);
  if (/[\0-\x08]/.test(decoded) || /^\s*(<[!?a-z]|[{[]\s*["{[\\]|BEGIN:V)/i.test(decoded)) {
    throw new RosterRefusal(NOT_A_SPREADSHEET);
  }
  const declared = /^"?sep=(.)"?[,;]*(?=[\r\n])/i.exec(decoded);
  const text = decoded
    .slice(declared?.[0].length)
    .replace(/\r\n?/g, '\n')
    .replaceAll('\x1a', '')
    .replace(/([,;\t]) +"(?=[^",;\t\n])/g, '$1"');
  const delimiter = declared?.[1] ?? guessDelimiter(text);
  const lines = split(text, delimiter, MAX_SHEET_ROWS);
  const broken = lines.find((line) => line.badQuote);
  if (broken) {
    throw new RosterRefusal(
      `Row ${broken.number} has a quotation mark (") that is not closed at the end of its cell. Remove it and try again.`,
    );
  }
  const rows = delimiter === ',' ? mendCommas(lines) : lines;
  return { name: '', rows: rows.map(({ number, cells }) => ({ number, cells })) };
}
