import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { entriesOf } from '../entries';
import { guessMapping } from '../mapping';
import { previewOf } from '../preview';
import { readRoster, readSheets } from '../read-roster';

const read = (text: string) => readRoster(Buffer.from(text));
const namesIn = async (text: string) => (await read(text)).people.map(([name]) => name);

const FOUR = ['Ken Ito', 'Ute Gil', 'Jan Smit', 'Eva Roth'];

describe('a name that is also a heading word is a person', () => {
  const words = ['Jina', 'Nimi', 'Given', 'Ho', 'Ime', 'Adi', 'Meno', 'Sid', 'Elev'];
  const layouts: Record<string, (given: string, row: number) => string> = {
    'alone on its row': (given) => given,
    'before a surname': (given, row) => `${given} ${FOUR[row].slice(4).trim()}`,
    'in a split name with an ID': (given, row) => `${given},${FOUR[row].slice(4)},${8801 + row}`,
    'beside an address': (given, row) =>
      `${given},${['Elm Street', 'Team A', 'Leeds', 'York'][row]}`,
    'beside a role': (given, row) => `${given},${['Teacher', 'Student', 'Parent', 'Student'][row]}`,
  };
  test.each(Object.entries(layouts))('%s, on any row', async (_, lineOf) => {
    for (const word of words) {
      for (const place of [0, 1, 2, 3]) {
        const given = ['Ken', 'Ute', 'Jan', 'Eva'].with(place, word);
        const names = await namesIn(given.map(lineOf).join('\n'));
        expect(names.map((name) => name.split(' ')[0])).toEqual(given);
      }
    }
  });
});

test.each(
  Object.entries({
    'a count for a heading': '4 membres;Niveau\n%;',
    'a count for a footer': 'Name\n%\n4 students',
    'a company first': 'Company name,Contact person\nFirm of %,%',
    'an account and its contact': 'Account name,Primary contact\nFirm of %,%',
    'a firm without the word "name"': 'Employer,Attendee\nFirm of %,%',
    'the halves of a contact’s name':
      'Organization,Contact first name,Contact last name\nFirm of %,^',
    'a parent beside the child': 'Parent name,Name of your child\nMother of %,%',
    'parents alone': 'Parent,Phone\n%,555 0100',
    'a question that few answered': 'Name of the book you bring,Please type your name here\n,%',
    'a question about a team': 'Your team’s name,Team player name\nTeam of %,%',
    'a yes or no under "Member"': 'Member,Who is coming\nyes,%',
    'a French count': 'Nombre de personnes;Participant\n2;%',
    'a teacher above the table': 'Teacher,Ms Roe\nRoom,West\n\nPupil,Seat\n%,front',
    'a title above a list': 'Judo club\nName\n%',
  }),
)('finds the names with %s', async (_, layout) => {
  // The line with % or ^ is repeated for everyone, with the name whole or in two cells.
  const text = layout.replace(/^.*[%^].*$/m, (line) =>
    FOUR.map((name) => line.replaceAll('%', name).replace('^', name.replace(' ', ','))).join('\n'),
  );
  expect(await read(text)).toEqual({ people: FOUR.map((name) => [name, '']), skipped: 0 });
});

describe('a column beside the names', () => {
  const idsUnder = async (heading: string, values: string) => {
    const rows = values.split(' ').map((value, row) => `${value},${FOUR[row]}`);
    const { people, skipped } = await read([`${heading},Name`, ...rows].join('\n'));
    expect(skipped).toBe(0);
    return people.map(([, id]) => id || '-').join(' ');
  };

  test.each([
    ['Number of guests', '2 0 1 3'],
    ['Número de participantes', '120 140 95 300'],
    ['Family ID', 'F100 F100 F101 F102'],
    ['Parent ID', '5001 5002 5003 5004'],
    ['userId', '1 1 1 2'],
    ['Roll no', '1 2 3 1'],
    ['Roll no', '101 102 101 102'],
    ['Student ID', 'TBD TBD tbd TBC'],
    ['id', '1 2 3 4'],
    ['', '0 1 2 3'],
    ['No.', '31 32 34 35'],
    ['S/N', '001 002 003 004'],
    ['Postcode', '10115 20095 80331 50667'],
    ['Kohorte', '2024 2025 2025 2026'],
    ['Punkte', '120 95 300 211'],
    ['Mobile', '5550101 5550102 5550177 5550190'],
  ])('is no ID under "%s" with %s', async (heading, values) => {
    expect(await idsUnder(heading, values)).toBe('- - - -');
  });

  test.each([
    ['Roll no', '1 2 3 4', '1 2 3 4'],
    ['ID', '001 002 003 004', '001 002 003 004'],
    ['Cédula', '8104455 7990012 10233871 9120004', '8104455 7990012 10233871 9120004'],
    ['sourcedId', 'u-17 u-42 u-43 u-90', 'u-17 u-42 u-43 u-90'],
    ['Student ID', '41 TBD 57 pending', '41 - 57 -'],
    ['Matrícula', '41 falta 57 falta', '41 - 57 -'],
    ['Member no.', '41 0 57 0', '41 - 57 -'],
  ])('is the ID under "%s" with %s', async (heading, values, ids) => {
    expect(await idsUnder(heading, values)).toBe(ids);
  });
});

test.each([
  ['Name\nKen Ito\n\nUte Gil\n\n\n', 1],
  ['Ken Ito\r\n \r\n""\r\nUte Gil', 2],
  ['Name,\nKen Ito,\n,\nUte Gil,', 1],
  ['Name\n\nKen Ito\nUte Gil\n\nTotal: 2', 0],
  ['Name,ID\nKen Ito,41\n\nUte Gil,57', 0],
])('a blank between names alone is skipped: %j', async (text, skipped) => {
  expect(await read(text)).toMatchObject({ people: { length: 2 }, skipped });
});

test('one person’s rows share an ID, also one without a digit', async () => {
  const { people, skipped } = await read(
    'SID,Name\nQX7A,Ken Ito\nQXRB,Ute Gil\nQX7A,Ken Ito\nQXRB,Ute Gil',
  );
  expect([people.map(([, id]) => id), skipped]).toEqual([['QX7A', 'QXRB'], 2]);
});

test('an ID may be written in thousands', async () => {
  const { people } = await read('DNI;Name\n40 111 222;Ken Ito\n39,777,104;Ute Gil');
  expect(people.map(([, id]) => id)).toEqual(['40 111 222', '39,777,104']);
});

test('people that a sort left above the header are kept', async () => {
  expect(await namesIn('Eva Roth,4101\nKen Ito,4102\nName,ID\nUte Gil,4103')).toHaveLength(3);
});

test('every filled row is in the preview, whatever is guessed', async () => {
  const cell = fc.constantFrom(
    '',
    ...FOUR,
    'Name',
    'ID',
    'Jina',
    'Total',
    '3 élèves',
    '1',
    '4101',
    'TBD',
  );
  const table = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 8 });
  const listsAll = fc.asyncProperty(table, async (rows) => {
    const filled = rows.flatMap((cells, index) => (cells.some(Boolean) ? [index + 1] : []));
    fc.pre(filled.length > 0);
    const [sheet] = await readSheets(Buffer.from(rows.map((cells) => cells.join(';')).join('\n')));
    const listed = previewOf(entriesOf(sheet, guessMapping(sheet)), []).rows.map(
      ({ source }) => source,
    );
    expect(listed.filter(({ cells }) => cells.length > 0).map(({ number }) => number)).toEqual(
      filled,
    );
  });
  await fc.assert(listsAll, { seed: 15, numRuns: 500 });
});
