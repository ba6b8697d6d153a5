export type Orientation = 'portrait' | 'landscape';

/** `head` and `pages` are HTML; together they can run to many megabytes. */
export type PrintDocument = {
  title: string;
  orientation: Orientation;
  head: string;
  pages: string[];
};

export type Progress = {
  signal?: AbortSignal;
  /** `done` runs from 0 to 1. */
  onProgress?: (done: number) => void;
};

const A4_MM = { portrait: [210, 297], landscape: [297, 210] };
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
 * repeats no table heading. It scales the page's width to the paper's, so millimetres hold there.
 */
export function documentOf(
  title: string,
  orientation: Orientation,
  css: string,
  pages: string[],
): PrintDocument {
  const [width, height] = A4_MM[orientation];
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
@page { size: ${width}mm ${height}mm; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: #000; font-family: Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
section { width: ${width}mm }
section + section { page-break-before: always }
${css}
</style>`;
  return { title, orientation, head, pages: pages.map((page) => `<section>${page}</section>`) };
}

export function htmlOf({ head, pages }: Pick<PrintDocument, 'head' | 'pages'>): string {
  return `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${pages.join('')}</body></html>`;
}
