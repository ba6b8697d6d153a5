import { cardText, compareByName, foldText, type Participant } from '@qr-attendance/rules';

import { CODE_MM, drawCode } from './card-code';
import {
  chunksOf,
  documentOf,
  drawPages,
  PAGE_MM,
  userText,
  type PrintDocument,
  type Progress,
} from './document';
import { lineCount, MM_PER_POINT } from './text-fit';

export const CARDS_PER_PAGE = 12;

/** A phone lays a document out on its main thread, and 5,000 cards are 13 MB of HTML. */
export const CARDS_PER_PHONE_BATCH = 20 * CARDS_PER_PAGE;

const MARGIN_MM = 6;
export const CARD_MM = { width: 66, height: (PAGE_MM.portrait.height - MARGIN_MM) / 4 };
const TEXT_MM = { width: 63, height: CARD_MM.height - CODE_MM - 0.5 };
const LINE_HEIGHT = 1.15;

// Android sets no type smaller than 6 pt, so the smallest labels are set in it and scaled down.
const MIN_POINTS = 6;
const NAME_POINTS = [13, 11, 9, 8, 7, 6, 5, 4.5];

const CSS = `
section { padding: ${MARGIN_MM}mm ${MARGIN_MM}mm 0 }
.row { display: flex; page-break-inside: avoid }
.card { width: ${CARD_MM.width}mm; height: ${CARD_MM.height}mm; overflow: hidden; text-align: center;
  line-height: ${LINE_HEIGHT}; border: dashed #999; border-width: 0 1px 1px 0 }
.card:first-child { border-left-width: 1px }
.row:first-child .card { border-top-width: 1px }
svg { display: block; width: ${CODE_MM.toFixed(2)}mm; height: ${CODE_MM.toFixed(2)}mm; margin: 0 auto }
.label { width: ${TEXT_MM.width}mm; height: 0; margin-left: ${(CARD_MM.width - TEXT_MM.width) / 2}mm; transform-origin: 0 0 }
b { display: block }
.short { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }`;

export type CardSheet = {
  roomName: string;
  people: Participant[];
  /** Everyone in the room: namesakes' cards also show their external ID. */
  members: Participant[];
};

function heightOf(text: string, points: number): number {
  return lineCount(text, points, TEXT_MM.width) * points * MM_PER_POINT * LINE_HEIGHT;
}

/** The largest type that fits. Only when the smallest does not is the caption cut to one line. */
function labelHtml(name: string, captionParts: string[]): string {
  const captionPoints = (namePoints: number): number =>
    Math.min(namePoints, Math.max(MIN_POINTS, Math.min(8, namePoints - 2)));
  const caption = captionParts.join(' · ');
  const fitting = NAME_POINTS.find(
    (points) => heightOf(name, points) + heightOf(caption, captionPoints(points)) <= TEXT_MM.height,
  );
  const points = fitting ?? Math.min(...NAME_POINTS);
  const scale = Math.min(1, points / MIN_POINTS);
  const scaled = scale < 1 ? `width:${TEXT_MM.width / scale}mm;transform:scale(${scale})` : '';
  return `<div class="label" style="${scaled}"><b style="font-size:${points / scale}pt">${userText(name)}</b><p class="${fitting ? '' : 'short'}" style="font-size:${captionPoints(points) / scale}pt">${captionParts.map(userText).join(' · ')}</p></div>`;
}

function sharedNames(members: Participant[]): Set<string> {
  const seen = new Set<string>();
  const names = members.map(({ name }) => foldText(name));
  return new Set(names.filter((name) => seen.has(name) || !seen.add(name)));
}

export async function buildCardSheet(
  { roomName, people, members }: CardSheet,
  progress: Progress = {},
): Promise<PrintDocument> {
  const namesakes = sharedNames(members);

  async function cardHtml(person: Participant): Promise<string> {
    const code = await drawCode(cardText(person));
    const id = namesakes.has(foldText(person.name)) && person.externalId;
    return `<div class="card">${code}${labelHtml(person.name, id ? [id, roomName] : [roomName])}</div>`;
  }

  async function pageHtml(page: Participant[]): Promise<string> {
    const rows = chunksOf(await Promise.all(page.map(cardHtml)), 3);
    return rows.map((cards) => `<div class="row">${cards.join('')}</div>`).join('');
  }

  const pages = chunksOf([...people].sort(compareByName), CARDS_PER_PAGE);
  const drawn = await drawPages(pages, pageHtml, progress);
  return documentOf(`QR cards, ${roomName}`, 'portrait', CSS, drawn);
}
