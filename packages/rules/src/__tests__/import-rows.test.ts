import { expect, test } from 'vitest';

import { judgeImportRows } from '../import-rows';

test('trims each row and says why it is skipped', () => {
  const rows = [
    { name: ' Ana ', externalId: ' 1 ' },
    { name: 'Ana', externalId: '' },
    { name: 'Ana' },
    { name: '🎵'.repeat(120) },
    { name: ' \t', externalId: '2' },
    { name: 'x'.repeat(121), externalId: '2' },
    { name: 'Ben', externalId: '2' },
    { name: 'Cy', externalId: '1' },
    { name: 'Di', externalId: 'taken' },
    { name: 'Ed', externalId: '9'.repeat(65) },
  ];
  const judged = judgeImportRows(rows, ['taken', null]);
  expect(judged[0]).toEqual({ name: 'Ana', externalId: '1', skip: null });
  expect(judged.map((row) => row.skip ?? 'added').join(' ')).toBe(
    'added added added added empty_name bad_name added id_repeated id_in_room bad_id',
  );
});
