import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

// No event says that a browser's calendar has closed.
const CHECK_MS = 100;
const ENDING_KEYS = ['Enter', 'Escape'];

// Inside :is(), a browser that lacks :open finds no match instead of throwing.
const showsCalendar = (field: HTMLInputElement): boolean => field.matches(':is(:open)');

/**
 * A browser's date field takes each day that is passed on the way to the one that is meant. Choosing
 * lasts from a click or a key until the calendar closes, the field is left or an ending key is pressed.
 */
export function useDayChoosing(
  onChoosing: (choosing: boolean) => void,
): RefObject<HTMLInputElement | null> {
  const watched = useRef<HTMLInputElement>(null);
  const tell = useEffectEvent(onChoosing);

  useEffect(() => {
    const field = watched.current!;
    const listening = new AbortController();
    let check: ReturnType<typeof setInterval>;

    function choose(endsOnceClosed: boolean): void {
      tell(true);
      clearInterval(check);
      check = setInterval(() => {
        if (showsCalendar(field)) endsOnceClosed = true;
        else if (endsOnceClosed || document.activeElement !== field) {
          clearInterval(check);
          tell(false);
        }
      }, CHECK_MS);
    }

    const { signal } = listening;
    field.addEventListener('click', () => choose(false), { signal });
    field.addEventListener('keydown', ({ key }) => choose(ENDING_KEYS.includes(key)), { signal });
    return () => {
      listening.abort();
      clearInterval(check);
    };
  }, []);

  return watched;
}
