import { entriesOf, problemWith } from './entries';
import { guessMapping, guessSheet } from './mapping';
import { previewOf } from './preview';
import { NOT_A_SPREADSHEET, refuseIfTooLarge, RosterRefusal, type Sheet } from './sheet';

/** How documents, pictures, archives, web pages, JSON and address cards begin. */
const OTHER_FORMAT =
  /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|(\xef\xbb\xbf)?\s*(<[!?a-z]|[{[]\s*["{[\\]|BEGIN:V))/;

/** The sheets of a CSV or XLSX file that have something in them: at least one. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  refuseIfTooLarge(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 64));
  if (OTHER_FORMAT.test(start)) throw new RosterRefusal(NOT_A_SPREADSHEET);
  if (start.startsWith('\xd0\xcf\x11\xe0')) {
    throw new RosterRefusal(
      'This is an old Office file, or one with a password. Save it as XLSX without a password, or as "CSV UTF-8".',
    );
  }
  const sheets = start.startsWith('PK\x03\x04')
    ? (await import('./read-xlsx')).readXlsx(bytes)
    : [{ name: '', rows: (await import('./read-csv')).readCsv(bytes) }];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new RosterRefusal('This file is empty.');
  return filled;
}

export type Roster = { people: [name: string, externalId: string][]; skipped: number };

/** What importing a file into an empty room gives when the organizer changes nothing. */
export async function readRoster(bytes: Uint8Array): Promise<Roster> {
  const sheet = guessSheet(await readSheets(bytes));
  const mapping = guessMapping(sheet);
  const entries = entriesOf(sheet, mapping);
  const problem = problemWith(sheet, mapping, entries);
  if (problem) throw new RosterRefusal(problem);
  const { toAdd, skipped } = previewOf(entries, []);
  return { people: toAdd.map(({ name, externalId }) => [name, externalId ?? '']), skipped };
}
