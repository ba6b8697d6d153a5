import type { Page } from '@playwright/test';
import { utils, write } from 'xlsx';

import { expectAccessible } from './support/accessibility';
import { expect, openRoom, test } from './support/app';
import { chooseFile } from './support/import-file';
import type { Organizer } from './support/organizer';

const TWO_PEOPLE = 'Name\nMara Voigt\nTeo Núñez';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

async function openImport(page: Page, organizer: Organizer, people: object[] = []) {
  await organizer.addRoom('Judo', people);
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await press(page, 'Import');
}

async function peopleOnServer({ api }: Organizer) {
  const people = (await api.rooms()).flatMap((room) => room.participants);
  return people.map(({ name, externalId }) => `${name}/${externalId ?? ''}`).sort();
}

test('ten rows, one without a name, give "9 added, 1 skipped"', async ({ page, organizer }) => {
  const names = ['Ari', 'Bea', 'Cal', '', 'Dov', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy'];
  const rows = names.map((name, index) => ` ${name} ,00${index},private-${index}`);
  await openImport(page, organizer);
  await expectAccessible(page, 'import-file');
  await chooseFile(page, ['Name,ID,Medical note', ...rows].join('\r\n'));
  await expect(page.getByRole('group', { name: 'Valid: 9' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Skipped: 1' })).toBeVisible();

  const sent = page.waitForRequest('**/import');
  await press(page, 'Add 9 participants');
  await expect(page.getByText('9 added, 1 skipped')).toBeVisible();
  expect((await sent).postData()).not.toContain('private');
  expect(await peopleOnServer(organizer)).toEqual(
    names.flatMap((name, index) => (name ? `${name}/00${index}` : [])),
  );
  await expectAccessible(page, 'import-done');
  await press(page, 'Done');
  await expect(page.getByRole('heading', { name: '9 participants' })).toBeVisible();
});

test('duplicates are held back, and ticks decide the rest by keyboard', async ({
  page,
  organizer,
}) => {
  const people = [
    { name: 'Ken Ito', externalId: '41' },
    { name: 'Teo Núñez' },
    { name: 'Mara Voigt' },
  ];
  await openImport(page, organizer, people);
  await chooseFile(
    page,
    'Name,ID\nKenji Ito,41\nTEO NUNEZ,\nMara Voigt,\nUte Gil,7\nJan Smit,8\n,9',
  );
  await expect(page.getByRole('group', { name: 'Duplicates: 3' })).toBeVisible();
  await expect(page.getByText('2 names already in this room')).toBeVisible();
  await expectAccessible(page, 'import-preview');

  await page.getByRole('checkbox', { name: 'Jan Smit' }).press('Space');
  await press(page, 'Duplicates');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Mara Voigt' }).press('Space');
  await page.getByRole('button', { name: 'Add 2 participants' }).press('Enter');
  await expect(page.getByText('2 added, 4 skipped')).toBeVisible();
  expect(await peopleOnServer(organizer)).toEqual([
    'Ken Ito/41',
    'Mara Voigt/',
    'Mara Voigt/',
    'Teo Núñez/',
    'Ute Gil/7',
  ]);
});

test('a workbook’s sheet, header row and columns can be changed', async ({ page, organizer }) => {
  const book = utils.book_new();
  utils.book_append_sheet(book, utils.aoa_to_sheet([['Name'], ['Ken Ito']]), 'Mondays');
  const fridays = [
    ['Abizena', 'Izena', 'Txartela'],
    ['Voigt', 'Mara', 'red'],
  ];
  utils.book_append_sheet(book, utils.aoa_to_sheet(fridays), 'Fridays');
  await openImport(page, organizer);
  await chooseFile(page, write(book, { type: 'buffer' }), 'judo.xlsx');
  await expect(page.getByRole('checkbox', { name: 'Ken Ito' })).toBeChecked();

  for (const [field, option] of [
    ['Sheet', 'Fridays'],
    ['Header row', 'Row 1'],
    ['Name', 'B: Izena'],
    ['Rest of name', 'A: Abizena'],
    ['External ID', 'C: Txartela'],
  ]) {
    await press(page, new RegExp(`^${field}: `));
    const options = page.getByRole('group', { name: field, exact: true });
    await options.getByRole('button', { name: option }).click();
  }
  await expectAccessible(page, 'import-columns');
  await press(page, 'Add 1 participant');
  await expect(page.getByText('1 added, 0 skipped')).toBeVisible();
  expect(await peopleOnServer(organizer)).toEqual(['Mara Voigt/red']);
});

test('trying again after a lost reply adds nobody twice', async ({ page, context, organizer }) => {
  await openImport(page, organizer);
  await context.route('**/import', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await chooseFile(page, TWO_PEOPLE);
  await press(page, 'Add 2 participants');
  await expect(page.getByText('Connect to the internet to continue')).toBeVisible();
  expect(await peopleOnServer(organizer)).toHaveLength(2);

  await press(page, 'Try again');
  await expect(page.getByText('2 added, 0 skipped')).toBeVisible();
  expect(await peopleOnServer(organizer)).toEqual(['Mara Voigt/', 'Teo Núñez/']);
});

test('a guess can be undone where it costs someone, and Add comes before the rows', async ({
  page,
  organizer,
}) => {
  await openImport(page, organizer);
  await chooseFile(page, 'Judo 2027\nName,ID\nKen Ito,41\nUte Ito,41\nJan Smit,57\nTotal,3');
  await expect(page.getByRole('button', { name: 'Not people 3' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Judo 2027' })).not.toBeChecked();
  await expect(page.getByText('1 row left out for the ID')).toBeVisible();
  await expectAccessible(page, 'import-held-back');
  await press(page, 'External ID: None');

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByText('Row and ID')).toBeVisible();
  await page.getByRole('button', { name: 'Change file' }).focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByText('3 added, 0 skipped')).toBeVisible();
});

test('a failing sync is named, and never leaves the room looking empty', async ({
  page,
  context,
  organizer,
}) => {
  let syncFails = false;
  const failure = { status: 500, json: { code: 'internal', message: 'The disk is full' } };
  await context.route('**/sync', (route) =>
    syncFails ? route.fulfill(failure) : route.fallback(),
  );
  await context.route('**/import', (route) => {
    syncFails = true;
    return route.fallback();
  });
  await openImport(page, organizer);
  await chooseFile(page, TWO_PEOPLE);
  syncFails = true;
  await press(page, 'Add 2 participants');
  await expect(
    page.getByText('Nobody was added, because syncing failed: The disk is full'),
  ).toBeVisible();

  syncFails = false;
  await press(page, 'Add 2 participants');
  await expect(page.getByText('2 added, 0 skipped')).toBeVisible();
  await expect(page.getByText('Not on this device yet')).toBeVisible();
  await expectAccessible(page, 'import-not-pulled');
  await press(page, 'Done');
  await page.reload();
  await expect(page.getByText('Could not load')).toBeVisible();
  await expect(page.getByText('No participants yet')).toBeHidden();

  syncFails = false;
  await expect(page.getByRole('button', { name: 'Mara Voigt' })).toBeVisible({ timeout: 30_000 });
});

test('a 429 holds Try again back for as long as the server asks', async ({
  page,
  context,
  organizer,
}) => {
  await openImport(page, organizer);
  const json = { code: 'too_many_writes', message: 'Too many changes', retryAfterSeconds: 3 };
  const busy = { status: 429, headers: { 'retry-after': '3' }, json };
  await context.route('**/import', (route) => route.fulfill(busy), { times: 1 });
  await chooseFile(page, TWO_PEOPLE);
  await press(page, 'Add 2 participants');
  await expect(page.getByRole('button', { name: /^Try again in \d s$/ })).toBeDisabled();
  await expect(page.getByText('Too many changes')).toBeVisible();
  await press(page, /^Try again$/);
  await expect(page.getByText('2 added, 0 skipped')).toBeVisible();
});

test('a room made offline takes an import once connected', async ({ page, context, organizer }) => {
  await organizer.signIn(page);
  await context.setOffline(true);
  await page.goto('/new-room');
  await page.getByLabel('Name').fill('Karate');
  await press(page, 'Save');
  await page.getByText('Karate', { exact: true }).last().click();
  await press(page, 'Import');
  await chooseFile(page, TWO_PEOPLE);
  await expect(page.getByRole('button', { name: 'Add 2 participants' })).toBeDisabled();
  await expect(page.getByText('Connect to the internet to continue')).toBeVisible();

  await context.setOffline(false);
  await press(page, 'Add 2 participants');
  await expect(page.getByText('2 added, 0 skipped')).toBeVisible();
  expect(await peopleOnServer(organizer)).toHaveLength(2);
});

test('a refused file names its cause, and the next file still works', async ({
  page,
  organizer,
}) => {
  await openImport(page, organizer);
  for (const [contents, cause] of [
    [Buffer.from(TWO_PEOPLE, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
    [`Name\n${'Ken Ito\n'.repeat(5001)}`, /more than 5,000 rows/],
    [Buffer.alloc(11 * 2 ** 20, 'a'), /larger than 10 MB/],
    ['', /is empty/],
    ['%PDF-1.7', /not a CSV or XLSX/],
  ] as const) {
    await chooseFile(page, contents);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add \d/, disabled: false })).toHaveCount(0);
  }
  await chooseFile(page, TWO_PEOPLE);
  await expect(page.getByRole('button', { name: 'Add 2 participants' })).toBeEnabled();
});
