import { useEffect, useRef, useState } from 'react';

/** Longer than a double tap, and shorter than it takes to see something new and reach for it. */
export const MOMENT_MS = 400;

/** How far the second half of a double tap may land from the first. */
export const FINGER_REACH = 28;

/** What `value` was a moment ago, which is what a tap landing now was aimed at. */
export function useMomentAgo<Value>(value: Value): Value {
  const [earlier, setEarlier] = useState(value);
  const latest = useRef(value);
  const timers = useRef(new Set<ReturnType<typeof setTimeout>>());
  useEffect(() => {
    if (Object.is(latest.current, value)) return;
    latest.current = value;
    const timer = setTimeout(() => {
      timers.current.delete(timer);
      setEarlier(value);
    }, MOMENT_MS);
    timers.current.add(timer);
  }, [value]);
  useEffect(() => {
    const waiting = timers.current;
    return () => waiting.forEach(clearTimeout);
  }, []);
  return earlier;
}
