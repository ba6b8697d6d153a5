import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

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
