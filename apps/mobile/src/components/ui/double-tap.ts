import type { GestureResponderEvent } from 'react-native';

import { FINGER_REACH, MOMENT_MS } from './moment';

/** `ticks` marks a row that stays where it is, so that its neighbour can be tapped at once. */
export type Control = { id: string; ticks: boolean };

let last: (Control & { x: number; y: number; at: number }) | undefined;

/**
 * False for the second half of a double tap, whatever has come under the finger since the first.
 * It goes by the touches' own times, which a busy JavaScript thread does not stretch.
 */
export function admitTap(event: GestureResponderEvent | undefined, control: Control): boolean {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  // A screen reader's press has no finger.
  if (x === undefined || y === undefined || at === undefined) return true;
  if (last && at - last.at < MOMENT_MS) {
    const near = Math.hypot(x - last.x, y - last.y) < FINGER_REACH;
    if (last.id === control.id || (near && !(last.ticks && control.ticks))) return false;
  }
  last = { ...control, x, y, at };
  return true;
}
