import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { readRoster } from '../read-roster';

const read = (text: string) => readRoster(new TextEncoder().encode(text));

const withIds = [
  ['Mara Voigt', '0041'],
  ['Teo Núñez', '0057'],
];
const withoutIds = withIds.map(([name]) => [name, '']);

describe('gives the same two people and their IDs from', () => {
  test.each(
    Object.entries({
      'a plain file': 'Name,ID\nMara Voigt,0041\nTeo Núñez,0057\n',
      'semicolons after a BOM': '\ufeffNAME;id\r\nMara Voigt;0041\r\nTeo Núñez;0057',
      'tabs and old Mac line ends': 'ID\tName\r0041\tMara Voigt\r0057\tTeo Núñez\r',
      'mixed line ends': 'Name,ID\r\nMara Voigt,0041\nTeo Núñez,0057\r',
      'Excel’s sep= line': 'sep=|\nName|ID\nMara Voigt|0041\nTeo Núñez|0057',
      'padded cells': ' Name , ID \n Mara\u00a0 Voigt\u200b , 0041\n"Teo\nNu\u0301ñez", "0057"',
      'empty rows and columns': '\n,,,\n,Name,,ID\n,Mara Voigt,,0041\n , ,,\n,Teo Núñez,,0057\n\n',
      'a title with commas': 'Judo, Mondays, 6 pm\n\nName;ID\nMara Voigt;0041\nTeo Núñez;0057',
      'captions above the header':
        'Course name:,Judo\nName:,Ms Ito\nStudents,2\n\nName,Card ID\nMara Voigt,0041\nTeo Núñez,0057',
      'a title and no header': 'Judo 2027,\nMara Voigt,0041\nTeo Núñez,0057',
      'a title set apart': 'Evening judo,,\n,,\nMara Voigt,blue,0041\nTeo Núñez,blue,0057',
      'headings between groups': 'Name,ID\nGroup A\nMara Voigt,0041\nGroup B\nTeo Núñez,0057',
      'no header': '1,Mara Voigt,mara@example.com,0041\n2,Teo Núñez,teo@example.com,0057',
      'no header and a split name': '0041,Mara,Voigt,Student\n0057,Teo,Núñez,Student',
      'headings in an unknown language': 'Izena,Zenbakia\nMara Voigt,0041\nTeo Núñez,0057',
      'a header of two rows': 'No.,Name,,ID\n,Last,First,\n1,Voigt,Mara,0041\n2,Núñez,Teo,0057',
      'a repeated header and a footer':
        'Name,ID\n----,--\nMara Voigt,0041\nName,ID\nTeo Núñez,0057\nTotal,2\nGenerated on 5 Jan 2027',
      'a list pasted with its fence': '```csv\nMara Voigt,0041\nTeo Núñez,0057\n```',
      'IDs guarded from Excel': 'Name,ID\nMara Voigt,"=""0041"""\nTeo Núñez,\'0057',
      'decoy columns':
        "#,Parent's name,User name,Class ID,Student name,Roll no.\n1,Ute Voigt,mv,7,Mara Voigt,0041\n2,Eva Núñez,tn,7,Teo Núñez,0057",
      'a full name beside its parts':
        'First name,Name,Surname,ID\nMara,Mara Voigt,Voigt,0041\nTeo,Teo Núñez,Núñez,0057',
      'a form’s answers':
        'Timestamp,What is your name?,Membership number (optional)\n1/5/2027 9:00,Mara Voigt,0041\n1/5/2027 9:02,Teo Núñez,0057',
      'a database dump': 'id,firstName,last_name,studentId\n1,Mara,Voigt,0041\n2,Teo,Núñez,0057',
      Moodle:
        'First name,Surname,ID number,Institution,Email address,Quiz: Week 1 (Real)\nMara,Voigt,0041,,m@example.com,-\nTeo,Núñez,0057,,t@example.com,8',
      Canvas:
        'Student,ID,SIS User ID,SIS Login ID,Section,Essay (311)\n,,,,,Manual Posting\n    Points Possible,,,,,10\nMara Voigt,881,0041,mv,A,9\nTeo Núñez,882,0057,tn,A,7\n"Student, Test",990,,5f3a,A,',
      Blackboard:
        '"Last Name","First Name","Username","Student ID","Last Access"\n"Voigt","Mara","mv","0041",""\n"Núñez","Teo","tn","0057",""',
    }),
  )('%s', async (_, text) => {
    expect(await read(text)).toEqual({ people: withIds, skipped: 0 });
  });

  test.each([
    'Name;Vorname;Matrikelnummer',
    'NOM;Prénom;N° étudiant',
    'Apellidos;Nombre;Matrícula',
    'Sobrenome;Nome do aluno;RA',
    'Cognome;Nome;Matricola',
    'Nazwisko;Imię;Nr albumu',
    'SOYADI;ADI;Öğrenci No',
    'Фамилия;Имя;Номер',
    'اسم العائلة;الاسم الأول;رقم الطالب',
  ])('the headings %s', async (header) => {
    expect((await read(`${header}\nVoigt;Mara;0041\nNúñez;Teo;0057`)).people).toEqual(withIds);
  });
});

