import { drawPages, type PrintDocument } from './document';

export const ON_A_PHONE = matchMedia('(pointer: coarse)').matches;

const INSTEAD_OF_THE_APP = `
html, body { height: auto !important; overflow: visible !important; background: none !important }
body > * { display: none !important }
body > #printed { display: block !important }`;

let shown: AbortController | undefined;

/** Takes the last document out of the page. */
export function releasePdf(): void {
  shown?.abort();
}

/**
 * Opens the browser's print dialog, from which the PDF can also be saved. The document goes into
 * the page itself, since Chrome and Firefox on iOS print that and not an iframe.
 */
export async function printPdf({ title, css, pages }: PrintDocument): Promise<void> {
  releasePdf();
  shown = new AbortController();
  const { signal } = shown;
  const sheet = document.createElement('div');
  sheet.id = 'printed';
  // Nothing is laid out until the browser prints, which would freeze the page for a long document.
  sheet.hidden = true;
  sheet.innerHTML = `<style media="print">${css}${INSTEAD_OF_THE_APP}</style>`;
  // Before it is filled, so that the work of joining the page is done in slices too.
  document.body.append(sheet);
  signal.addEventListener('abort', () => sheet.remove());
  await drawPages(pages, (page) => sheet.insertAdjacentHTML('beforeend', page));
  if (signal.aborted) return;

  // Browsers name the saved file after the page.
  const pageTitle = document.title;
  document.title = title;
  signal.addEventListener('abort', () => {
    if (document.title === title) document.title = pageTitle;
  });
  // A phone's browser reads the page long after `print()`, so it stays until the app is used again.
  for (const use of ['click', 'keydown'])
    addEventListener(use, releasePdf, { capture: true, signal });
  print();
}

export const sharePdf = printPdf;
