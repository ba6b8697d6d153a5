import { NOT_A_SPREADSHEET, refuseIfTooLarge, RosterRefusal, type Sheet } from './sheet';

const ZIP = 'PK\x03\x04';
const OLD_OR_LOCKED_WORKBOOK = '\xd0\xcf\x11\xe0';
const DOCUMENTS_AND_PICTURES = ['%PDF', '\x89PNG', '\xff\xd8\xff', 'GIF8', '\x1f\x8b'];

async function readByContent(bytes: Uint8Array): Promise<Sheet[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === ZIP) return (await import('./read-xlsx')).readXlsx(bytes);
  if (start === OLD_OR_LOCKED_WORKBOOK) {
    throw new RosterRefusal(
      'This is an old Office file, or one with a password. Save it as XLSX without a password, or as "CSV UTF-8".',
    );
  }
  if (DOCUMENTS_AND_PICTURES.some((signature) => start.startsWith(signature))) {
    throw new RosterRefusal(NOT_A_SPREADSHEET);
  }
  return [(await import('./read-csv')).readCsv(bytes)];
}

/** The sheets of a CSV or XLSX file that have something in them: at least one. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  refuseIfTooLarge(bytes.length);
  const sheets = (await readByContent(bytes)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new RosterRefusal('This file is empty.');
  return sheets;
}
