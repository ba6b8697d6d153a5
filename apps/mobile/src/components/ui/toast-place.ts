import type { GestureResponderEvent, View } from 'react-native';

import { size, space } from '@/constants/theme';

export const STRIP_HEIGHT = size.input + 2 * space.xs;

let tickedRow: { top: number; bottom: number } | null = null;
let strip: View | null = null;

/** Each tap says whether it ticked a row, since the row below that one is needed next. */
export function noteTap(event: GestureResponderEvent | undefined, ticks: boolean): void {
  tickedRow =
    ticks && event?.nativeEvent.pageY ? event.currentTarget.getBoundingClientRect() : null;
}

/** A ref for the strip of the page in view. */
export function noteStrip(view: View | null): () => void {
  strip = view;
  return () => void (strip === view && (strip = null));
}

/**
 * How far to lift a toast from the foot of the page. It is 0 unless the strip would hide the row
 * just ticked or the next one, and then the toast goes above both.
 */
export function liftOverTickedRow(): number {
  if (!tickedRow || !strip) return 0;
  const { top, bottom } = tickedRow;
  const foot = strip.getBoundingClientRect().bottom;
  return bottom + (bottom - top) > foot - STRIP_HEIGHT ? foot - top : 0;
}
