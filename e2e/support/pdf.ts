import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Page } from '@playwright/test';
import { getDocumentProxy, renderPageAsImage } from 'unpdf';

import { CARD_MM } from '../../apps/mobile/src/lib/print/card-sheet';
import { readCodes } from './decoder';

const MM_PER_POINT = 25.4 / 72;
const PIXELS_PER_MM = 6;

/** A run of text. Millimetres from the page's top left corner to its baseline. */
export type PdfText = { text: string; left: number; right: number; y: number };
export type PdfPage = { width: number; height: number; texts: PdfText[]; lines: string[] };

/** Presses a button that opens the print dialog, and gives the PDF that the dialog would save. */
export async function printedPdf(page: Page, button: string, format = 'A4'): Promise<Buffer> {
  await page.evaluate('window.printed = new Promise((give) => (window.print = give)), 0');
  await page.getByRole('button', { name: button }).click();
  await page.evaluate('window.printed');
  await expect(page.getByRole('progressbar')).toBeHidden();
  return page.pdf({ format });
}

function linesOf(texts: PdfText[]): string[] {
  const lines: PdfText[][] = [];
  for (const run of texts.toSorted((a, b) => a.y - b.y)) {
    const last = lines.at(-1);
    if (last && run.y - last[0].y < 1) last.push(run);
    else lines.push([run]);
  }
  return lines.map((line) =>
    line
      .toSorted((a, b) => a.left - b.left)
      .map((run) => run.text)
      .join(' '),
  );
}

export async function readPdf(pdf: Buffer): Promise<PdfPage[]> {
  const file = await getDocumentProxy(new Uint8Array(pdf));
  const pages: PdfPage[] = [];
  for (let number = 1; number <= file.numPages; number++) {
    const page = await file.getPage(number);
    const [, , width, height] = page.view.map((points) => points * MM_PER_POINT);
    const texts = (await page.getTextContent()).items.flatMap((item) => {
      if (!('str' in item) || !item.str.trim()) return [];
      const [left, up] = item.transform.slice(4).map((points: number) => points * MM_PER_POINT);
      return {
        text: item.str.trim(),
        left,
        right: left + item.width * MM_PER_POINT,
        y: height - up,
      };
    });
    pages.push({ width, height, texts, lines: linesOf(texts) });
  }
  return pages;
}

export type PrintedCard = {
  code: string;
  level: string;
  widthMm: number;
  /** The text between the code's quiet zone and the cut line below, without spaces. */
  label: string;
  /** The card cut out of the page, as a data URL. */
  picture: string;
};

/** Rasterizes one page, counted from 1, and decodes its cards in reading order. */
export async function cardsOnPage(pdf: Buffer, number: number): Promise<PrintedCard[]> {
  const { texts } = (await readPdf(pdf))[number - 1];
  const png = await renderPageAsImage(new Uint8Array(pdf), number, {
    scale: PIXELS_PER_MM * MM_PER_POINT,
    canvasImport: () => import('@napi-rs/canvas'),
  });
  const image = await loadImage(Buffer.from(png));
  const codes = await readCodes(new Uint8Array(png));
  const place = ({ position: { topLeft } }: (typeof codes)[number]) =>
    Math.round(topLeft.y / 100) * 10_000 + topLeft.x;
  return codes
    .toSorted((a, b) => place(a) - place(b))
    .map(({ text: code, ecLevel: level, position: { topLeft, topRight } }) => {
      const [x, y] = [topLeft.x / PIXELS_PER_MM - 10.5, topLeft.y / PIXELS_PER_MM - 5];
      const label = texts
        .filter(
          (run) =>
            run.left > x &&
            run.right < x + CARD_MM.width &&
            run.y > y + 55 &&
            run.y < y + CARD_MM.height,
        )
        .map((run) => run.text.replaceAll(' ', ''))
        .join('');
      const card = createCanvas(CARD_MM.width * PIXELS_PER_MM, CARD_MM.height * PIXELS_PER_MM);
      card.getContext('2d').drawImage(image, -x * PIXELS_PER_MM, -y * PIXELS_PER_MM);
      const widthMm = (topRight.x - topLeft.x) / PIXELS_PER_MM;
      return { code, level, widthMm, label, picture: card.toDataURL('image/png') };
    });
}
