import type { RefObject } from 'react';
import type { View } from 'react-native';

/** In a browser, names the tab and moves the focus as a page comes into view. A phone does so itself. */
export function usePageFocus(_name: string): RefObject<View | null> | undefined {
  return undefined;
}
