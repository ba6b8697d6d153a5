import type { RefObject } from 'react';
import type { View } from 'react-native';

// What a website is expected to do. On a phone the navigator and `Modal` already see to it.

/** While `active`, the browser's Back stays on the screen and calls `onBack`, which may `goOn`. */
export function useBackGuard(_active: boolean, _onBack: (goOn: () => void) => void): void {}

/** While `active`, the browser asks before it reloads or closes the page. */
export function useUnloadGuard(_active: boolean): void {}

/** Names the browser's tab, and moves the focus as a page comes into view. */
export function usePageFocus(_name: string): RefObject<View | null> | undefined {
  return undefined;
}
