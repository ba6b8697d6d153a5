import { buildReport, participantTombstone, type Participant } from '@qr-attendance/rules';
import { expect, test } from 'vitest';

import { buildCardSheet } from '../card-sheet';
import { paginateReport } from '../report-pages';

const ROOM = '6f1f0f0e-7a55-4c1b-9d55-0d6c1b1f2a3b';

function peopleNamed(names: string[]): Participant[] {
  return names.map((name, index) => ({
    ...participantTombstone(`p${index}`, ROOM, '2027-01-01T00:00:00.000Z'),
    name,
    externalId: `ID-${index}`,
    qrToken: String(index).padStart(22, 'A'),
    active: true,
    deletedAt: null,
  }));
}

const numbered = (count: number) =>
  peopleNamed(Array.from({ length: count }, (_, index) => `Person ${index}`));

test('only a namesake’s card shows an external ID, also when it is reprinted alone', async () => {
  const members = peopleNamed(['Ken Ito', 'ken ito', 'Mara Voigt']);
  const { pages } = await buildCardSheet({ roomName: 'Judo', people: members.slice(1), members });
  expect(pages[0].match(/ID-\d/g)).toEqual(['ID-1']);
});

test('a long sheet reports its progress and stops when it is cancelled', async () => {
  const people = numbered(5000);
  const job = new AbortController();
  const seen: number[] = [];
  const onProgress = (done: number) => seen.push(done) === 2 && job.abort();
  await expect(
    buildCardSheet(
      { roomName: 'Judo', people, members: people },
      { signal: job.signal, onProgress },
    ),
  ).rejects.toThrow('Cancelled');
  expect(seen).toHaveLength(2);
  expect(seen[1]).toBeGreaterThan(seen[0]);
});

test.each([
  [0, 1],
  [1, 14],
  [90, 15],
  [30, 32],
  [400, 250],
])('the pages for %i people and %i dates hold every mark once', (peopleCount, dateCount) => {
  const dates = Array.from({ length: dateCount }, (_, index) => `day ${index}`);
  const { pages } = paginateReport(
    buildReport(numbered(peopleCount), dates, () => new Map()),
    'Judo',
    '',
  );
  const cells = pages.flatMap((page) =>
    page.rows.flatMap((row) => page.dates.map((date) => row.person.id + date)),
  );
  expect(cells.length).toBe(peopleCount * dateCount);
  expect(new Set(cells).size).toBe(cells.length);
  expect(pages.filter((page) => page.isLast).flatMap((page) => page.dates)).toEqual(dates);
  expect(pages.every((page) => dates[page.firstDate] === page.dates[0])).toBe(true);
});
