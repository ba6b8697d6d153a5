import type { BrowserContext, Page } from '@playwright/test';
import QRCode from 'qrcode';

/** A picture (a data URL) at its own size, with its middle this far from the middle of the frame. */
export type Placed = { src: string; x: number; y: number };

declare global {
  interface Window {
    testCamera: {
      /** Bare data URLs stand side by side in the middle. Gives the time at which they entered. */
      show(images: (string | Placed)[]): Promise<number>;
      canvas: HTMLCanvasElement;
      failWith: string | null;
      /** While true, the camera gives no frames. */
      frozen: boolean;
      /** The ids of the device's cameras, and of each one that was opened. */
      ids: string[];
      opened: string[];
    };
  }
}

/** Replaces the camera of every page in the context with a canvas that tests paint cards on. */
export async function installCamera(context: BrowserContext, failWith: string | null = null) {
  await context.addInitScript(`(${paintedCamera})(${JSON.stringify(failWith)})`);
}

// Source text, so that no transpiler's helpers end up in the page.
export const paintedCamera = `(failWith) => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
  const pen = canvas.getContext('2d');
  let pictures = [];
  let timer;
  const paint = () => {
    if (camera.frozen) return;
    pen.fillStyle = '#8a8378';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    for (const { picture, x, y } of pictures) {
      const left = Math.round((canvas.width - picture.width) / 2 + x);
      pen.drawImage(picture, left, Math.round((canvas.height - picture.height) / 2 + y));
    }
  };
  const camera = (window.testCamera = {
    canvas, failWith, frozen: false, ids: ['back'], opened: [],
    async show(images) {
      pictures = await Promise.all(images.map(async (image, place) => {
        const picture = Object.assign(new Image(), { src: image.src ?? image });
        await picture.decode();
        const x = image.x ?? (place - (images.length - 1) / 2) * picture.width;
        return { picture, x, y: image.y ?? 0 };
      }));
      return performance.now();
    },
  });
  if (!navigator.mediaDevices) return;
  navigator.mediaDevices.enumerateDevices = async () =>
    camera.ids.map((deviceId) => ({ kind: 'videoinput', deviceId }));
  navigator.mediaDevices.getUserMedia = async ({ video, audio }) => {
    const deviceId = video.deviceId?.exact ?? camera.ids[0];
    if (audio) throw new Error('The microphone was asked for');
    if (camera.failWith) throw new DOMException('', camera.failWith);
    if (!camera.ids.includes(deviceId)) throw new DOMException('', 'OverconstrainedError');
    camera.opened.push(deviceId);
    timer ??= setInterval(paint, 1000 / 30);
    const stream = canvas.captureStream();
    stream.getVideoTracks()[0].getSettings = () => ({ deviceId });
    return stream;
  };
}`;

export function qrImage(text: string, width = 300): Promise<string> {
  return QRCode.toDataURL(text, { width, errorCorrectionLevel: 'M' });
}

/** Holds pictures before the camera until the next call. */
export async function showImages(page: Page, ...images: (string | Placed)[]) {
  await page.evaluate((sources) => window.testCamera.show(sources), images);
}

/** Holds QR codes of these texts before the camera. With none, the view is empty. */
export async function showCodes(page: Page, ...texts: string[]) {
  const width = texts.length > 2 ? 220 : 300;
  await showImages(page, ...(await Promise.all(texts.map((text) => qrImage(text, width)))));
}
