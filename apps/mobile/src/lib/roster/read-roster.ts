import { entriesOf, problemWith } from './entries';
import { guessMapping, guessSheet } from './mapping';
import { previewOf } from './preview';
import { readSheets } from './read-sheets';
import { RosterRefusal } from './sheet';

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
