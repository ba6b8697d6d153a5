import { drawPages, htmlOf, type PrintDocument } from './document';

// Nothing is laid out until the browser prints, which would freeze the page for a long document.
const PRINT_ONLY = '<style media="screen">body { display: none }</style>';

let frame: HTMLIFrameElement | undefined;

/** Drops the last document. Some browsers still read it after `print()` has returned. */
export function releasePdf(): void {
  frame?.remove();
  frame = undefined;
}

/** Opens the browser's print dialog, from which the PDF can also be saved. */
export async function printPdf({ title, head, pages }: PrintDocument): Promise<void> {
  releasePdf();
  const own = (frame = document.createElement('iframe'));
  own.title = title;
  own.tabIndex = -1;
  own.setAttribute('aria-hidden', 'true');
  own.setAttribute('sandbox', 'allow-same-origin allow-modals');
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  own.srcdoc = htmlOf({ head: head + PRINT_ONLY, pages: [] });
  await new Promise((loaded) => {
    own.onload = loaded;
    document.body.append(own);
  });
  await drawPages(pages, (page) => own.contentDocument?.body.insertAdjacentHTML('beforeend', page));
  // Browsers name the saved file after the outer page.
  const pageTitle = document.title;
  document.title = title;
  own.contentWindow?.print();
  document.title = pageTitle;
}

export const sharePdf = printPdf;
