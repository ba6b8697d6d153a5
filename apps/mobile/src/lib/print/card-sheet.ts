import { cardText, compareByName, foldText, type Participant } from '@qr-attendance/rules';
import { toString as drawQrCode } from 'qrcode';

import {
  chunksOf,
  documentOf,
  drawPages,
  userText,
  type PrintDocument,
  type Progress,
} from './document';
import { lineCount, MM_PER_POINT } from './text-fit';

export const CARDS_PER_PAGE = 12;

// A card's text makes a symbol of 37 modules, and a scanner needs 4 blank ones on each side.
const QUIET_MODULES = 4;
const CODE_MM = (45 * (37 + 2 * QUIET_MODULES)) / 37;

const CARD_MM = { width: 66, height: 70.5 };
const TEXT_MM = { width: 63, height: CARD_MM.height - CODE_MM - 0.5 };
const LINE_HEIGHT = 1.15;

// Android draws nothing smaller than 6 pt.
const NAME_POINTS = [13, 11, 9, 8, 7, 6];

const CSS = `
section { padding: 6.5mm 6mm 0 }
.row { display: flex; page-break-inside: avoid }
.card { width: ${CARD_MM.width}mm; height: ${CARD_MM.height}mm; overflow: hidden; text-align: center;
  line-height: ${LINE_HEIGHT}; border: dashed #999; border-width: 0 1px 1px 0 }
.card:first-child { border-left-width: 1px }
.row:first-child .card { border-top-width: 1px }
svg { display: block; width: ${CODE_MM.toFixed(2)}mm; height: ${CODE_MM.toFixed(2)}mm; margin: 0 auto }
b, p { display: block; width: ${TEXT_MM.width}mm; margin: 0 auto }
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
  const captionPoints = (namePoints: number): number => Math.max(6, Math.min(8, namePoints - 2));
  const caption = captionParts.join(' · ');
  const fitting = NAME_POINTS.find(
    (points) => heightOf(name, points) + heightOf(caption, captionPoints(points)) <= TEXT_MM.height,
  );
  const points = fitting ?? 6;
  return `<b style="font-size:${points}pt">${userText(name)}</b><p class="${fitting ? '' : 'short'}" style="font-size:${captionPoints(points)}pt">${captionParts.map(userText).join(' · ')}</p>`;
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
    // As bytes, every card gets a symbol of the same size.
    const data = new TextEncoder().encode(cardText(person));
    const code = await drawQrCode([{ mode: 'byte', data }], {
      type: 'svg',
      errorCorrectionLevel: 'M',
      margin: QUIET_MODULES,
    });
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
