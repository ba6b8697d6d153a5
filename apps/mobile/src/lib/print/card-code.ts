import { toString as drawQrCode, type QRCodeOptions, type QRCodeSegment } from 'qrcode';

// A card's text makes a symbol of 37 modules, and a scanner needs 4 blank ones on each side.
const QUIET_MODULES = 4;
export const CODE_MM = (45 * (37 + 2 * QUIET_MODULES)) / 37;

/**
 * Trying all eight masks is most of the work of drawing a card. This is the one that wins most
 * often for a card's text, and the `paper` benchmark checks that it reads as well.
 */
export const CODE_OPTIONS: QRCodeOptions = { errorCorrectionLevel: 'M', maskPattern: 2 };

/** As bytes, every card gets a symbol of the same size. */
export function segmentsOf(text: string): QRCodeSegment[] {
  return [{ mode: 'byte', data: new TextEncoder().encode(text) }];
}

/** An SVG of the code with its quiet zone, which is clear so that it hides no cut line. */
export function drawCode(text: string): Promise<string> {
  return drawQrCode(segmentsOf(text), {
    ...CODE_OPTIONS,
    type: 'svg',
    margin: QUIET_MODULES,
    color: { light: '#0000' },
  });
}
