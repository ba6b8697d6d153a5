import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Our own copy: by default the decoder comes from a CDN, which is no use offline.
prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });

async function codesIn({ data, width, height }: ImageData): Promise<string[]> {
  const codes = await readBarcodes(new ImageData(data, width, height), {
    formats: ['QRCode'],
    // A card on a phone in dark mode is light on dark.
    tryInvert: true,
    // A QR code is found at any angle without turning the picture.
    tryRotate: false,
  });
  return codes.map(({ text }) => text);
}

self.onmessage = async ({ data }: MessageEvent<ImageData>) =>
  self.postMessage(await codesIn(data).catch(() => null));
