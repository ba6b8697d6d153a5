import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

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

/** An `onLayout` for a view, and whether its height has changed within the last moment. */
export function useResizing(): [(event: LayoutChangeEvent) => void, boolean] {
  const [height, setHeight] = useState(0);
  const earlier = useMomentAgo(height);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that lies under another has no height.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }
  return [measure, earlier > 0 && earlier !== height];
}
