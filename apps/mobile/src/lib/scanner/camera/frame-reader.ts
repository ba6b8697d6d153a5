import { STALL_MS } from './camera-contract';
import { shownPart } from './viewfinder';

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
function grabShownPart(video: HTMLVideoElement, pen: CanvasRenderingContext2D): ImageData | null {
  const { x, y, width, height } = shownPart(
    { width: video.videoWidth, height: video.videoHeight },
    { width: video.clientWidth, height: video.clientHeight },
  );
  // There is nothing to take while the camera starts or turns, or the panel is hidden.
  if (!(width > 0 && height > 0)) return null;
  const { canvas } = pen;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  pen.drawImage(video, -x, -y);
  return pen.getImageData(0, 0, width, height);
}

/**
 * Decodes what a browser's video shows until the returned function is called. The work is done in
 * a worker, so that saving and drawing a scan never wait for it.
 */
export function readFrames(video: HTMLVideoElement, listeners: FrameListeners): () => void {
  const worker = new Worker(new URL('./decoder.worker', window.location.href));
  const pen = document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
  let reading = true;
  let withoutFrameMs = 0;

  const nextFrame = (): Promise<unknown> =>
    new Promise((resolve) => video.requestVideoFrameCallback(resolve));

  async function decode(): Promise<string[] | null> {
    const frame = grabShownPart(video, pen);
    if (!frame) return [];
    const { data, width, height } = frame;
    return new Promise((resolve) => {
      worker.onmessage = (reply: MessageEvent<string[] | null>) => resolve(reply.data);
      worker.postMessage({ data, width, height }, [data.buffer]);
    });
  }

  async function read(): Promise<void> {
    let inView: string[] = [];
    let alertUntil = performance.now() + ALERT_MS;
    await nextFrame();
    while (reading) {
      if (withoutFrameMs >= STALL_MS) listeners.onStall(false);
      withoutFrameMs = 0;
      const due =
        performance.now() < alertUntil
          ? nextFrame()
          : new Promise((resolve) => setTimeout(resolve, RESTING_GAP_MS)).then(nextFrame);
      const codes = await decode();
      if (!codes) return listeners.onDecoderFailure();
      for (const text of codes) listeners.onCode(text);
      if (codes.some((text) => !inView.includes(text))) alertUntil = performance.now() + ALERT_MS;
      inView = codes;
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
  void read();

  return () => {
    reading = false;
    clearInterval(watchdog);
    worker.terminate();
  };
}
