import QRCode from 'qrcode';
import sharp, { type Sharp } from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { readBarcodes } from 'zxing-wasm/reader';

import { loadDecoder } from '../../../../../../e2e/support/decoder';
import { codesIn } from '../camera/decode';

const CARDS = Array.from(
  { length: 20 },
  (_, index) => `ATT1:0b0e7d3c-5a51-4c0e-9f43-6d2a1c8e7b90:${String(index * 7919).padEnd(22, 'q')}`,
);

beforeAll(loadDecoder);

async function picture(card: string, spoil: (code: Sharp) => Sharp) {
  const code = sharp(await QRCode.toBuffer(card, { width: 260 }));
  const data = new Uint8ClampedArray(await spoil(code).raw().toBuffer());
  return { data, width: 260, height: 260, colorSpace: 'srgb' as const };
}

test('most cards that are too blurred for a plain read are read', async () => {
  const counts = { plain: 0, ours: 0 };
  for (const card of CARDS) {
    const blurred = await picture(card, (code) => code.blur(3.4));
    counts.plain += (await readBarcodes(blurred)).length;
    counts.ours += Number((await codesIn(blurred)).includes(card));
  }
  expect(counts.plain).toBeLessThan(CARDS.length / 4);
  expect(counts.ours).toBeGreaterThan(CARDS.length / 2);
});

test('a blotted card is found, and the decoder’s guess at its text is not passed on', async () => {
  const blot = { create: { width: 110, height: 110, channels: 3, background: 'white' } } as const;
  let guesses = 0;
  for (const card of CARDS) {
    const blotted = await picture(card, (code) =>
      code.composite([{ input: blot, left: 30, top: 78 }]),
    );
    const [failed] = await readBarcodes(blotted, { formats: ['QRCode'], returnErrors: true });
    guesses += Number(failed.text !== '');
    expect(new Set(await codesIn(blotted))).toEqual(new Set([null]));
  }
  expect(guesses).toBeGreaterThan(0);
});
