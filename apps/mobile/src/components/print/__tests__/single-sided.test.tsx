import { printAsync } from 'expo-print';

import { documentOf } from '@/lib/print/document';
import { printPdf } from '@/lib/print/printer';

const mockPrintFile = jest.fn();

jest.mock('expo', () => ({
  requireOptionalNativeModule: (name: string) =>
    name === 'SingleSidedPrint' ? { printFile: (uri: string) => mockPrintFile(uri) } : null,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts: string[]) => ({ uri: parts.join('/'), move: jest.fn() })),
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/Print/1.pdf' }),
}));

test('an iOS build opens its own single-sided dialog, and not expo-print’s', async () => {
  await printPdf(documentOf('QR cards', 'portrait', '', ['']));
  expect(mockPrintFile).toHaveBeenCalledWith('file:///cache/QR cards.pdf');
  expect(printAsync).not.toHaveBeenCalled();
});
