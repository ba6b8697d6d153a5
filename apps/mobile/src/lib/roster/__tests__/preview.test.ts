import { expect, test } from 'vitest';

import { previewOf } from '../preview';

const entriesOf = (...rows: [string, string?, boolean?][]) =>
  rows.map(([name, externalId = '', isPerson = true], index) => ({
    source: { number: index + 1, cells: [name] },
    name,
    externalId,
    kind: isPerson ? ('person' as const) : ('label' as const),
  }));

const reasons = (...args: Parameters<typeof previewOf>) =>
  previewOf(...args).rows.map((row) => row.reason);

test('a name already in the room is held back once for each bearer, until it is ticked', () => {
  const entries = entriesOf(['TEO NUNEZ'], ['Teo Núñez'], ['Ken Ito']);
  const room = [{ name: 'Teo Núñez', externalId: '57' }];
  expect(reasons(entries, room)).toEqual(['name_in_room', null, null]);
  expect(reasons(entries, room, new Map([[1, true]]))).toEqual([null, null, null]);
});

test('IDs tell namesakes apart, unless the one in the room has none', () => {
  const room = [
    { name: 'Ken Ito', externalId: '1' },
    { name: 'Mara Voigt', externalId: null },
  ];
  const entries = entriesOf(['Ken Ito', '2'], ['Ken Ito', '1'], ['Mara Voigt', '3']);
  expect(reasons(entries, room)).toEqual([null, 'id_in_room', 'name_in_room']);
});

test('unticking the first bearer of an ID lets the second in', () => {
  const entries = entriesOf(['Ken Itto', '1'], ['Ken Ito', '1']);
  expect(reasons(entries, [])).toEqual([null, 'id_repeated']);
  expect(previewOf(entries, [], new Map([[1, false]]))).toMatchObject({
    toAdd: [{ name: 'Ken Ito', externalId: '1' }],
    skipped: 1,
  });
});

test('a row that is not a person is not counted, and can be ticked after all', () => {
  const entries = entriesOf(['Total', '', false]);
  expect(previewOf(entries, [])).toMatchObject({ toAdd: [], skipped: 0 });
  expect(previewOf(entries, [], new Map([[1, true]])).toAdd).toHaveLength(1);
});
