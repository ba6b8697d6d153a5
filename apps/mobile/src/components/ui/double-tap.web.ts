import type { MouseEvent } from 'react';

import type { Control } from './double-tap';
import { FINGER_REACH, MOMENT_MS } from './moment';

/** An unseen cover that takes the next tap, so that no link, field or row beneath it can. */
function coverForAMoment({ x, y, width, height }: DOMRect): void {
  const cover = document.createElement('div');
  cover.style.cssText = `position:fixed;z-index:10000;cursor:pointer;touch-action:manipulation;
    -webkit-tap-highlight-color:transparent;left:${x}px;top:${y}px;width:${width}px;height:${height}px`;
  let timer: ReturnType<typeof setTimeout>;
  function restart(): void {
    clearTimeout(timer);
    timer = setTimeout(() => cover.remove(), MOMENT_MS);
  }
  // A finger that came down on the cover must also lift from it.
  cover.addEventListener('pointerdown', restart, { once: true });
  // Leaves the focus where it is, and stops a phone from passing the tap to the nearest button.
  cover.addEventListener('mousedown', (event) => event.preventDefault());
  document.body.append(cover);
  // The moment starts once the first tap's work is done, however long that blocks the page.
  timer = setTimeout(restart);
}

export function admitTap(event: MouseEvent | undefined, { ticks }: Control): boolean {
  // A key's click has no count.
  if (!event?.detail) return true;
  const { clientX, clientY, currentTarget } = event;
  const side = 2 * FINGER_REACH;
  coverForAMoment(
    ticks
      ? currentTarget.getBoundingClientRect()
      : new DOMRect(clientX - FINGER_REACH, clientY - FINGER_REACH, side, side),
  );
  return true;
}

let lastKey: { key: string; at: number } | null = null;

/** Enter or Space twice, or held down, is one press, wherever the focus has gone since the first. */
function dropRepeatedKey(event: KeyboardEvent): void {
  const { key, target, timeStamp } = event;
  const presses =
    key === 'Enter'
      ? !(target instanceof HTMLTextAreaElement)
      : key === ' ' && target instanceof Element && target.matches('button, [role=checkbox]');
  if (presses && lastKey?.key === key && (event.repeat || timeStamp - lastKey.at < MOMENT_MS)) {
    event.preventDefault();
    event.stopPropagation();
  } else {
    lastKey = presses ? { key, at: timeStamp } : null;
  }
}

addEventListener('keydown', dropRepeatedKey, true);
for (const type of ['input', 'pointerdown']) addEventListener(type, () => (lastKey = null), true);
