import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

export type SlideInProps = { distance: number; duration: number; children: ReactNode };

/** Slides its content into place as it mounts. */
export function SlideIn({ distance, duration, children }: SlideInProps): ReactElement {
  const entering = FadeInUp.duration(duration).withInitialValues({
    opacity: 1,
    transform: [{ translateY: -distance }],
  });
  return <Animated.View entering={entering}>{children}</Animated.View>;
}
