import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

/** The focus goes back to where it was on this page, or at first to the chosen tab or the title. */
export function usePageFocus(name: string): RefObject<HTMLElement | null> {
  const frame = useRef<HTMLElement>(null);
  const last = useRef<HTMLElement>(null);
  const showing = useIsFocused();

  useEffect(() => {
    if (showing) document.title = name;
  }, [showing, name]);

  useEffect(() => {
    const page = frame.current;
    if (!showing || !page) return;
    function remember({ target }: FocusEvent): void {
      // A field would bring a phone's keyboard back, and another tab is the way out of this one.
      const returnable = target instanceof HTMLElement && !target.matches('input, [role=tab]');
      last.current = returnable ? target : null;
    }
    const title = page.querySelector<HTMLElement>('h1');
    if (title) title.tabIndex = -1;
    const tab = page.querySelector<HTMLElement>('[role=tab][aria-selected=true]');
    for (const place of [last.current, tab, title]) {
      // A field that took the focus keeps it, and so does a dialog or the tab bar of a phone.
      const active = document.activeElement;
      const kept = page.contains(active) || active?.closest('[aria-modal], [role=tablist]');
      if (kept && active?.getClientRects().length) break;
      place?.focus({ preventScroll: true });
    }
    page.addEventListener('focusin', remember);
    return () => page.removeEventListener('focusin', remember);
  }, [showing]);

  return frame;
}
