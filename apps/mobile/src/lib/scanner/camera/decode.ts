import { readBarcodes } from 'zxing-wasm/reader';

export type Picture = Pick<ImageData, 'data' | 'width' | 'height'>;

/** The text of each code in a picture, and null for each that was found but could not be read. */
export type Codes = (string | null)[];

// About one square of a card's code at arm's length.
const SHARPEN_REACH_PX = 4;
const SHARPEN_STRENGTH = 1.5;

async function read(picture: Picture): Promise<Codes> {
  const codes = await readBarcodes(picture as ImageData, {
    formats: ['QRCode'],
    // A card on a phone in dark mode is light on dark.
    tryInvert: true,
    // A QR code is found at any angle without turning the picture.
    tryRotate: false,
    returnErrors: true,
  });
  // A failed read has a text too, which is a guess.
  return codes.map(({ isValid, text }) => (isValid ? text : null));
}

/** An unsharp mask. Safari's canvas has no filters. */
function sharpened(picture: Picture): Picture {
  const { data, width } = picture;
  const across = SHARPEN_REACH_PX * 4;
  const down = across * width;
  const sharp = data.slice();
  for (let at = down; at < data.length - down; at++) {
    const around = (data[at - across] + data[at + across] + data[at - down] + data[at + down]) / 4;
    sharp[at] = data[at] + SHARPEN_STRENGTH * (data[at] - around);
  }
  return { ...picture, data: sharp };
}

/** A code that is found but not read is most often out of focus, and gets a second try. */
export async function codesIn(picture: Picture): Promise<Codes> {
  const codes = await read(picture);
  return codes.includes(null) ? [...codes, ...(await read(sharpened(picture)))] : codes;
}
