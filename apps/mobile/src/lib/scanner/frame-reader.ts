/**
 * Decodes the frames of a browser's video until the returned function is called. The work is done
 * in a worker, so that saving and drawing a scan never wait for it.
 */
export function readFrames(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  onFailure: () => void,
): () => void {
  const worker = new Worker(new URL('./decoder.worker', window.location.href));
  let decoding = false;
  let frameWaits = false;

  async function decode(): Promise<void> {
    decoding = true;
    frameWaits = false;
    // There is no frame to take while the camera starts or turns.
    const frame = await createImageBitmap(video).catch(() => null);
    if (frame) worker.postMessage(frame, [frame]);
    else decoding = false;
  }

  function onFrame(): void {
    request = video.requestVideoFrameCallback(onFrame);
    if (decoding) frameWaits = true;
    else void decode();
  }

  worker.onerror = onFailure;
  worker.onmessage = ({ data: codes }: MessageEvent<string[] | null>) => {
    if (!codes) return onFailure();
    for (const text of codes) onCode(text);
    decoding = false;
    if (frameWaits) void decode();
  };
  let request = video.requestVideoFrameCallback(onFrame);

  return () => {
    video.cancelVideoFrameCallback(request);
    worker.terminate();
  };
}
