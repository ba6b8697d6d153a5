import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { utils, write, type WorkBook } from 'xlsx';

import { readRoster, readSheets } from '../read-roster';

function bookOf(sheets: Record<string, unknown[][]>): WorkBook {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return book;
}

const bytesOf = (book: WorkBook) =>
  new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', compression: true }));

const judo = [
  ['Name', 'ID'],
  ['Ken Ito', 41],
];

test('IDs keep the zeros that Excel shows, and the digits that it hides', async () => {
  const cells = [
    [{ t: 'n', v: 41, z: '00000' }, '00041'],
    [{ t: 'n', v: 310000004157 }, '310000004157'],
    [{ t: 'n', v: 310000004158, z: '0.00E+00' }, '310000004158'],
    [{ t: 'n', v: 41057, z: '#,##0.00' }, '41057'],
    [{ t: 'n', v: 41057, z: '000\\-000' }, '041-057'],
    [{ t: 's', v: '0057' }, '0057'],
    [{ t: 'n', v: 58, f: '57+1' }, '58'],
    [{ t: 'e', v: 0x2a }, ''],
  ];
  const rows = [judo[0], ...cells.map(([cell]) => ['Ken Ito', cell])];
  const { people } = await readRoster(bytesOf(bookOf({ Judo: rows })));
  expect(people.map(([, id]) => id)).toEqual(cells.map(([, id]) => id));
});

test('finds the roster under a merged title, behind other sheets and never on a hidden one', async () => {
  const book = bookOf({
    Old: [judo[0], ['Mara Voigt', 7]],
    Empty: [],
    'Read me': [['Fill in the next sheet'], ['Then send it back'], ['Thank you'], ['The office']],
    Judo: [['Names of the judo students'], [], ...judo],
  });
  book.Sheets.Judo['!merges'] = [utils.decode_range('A1:B1')];
  book.Workbook = { Sheets: [{ Hidden: 1 }] };
  const bytes = bytesOf(book);
  expect((await readSheets(bytes)).map(({ name }) => name)).toEqual(['Read me', 'Judo']);
  expect(await readRoster(bytes)).toEqual({ people: [['Ken Ito', '41']], skipped: 0 });
});

test('reads a row that lies far below the others', async () => {
  const book = bookOf({ Judo: judo });
  utils.sheet_add_aoa(book.Sheets.Judo, [['Mara Voigt', 57]], { origin: 'A30000' });
  expect((await readRoster(bytesOf(book))).people).toHaveLength(2);
});

test('a link over the whole sheet is passed over', async () => {
  const parts = unzipSync(bytesOf(bookOf({ Judo: judo })));
  const link = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="Judo!A1"/></hyperlinks>';
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', `</sheetData>${link}`));
  expect((await readRoster(zipSync(parts))).people).toEqual([['Ken Ito', '41']]);
});

test('refuses a sheet of more than 5,000 rows', async () => {
  const rows = Array.from({ length: 25_000 }, (_, id) => ['Ken Ito', id]);
  await expect(readRoster(bytesOf(bookOf({ Judo: rows })))).rejects.toThrow('5,000 rows');
});

test('refuses a small file that unpacks to a huge one', async () => {
  const parts = unzipSync(bytesOf(bookOf({ Judo: judo })));
  parts['xl/worksheets/sheet1.xml'] = new Uint8Array(41 * 2 ** 20);
  await expect(readRoster(zipSync(parts, { level: 1 }))).rejects.toThrow('more than 40 MB');
});

test('refuses a download that was cut short, and a zip that is no workbook', async () => {
  const bytes = bytesOf(bookOf({ Judo: judo }));
  await expect(readRoster(bytes.subarray(0, bytes.length / 2))).rejects.toThrow('damaged');
  const letter = zipSync({ 'word/document.xml': strToU8('<w:document/>') });
  await expect(readRoster(letter)).rejects.toThrow('not a CSV or XLSX');
});
