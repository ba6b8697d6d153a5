export type Orientation = 'portrait' | 'landscape';

/** `pages` are HTML, and can run to many megabytes. */
export type PrintDocument = {
  title: string;
  orientation: Orientation;
  css: string;
  pages: string[];
};

export type Progress = {
  signal?: AbortSignal;
  /** `done` runs from 0 to 1. */
  onProgress?: (done: number) => void;
};

/**
 * What a page may fill, in millimetres: A4's width, and a height that fits US Letter too. WebKit
 * scales the width to the paper's, less margins of its own, so there the proportion decides.
 */
export const PAGE_MM = {
  portrait: { width: 210, height: 266 },
  landscape: { width: 297, height: 200 },
};

const WORK_SLICE_MS = 30;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Users' text, which keeps its own direction and cannot turn that of its neighbours. */
export function userText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** Draws pages in turn, pausing often so that the screen stays alive. */
export async function drawPages<Page, Drawn>(
  pages: Page[],
  draw: (page: Page, index: number) => Drawn | Promise<Drawn>,
  { signal, onProgress }: Progress = {},
): Promise<Drawn[]> {
  const drawn: Drawn[] = [];
  let sliceStart = performance.now();
  for (const page of pages) {
    drawn.push(await draw(page, drawn.length));
    if (performance.now() - sliceStart < WORK_SLICE_MS) continue;
    onProgress?.(drawn.length / pages.length);
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error('Cancelled');
    sliceStart = performance.now();
  }
  return drawn;
}

/**
 * Every page break is explicit and every margin is padding, because iOS ignores `@page` and
 * repeats no table heading. The paper is left to the print dialog, so that nothing is scaled to it.
 */
export function documentOf(
  title: string,
  orientation: Orientation,
  ownCss: string,
  pages: string[],
): PrintDocument {
  const css = `
@page { size: ${orientation}; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: #000; font-family: Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
section { width: ${PAGE_MM[orientation].width}mm; margin: 0 auto }
section + section { page-break-before: always }
${ownCss}`;
  return { title, orientation, css, pages: pages.map((page) => `<section>${page}</section>`) };
}

export function htmlOf({ title, css, pages }: PrintDocument): string {
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${css}</style>`;
  return `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${pages.join('')}</body></html>`;
}
