import { expectAccessible } from './support/accessibility';
import { counter, expect, openRoom, scanResult, test } from './support/app';
import { showImages } from './support/camera';
import { numberedNames, type SeededRoom } from './support/organizer';
import { cardsOnPage, printedPdf, readPdf } from './support/pdf';

const codesByName = ({ people }: SeededRoom) =>
  new Map(people.map(({ name, card }) => [name, card]));

const labelOf = (name: string) => `${name}Judo`.replaceAll(' ', '');

test('13 cards print offline on 2 pages, and the camera reads each one', async ({
  page,
  context,
  organizer,
}) => {
  const names = [...'ABCDEFGHIJKLM'].map((letter) => `${letter}ara Voigt`);
  const people = names.toReversed();
  const room = await organizer.addRoom('Judo', [...people, { name: 'Left', active: false }]);
  const codes = codesByName(room);
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Print QR sheet' }).click();
  await expect(page.getByText('1 inactive participant left out')).toBeVisible();
  await expectAccessible(page, 'print-all');

  const pdf = await printedPdf(page, 'Print 13 cards');
  const sizes = (await readPdf(pdf)).map(({ width, height }) => [width, height].map(Math.round));
  expect(sizes).toEqual([
    [210, 297],
    [210, 297],
  ]);
  const firstPage = await cardsOnPage(pdf, 1);
  const cards = [...firstPage, ...(await cardsOnPage(pdf, 2))];
  expect(firstPage).toHaveLength(12);
  expect(cards.map(({ label, code }) => [label, code])).toEqual(
    names.map((name) => [labelOf(name), codes.get(name)]),
  );
  expect(new Set(cards.map(({ code }) => code)).size).toBe(13);
  expect(cards.filter((card) => card.level !== 'M' || Math.abs(card.widthMm - 45) > 0.5)).toEqual(
    [],
  );

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Take attendance' }).click();
  for (const [index, { picture }] of cards.entries()) {
    await showImages(page, picture);
    await expect(counter(page)).toHaveText(`present ${index + 1} / total 13`);
    await expect(scanResult(page).getByText(names[index])).toBeVisible();
  }
});

test('twelve cards fit US Letter at the same size, and the app is back afterwards', async ({
  page,
  organizer,
}) => {
  await organizer.addRoom('Judo', numberedNames(24));
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await page.getByRole('button', { name: 'Print QR sheet' }).click();
  const pdf = await printedPdf(page, 'Print 24 cards', 'Letter');
  expect((await readPdf(pdf)).map(({ height }) => Math.round(height))).toEqual([279, 279]);
  const cards = [...(await cardsOnPage(pdf, 1)), ...(await cardsOnPage(pdf, 2))];
  expect(cards.map(({ widthMm }) => Math.round(widthMm))).toEqual(Array(24).fill(45));
  await expect(page).toHaveTitle('QR cards, Judo');
  await expect(page.locator('#printed')).toBeHidden();

  await page.getByRole('button', { name: 'Selected' }).click();
  await expect(page).not.toHaveTitle('QR cards, Judo');
  expect((await readPdf(await page.pdf()))[0].lines).toContain('Print QR sheet');
});

test.describe('in a phone’s browser', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a large room is printed in batches', async ({ page, organizer }) => {
    const room = await organizer.addRoom('Judo', numberedNames(242));
    await organizer.signIn(page);
    await openRoom(page, 'Judo');
    await page.getByRole('button', { name: 'Print QR sheet' }).click();
    await expect(page.getByRole('button', { name: 'Print 240 cards' })).toBeEnabled();
    await page.getByRole('button', { name: 'Next batch' }).click();
    await expect(page.getByText('Cards 241–242 of 242')).toBeVisible();
    await expectAccessible(page, 'print-batch');
    const cards = await cardsOnPage(await printedPdf(page, 'Print 2 cards'), 1);
    expect(cards.map(({ code }) => code)).toEqual(room.people.slice(240).map(({ card }) => card));
  });
});

test('long names, markup and other scripts stay whole under their codes', async ({
  page,
  organizer,
}) => {
  const latin = [
    '<b>Teo</b> &amp; <script>',
    'W'.repeat(120),
    'Maria da Conceição '.repeat(6).trim(),
  ];
  const others = [
    'محمد عبد الرحمن '.repeat(7),
    '王'.repeat(120),
    'लक्ष्मी '.repeat(15),
    '😀'.repeat(120),
  ];
  const fillers = ['Ari', 'Bea', 'Cal', 'Dov', 'Eli'];
  const people = [...latin, ...others, ...fillers];
  const room = await organizer.addRoom('Judo', people);
  const codes = codesByName(room);
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await page.getByRole('button', { name: 'Print QR sheet' }).click();

  const pdf = await printedPdf(page, 'Print 12 cards');
  expect(await readPdf(pdf)).toHaveLength(1);
  const labels = new Map((await cardsOnPage(pdf, 1)).map(({ code, label }) => [code, label]));
  expect([...labels.keys()].sort()).toEqual([...codes.values()].sort());
  // Whether other scripts can be read back from a PDF depends on the installed fonts.
  expect(latin.map((name) => labels.get(codes.get(name) ?? ''))).toEqual(latin.map(labelOf));
});

test('selected cards and a reprint keep their codes', async ({ page, organizer }) => {
  const people = ['Ken Ito', 'Mara Voigt', 'Teo Núñez'];
  const room = await organizer.addRoom('Judo', people);
  const codes = codesByName(room);
  const printedCodes = async (button: string) =>
    (await cardsOnPage(await printedPdf(page, button), 1)).map(({ code }) => code);
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await page.getByRole('button', { name: 'Print QR sheet' }).click();
  await page.getByRole('button', { name: 'Selected' }).click();
  await expect(page.getByRole('button', { name: 'Print 0 cards' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ken Ito' }).press('Space');
  await expectAccessible(page, 'print-selected');
  await page.getByRole('searchbox').fill('nunez');
  await page.getByRole('checkbox').click();
  expect(await printedCodes('Print 2 cards')).toEqual([
    codes.get('Ken Ito'),
    codes.get('Teo Núñez'),
  ]);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.locator('#printed')).toHaveCount(0);
  await page.getByRole('button', { name: 'Mara Voigt' }).click();
  await page.getByRole('button', { name: 'Reprint card' }).click();
  expect(await printedCodes('Print 1 card')).toEqual([codes.get('Mara Voigt')]);
});
