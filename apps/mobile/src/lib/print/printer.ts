import { requireOptionalNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { htmlOf, type PrintDocument } from './document';

/** The app's own module, in `modules/single-sided-print`. Android and Expo Go are without it. */
const singleSided = requireOptionalNativeModule<{ printFile: (uri: string) => Promise<void> }>(
  'SingleSidedPrint',
);

export const ON_A_PHONE: boolean = true;

const A4_POINTS = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_NAME_CHARACTERS = 60;

function fileNameOf(title: string): string {
  const plain = title.replace(/[^\p{L}\p{M}\p{N},-]+/gu, ' ');
  return `${[...plain].slice(0, MAX_NAME_CHARACTERS).join('').trim()}.pdf`;
}

async function savePdf(saved: PrintDocument): Promise<string> {
  const { uri } = await printToFileAsync({
    html: htmlOf(saved),
    ...A4_POINTS[saved.orientation],
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Otherwise Android follows the phone's font size, and the text outgrows its page.
    textZoom: 100,
  });
  const named = new File(Paths.cache, fileNameOf(saved.title));
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

/** Opens the print dialog, from which the PDF can also be saved. */
export async function printPdf(printed: PrintDocument): Promise<void> {
  const uri = await savePdf(printed);
  if (singleSided) return singleSided.printFile(uri);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    // iOS reports a dialog that was closed as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(shared: PrintDocument): Promise<void> {
  await shareAsync(await savePdf(shared), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: shared.title,
  });
}

/** A phone keeps the file in its cache: the app that it was shared with may still be reading it. */
export function releasePdf(): void {}
