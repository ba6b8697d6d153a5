import { useLayoutEffect, useRef, type ReactElement } from 'react';

import type { SlideInProps } from './slide-in';

/** The browser's own animation: Reanimated would be a fifth of the script. */
export function SlideIn({ distance, duration, children }: SlideInProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    box.current?.animate({ transform: [`translateY(${-distance}px)`, 'none'] }, duration);
  }, [distance, duration]);
  return (
    <div ref={box} style={{ display: 'flex', flexDirection: 'column' }}>
      {children}
    </div>
  );
}
