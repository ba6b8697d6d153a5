import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

type Guard = { path: string; entry?: { state: unknown; url: string }; onBack: () => void };

const guards: Guard[] = [];

// Added before the router's own listener, which by then would have taken the screen away.
addEventListener('popstate', (event) => {
  const guard = guards.at(-1);
  // The router steps back too, to bring the address in line with a screen that already shows.
  if (!guard?.entry || guard.path === location.pathname) return;
  event.stopImmediatePropagation();
  history.pushState(guard.entry.state, '', guard.entry.url);
  guard.onBack();
});

export function useBackGuard(active: boolean, onBack: (goOn: () => void) => void): void {
  const path = usePathname();
  const back = useEffectEvent(() => onBack(() => history.back()));
  useEffect(() => {
    if (!active) return;
    const guard: Guard = { path, onBack: back };
    guards.push(guard);
    // The router writes a new screen's entry after that screen's effects have run.
    const timer = setTimeout(() => (guard.entry = { state: history.state, url: location.href }));
    return () => {
      clearTimeout(timer);
      guards.splice(guards.indexOf(guard), 1);
    };
  }, [active, path]);
}

export function useUnloadGuard(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [active]);
}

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
