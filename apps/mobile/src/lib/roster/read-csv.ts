import Papa from 'papaparse';

import { findNamedHeader, NO_HEADER } from './header-row';
import { roleOf } from './headings';
import { MAX_COLUMNS, MAX_SHEET_ROWS, RosterRefusal, tidyCell, type SheetRow } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];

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
  const step = ({ data, errors }: Papa.ParseStepResult<string[]>, parser: Papa.Parser): void => {
    number++;
    if (!data.some(Boolean)) return;
    const fields = data.slice(0, MAX_COLUMNS);
    const cells = fields.map(tidyCell);
    if (cells.some(Boolean)) lines.push({ number, cells, fields, badQuote: errors.length > 0 });
    if (lines.length > maxRows) parser.abort();
  };
  Papa.parse(text, { delimiter, newline: '\n', step });
  return lines;
}

/** The one that splits the most rows. Papa's own guess is misled by titles and by commas in names. */
function guessDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const lines = split(text.slice(0, 100_000), delimiter, 60);
    const count = lines.filter(({ cells, badQuote }) => cells.length > 1 && !badQuote).length;
    return count >= lines.length / 2 || lines[0].cells.length > 1 ? count : 0;
  });
  return DELIMITERS[scores.indexOf(Math.max(1, ...scores))] ?? ',';
}

/** "Wren, Tara" without quotes shows as a row wider than its header, or in a list of such names. */
function mendCommas(lines: Line[]): Line[] {
  const header = findNamedHeader(lines);
  const headings = lines[header]?.cells ?? [''];
  const isText = (field: string): boolean => /^ [^\d@]+$/.test(field);
  const isName = ({ fields }: Line): boolean => fields.length < 4 && fields.slice(1).every(isText);
  if (header === NO_HEADER && !lines.every(isName)) return lines;
  return lines.map((line, index) => {
    if (index <= header || !line.cells.slice(headings.length).some(Boolean)) return line;
    const fields = line.fields.slice(0, 1);
    for (const field of line.fields.slice(1)) {
      const continues = isText(headings.length === 1 ? ` ${field}` : field);
      fields.push(continues ? `${fields.pop()},${field}` : field);
    }
    if (fields.length === headings.length) return { ...line, cells: fields.map(tidyCell) };
    const shiftsId = (text: string, at: number): unknown =>
      roleOf(text)?.endsWith('Id') && /^\D+$/.test(line.cells[at]);
    if (!headings.some(shiftsId)) return line;
    throw new RosterRefusal(
      `Row ${line.number} has more cells than the header. Put quotes around a name that has a comma in it.`,
    );
  });
}

export function readCsv(bytes: Uint8Array): SheetRow[] {
  const decoded = decode(bytes);
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL beside every letter.
  if (/^(.\0.\0|\0.\0.)/s.test(decoded)) throw new RosterRefusal(NOT_UTF8);
  const declared = /^"?sep=(.)"?[,;]*(?=[\r\n])/i.exec(decoded);
  const text = decoded
    .slice(declared?.[0].length)
    .replace(/\r{0,2}\n|\r/g, '\n')
    .replace(/([,;\t]) +"(?=[^",;\t\n])/g, '$1"');
  const delimiter = declared?.[1] ?? guessDelimiter(text);
  const lines = split(text, delimiter, MAX_SHEET_ROWS);
  const broken = lines.find((line) => line.badQuote);
  if (!broken) return delimiter === ',' ? mendCommas(lines) : lines;
  throw new RosterRefusal(
    `Row ${broken.number} has a quotation mark (") that is not closed at the end of its cell. Remove it and try again.`,
  );
}
