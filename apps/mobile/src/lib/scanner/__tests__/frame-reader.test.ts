import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { Codes, Picture } from '../camera/decode';
import { readFrames } from '../camera/frame-reader';

const FRAME_MS = 33;
const UNTIL_RESTING_MS = 4500;

/** What lies in the white frame and beside it. With `aimed` null, the decoder fails. */
let view: { aimed: Codes | null; beside: Codes };
let stop: () => void;
const drawImage = vi.fn();
const listeners = { onCode: vi.fn(), onStall: vi.fn(), onDecoderFailure: vi.fn() };

class Decoder {
  onmessage = (_: { data: Codes | null }) => {};
  terminate() {}
  postMessage({ height }: Picture) {
    const { aimed, beside } = view;
    this.onmessage({ data: aimed && height === 720 ? [...aimed, ...beside] : aimed });
  }
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  view = { aimed: [], beside: [] };
  const pen = { canvas: {}, drawImage, getImageData: () => ({ data: new Uint8ClampedArray() }) };
  vi.stubGlobal('Worker', Decoder);
  vi.stubGlobal('window', { location: { href: 'https://attendance.example/' } });
  vi.stubGlobal('document', { createElement: () => ({ getContext: () => pen }) });
  const video = {
    videoWidth: 1280,
    videoHeight: 720,
    clientWidth: 358,
    clientHeight: 340,
    requestVideoFrameCallback: (call: () => void) =>
      setTimeout(call, FRAME_MS - (performance.now() % FRAME_MS)),
  };
  stop = readFrames(video as unknown as HTMLVideoElement, listeners);
});

afterEach(() => {
  stop();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function readOfThirtyFrames(afterMs = 0) {
  await vi.advanceTimersByTimeAsync(afterMs);
  drawImage.mockClear();
  await vi.advanceTimersByTimeAsync(30 * FRAME_MS);
  return drawImage.mock.calls.length;
}

test.each([
  ['a card', 'ATT1:ana'],
  ['a code that cannot be read', null],
])('%s ends a rest, and does not prevent the next by lying there', async (_, code) => {
  expect(await readOfThirtyFrames()).toBe(30);
  expect(await readOfThirtyFrames(UNTIL_RESTING_MS)).toBe(10);
  view.beside = [code];
  expect(await readOfThirtyFrames(4 * FRAME_MS)).toBe(30);
  expect(await readOfThirtyFrames(UNTIL_RESTING_MS)).toBe(10);
  expect(new Set(listeners.onCode.mock.calls.flat())).toEqual(new Set(code ? [code] : []));
});

test('a new card in the white frame is told first, and one beside it a frame later', async () => {
  view = { aimed: ['ATT1:ana'], beside: ['ATT1:ben'] };
  await vi.advanceTimersByTimeAsync(FRAME_MS);
  expect(listeners.onCode.mock.calls).toEqual([['ATT1:ana']]);
  await vi.advanceTimersByTimeAsync(FRAME_MS);
  expect(listeners.onCode).toHaveBeenLastCalledWith('ATT1:ben');
});

test('at rest a frame is decoded once, as a whole', async () => {
  await vi.advanceTimersByTimeAsync(UNTIL_RESTING_MS);
  const decode = vi.spyOn(Decoder.prototype, 'postMessage');
  await readOfThirtyFrames();
  expect(decode.mock.calls.map(([{ height }]) => height)).toEqual(Array(10).fill(720));
});

test('a decoder that fails is reported once, and given no more frames', async () => {
  view.aimed = null;
  expect(await readOfThirtyFrames()).toBe(1);
  expect(listeners.onDecoderFailure).toHaveBeenCalledOnce();
});
