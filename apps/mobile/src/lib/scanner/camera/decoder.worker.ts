import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Our own copy: by default the decoder comes from a CDN, which is no use offline.
prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true })!;

async function codesIn(frame: ImageBitmap): Promise<string[]> {
  const { width, height } = frame;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.drawImage(frame, 0, 0);
  frame.close();
  const codes = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
    // A card on a phone in dark mode is light on dark.
    tryInvert: true,
    // A QR code is found at any angle without turning the picture.
    tryRotate: false,
  });
  return codes.map(({ text }) => text);
}

self.onmessage = async ({ data }: MessageEvent<ImageBitmap>) =>
  self.postMessage(await codesIn(data).catch(() => null));
