import { STALL_MS } from './camera-contract';
import type { Codes } from './decode';
import { aimedPart, shownPart, type Part } from './viewfinder';

// Every frame is read while cards keep coming. Between queues, fewer are, to spare the battery.
const ALERT_MS = 4000;
const RESTING_GAP_MS = 75;
const CHECK_MS = 1000;

export type FrameListeners = {
  onCode: (text: string) => void;
  onStall: (stalled: boolean) => void;
  onDecoderFailure: () => void;
};

/** Drawn straight from the video: by way of an ImageBitmap it takes twice as long. */
function drawShownPart(video: HTMLVideoElement, pen: CanvasRenderingContext2D): Part | null {
  const { x, y, width, height } = shownPart(
    { width: video.videoWidth, height: video.videoHeight },
    { width: video.clientWidth, height: video.clientHeight },
  );
  // There is nothing to take while the camera starts or turns, or the panel is hidden.
  if (!(width > 0 && height > 0)) return null;
  const { canvas } = pen;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  pen.drawImage(video, -x, -y);
  return { x: 0, y: 0, width, height };
}

/**
 * Decodes what a browser's video shows until the returned function is called. The work is done in
 * a worker, so that saving and drawing a scan never wait for it.
 */
export function readFrames(video: HTMLVideoElement, listeners: FrameListeners): () => void {
  const worker = new Worker(new URL('./decoder.worker', window.location.href));
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  let reading = true;
  let withoutFrameMs = 0;
  let inView: Codes = [];

  const nextFrame = (): Promise<unknown> =>
    new Promise((resolve) => video.requestVideoFrameCallback(resolve));

  function decode({ x, y, width, height }: Part): Promise<Codes> {
    const { data } = pen.getImageData(x, y, width, height);
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data: codes }: MessageEvent<Codes | null>) =>
        codes ? resolve(codes) : reject(new Error('The decoder failed'));
      worker.postMessage({ data, width, height }, [data.buffer]);
    });
  }

  /** Whether a code has come into view. The rest of the picture then waits for the next frame. */
  async function readFrame(alert: boolean): Promise<boolean> {
    const before = inView;
    inView = [];
    // An unread code ends a rest, but must not put off the next one for as long as it lies there.
    const isNew = (code: string | null): boolean =>
      !before.includes(code) && (code !== null || !alert);
    const shown = drawShownPart(video, pen);
    if (!shown) return false;
    // The white frame alone is read in under half the time. At rest, that is not worth the battery.
    for (const part of alert ? [aimedPart(shown), shown] : [shown]) {
      const codes = await decode(part);
      inView.push(...codes);
      for (const text of codes) if (text !== null) listeners.onCode(text);
      if (codes.some(isNew)) return true;
    }
    return false;
  }

  async function read(): Promise<void> {
    let alertUntil = performance.now() + ALERT_MS;
    await nextFrame();
    while (reading) {
      if (withoutFrameMs >= STALL_MS) listeners.onStall(false);
      withoutFrameMs = 0;
      const alert = performance.now() < alertUntil;
      const due = alert
        ? nextFrame()
        : new Promise((resolve) => setTimeout(resolve, RESTING_GAP_MS)).then(nextFrame);
      if (await readFrame(alert)) alertUntil = performance.now() + ALERT_MS;
      await due;
    }
  }

  const watchdog = setInterval(() => {
    if (document.hidden) return;
    // Safari pauses the video when the organizer switches apps, and does not start it again.
    if (video.paused) video.play().catch(() => {});
    withoutFrameMs += CHECK_MS;
    if (withoutFrameMs >= STALL_MS) listeners.onStall(true);
  }, CHECK_MS);

  worker.onerror = listeners.onDecoderFailure;
  read().catch(listeners.onDecoderFailure);

  return () => {
    reading = false;
    clearInterval(watchdog);
    worker.terminate();
  };
}
