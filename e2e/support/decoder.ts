import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';

let decoderLoaded = false;

/** From the installed package: by default the decoder comes from a CDN. */
export function loadDecoder(): void {
  if (decoderLoaded) return;
  const wasm = createRequire(`${process.cwd()}/`).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });
  decoderLoaded = true;
}

export function readCodes(image: Uint8Array | ImageData): Promise<ReadResult[]> {
  loadDecoder();
  return readBarcodes(image, { formats: ['QRCode'] });
}
