import type { BrowserContext, Page } from '@playwright/test';
import QRCode from 'qrcode';

declare global {
  interface Window {
    testCamera: { show(images: string[]): Promise<number>; failWith: string | null };
  }
}

/** Replaces the camera of every page in the context with a canvas that tests paint cards on. */
export async function installCamera(context: BrowserContext, failWith: string | null = null) {
  await context.addInitScript(`(${paintedCamera})(${JSON.stringify(failWith)})`);
}

// Source text, so that no transpiler's helpers end up in the page.
const paintedCamera = `(failWith) => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
  const pen = canvas.getContext('2d');
  let pictures = [];
  let timer;
  const paint = () => {
    pen.fillStyle = '#8a8378';
    pen.fillRect(0, 0, 1280, 720);
    pictures.forEach((picture, place) => {
      const middle = (1280 * (place + 1)) / (pictures.length + 1);
      pen.drawImage(picture, Math.round(middle - picture.width / 2), Math.round(360 - picture.height / 2));
    });
  };
  window.testCamera = {
    failWith,
    async show(images) {
      pictures = await Promise.all(images.map(async (src) => {
        const picture = Object.assign(new Image(), { src });
        await picture.decode();
        return picture;
      }));
      return performance.now();
    },
  };
  if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia = async () => {
    if (window.testCamera.failWith) throw new DOMException('', window.testCamera.failWith);
    timer ??= setInterval(paint, 1000 / 30);
    return canvas.captureStream();
  };
}`;

export function qrImage(text: string): Promise<string> {
  return QRCode.toDataURL(text, { width: 300, errorCorrectionLevel: 'M' });
}

/** Holds pictures (data URLs, at their own size) before the camera until the next call. */
export async function showImages(page: Page, ...images: string[]) {
  await page.evaluate((sources) => window.testCamera.show(sources), images);
}

/** Holds QR codes of these texts before the camera. With none, the view is empty. */
export async function showCodes(page: Page, ...texts: string[]) {
  await showImages(page, ...(await Promise.all(texts.map(qrImage))));
}