describe('takes no ID from', () => {
  test.each(
    Object.entries({
      'row numbers': 'No.,Name\n1,Mara Voigt\n2,Teo Núñez',
      'row numbers without a header': '1,Mara Voigt\n2,Teo Núñez',
      'ages and phones': 'Name,Age,Phone number\nMara Voigt,31,5550141\nTeo Núñez,45,5550157',
      'birthdays without a header': 'Mara Voigt,2001-04-09\nTeo Núñez,1999-12-30',
      'an empty ID column':
        'Name,ID number,Email\nMara Voigt,,m@example.com\nTeo Núñez,,t@example.com',
      placeholders: 'Name,ID\nMara Voigt,N/A\nTeo Núñez,N/A',
      'a numbered list': '11. Mara Voigt\n12. Teo Núñez',
      'a list under a title': 'Judo roster\n\nMara Voigt\nTeo Núñez\n\n',
      'Google Classroom':
        'Last Name,First Name,Email Address,Essay\nDate,,,5-Jan\nPoints,,,100\nClass average,,,80\nVoigt,Mara,m@example.com,90\nNúñez,Teo,t@example.com,70',
    }),
  )('%s', async (_, text) => {
    expect(await read(text)).toEqual({ people: withoutIds, skipped: 0 });
  });
});

test.each([
  ['Name\nVoigt, Mara\n"Núñez, Teo"\nIto,Ken', ['Voigt, Mara', 'Núñez, Teo', 'Ito,Ken']],
  ['Name\nMara; Voigt\nKen\0Ito\nUte Gil', ['Mara; Voigt', 'Ken Ito', 'Ute Gil']],
  ['Voigt, Mara\nNúñez, Teo', ['Voigt, Mara', 'Núñez, Teo']],
  ['Name,ID\nVoigt, Mara,41\nKen Ito,57', ['Voigt, Mara', 'Ken Ito']],
  ['Name;Note\nVoigt, Mara;a, b, c\nNúñez, Teo;d, e, f', ['Voigt, Mara', 'Núñez, Teo']],
  ['Name\nKen "Kenny" Ito\n=Mara\n<b>Teo</b>', ['Ken "Kenny" Ito', '=Mara', '<b>Teo</b>']],
  ['Mara\nTeo\nHo\nNull\nCount Basie', ['Mara', 'Teo', 'Ho', 'Null', 'Count Basie']],
  ['姓,名,学籍番号\n伊藤,健,41', ['伊藤 健']],
  ['번호,성명\n1,박서준\n2,이도윤', ['박서준', '이도윤']],
  [
    'Achternaam,Tussenvoegsel,Voornaam\nBerg,van den,Mies\nSmit,,Jan',
    ['Mies van den Berg', 'Jan Smit'],
  ],
  ['Apellido paterno,Apellido materno,Nombre(s)\nNúñez,Gil,Teo', ['Teo Núñez Gil']],
  ['First name,Last name\nWayan,\nMasamune,Date', ['Wayan', 'Masamune Date']],
])('keeps the names of %j', async (text, names) => {
  expect((await read(text)).people.map(([name]) => name)).toEqual(names);
});

test('counts nameless rows, overlong names and repeated IDs as skipped', async () => {
  const text = `Name,ID,Belt\n,,blue\nMara Voigt,0041\n,0050\n${'x'.repeat(121)},0051\nMara V.,0041\nTeo Núñez,0057`;
  expect(await read(text)).toEqual({ people: withIds, skipped: 4 });
});

test('reads back any roster, however a CSV writer spells it', async () => {
  const word = fc.stringMatching(/^[A-Z][a-zé'ß]{1,8}$/).map((text) => `${text}q`);
  const name = fc.tuple(word, fc.constantFrom(' ', ', ', '; ', ' "K" ', '-'), word);
  const people = fc.uniqueArray(
    fc.tuple(
      name.map((parts) => parts.join('')),
      fc.stringMatching(/^[0-9]{1,14}$/),
    ),
    { minLength: 1, selector: ([, id]) => id },
  );
  const spelling = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(people, spelling, async (rows, options) => {
      const text = Papa.unparse([['Name', 'ID'], ...rows], options);
      expect(await read(text)).toEqual({ people: rows, skipped: 0 });
    }),
    { seed: 11, numRuns: 300 },
  );
});

describe('refuses', () => {
  const rowsOf = (count: number) =>
    `Name,ID\n${Array.from({ length: count }, (_, id) => `Ken Ito,${id}\n\n`).join('')}`;

  test('more than 5,000 rows, not counting empty ones', async () => {
    expect((await read(rowsOf(5000))).people).toHaveLength(5000);
    await expect(read(rowsOf(5001))).rejects.toThrow('more than 5,000 rows');
    await expect(read(rowsOf(300_000))).rejects.toThrow('more than 5,000 rows');
  });

  test.each([
    ['Windows-1252', Buffer.from('Name\nTeo Núñez', 'latin1'), /not UTF-8.*Save As/],
    ['UTF-16', Buffer.from('\ufeffName\nKen Ito', 'utf16le'), /not UTF-8/],
    ['UTF-16 without a BOM', Buffer.from('Name\nKen Ito', 'utf16le'), /not UTF-8/],
    ['over 10 MB', Buffer.alloc(11 * 2 ** 20, 'a'), /10 MB/],
    ['an empty file', '', /empty/],
    ['only empty cells', '\ufeff,,\r\n , \n', /empty/],
    ['only a header', 'Name,ID\n', /no rows/],
    ['a PDF', '%PDF-1.7\n1 0 obj', /not a CSV or XLSX/],
    ['a web page', '<!doctype html>\n<p>Sign in</p>', /not a CSV or XLSX/],
    ['JSON', '[\n {"name": "Ken Ito"}\n]', /not a CSV or XLSX/],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as XLSX/],
    ['a table of numbers', '12,13.5\n14,9.25\n', /No column of names/],
    ['only companies', 'ID,Company name\n41,Voigt Tools\n57,Gil Foods', /No column of names/],
    ['only e-mail addresses', 'Email\nken@example.com\nteo@example.com', /No column of names/],
    ['an unclosed quote', 'Name,ID\nKen Ito,1\n"Mara Voigt,2\nTeo,3', /Row 3 has a quotation mark/],
    ['a quote that a later row closes', 'Name,ID\n"Ken,1\n"Mara",2', /Row 2 has a quotation mark/],
    ['a comma that shifts the ID', 'Name,ID\nKen Ito,1\nVoigt,Mara,2', /Row 3 has more cells/],
    ['IDs that Excel shortened', 'Name,ID\nKen Ito,2.027E+11', /cell B2 was shortened/],
  ])('%s', async (_, contents, message) => {
    await expect(readRoster(Buffer.from(contents))).rejects.toThrow(message);
  });
});
