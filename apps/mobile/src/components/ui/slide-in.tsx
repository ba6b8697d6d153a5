import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import type { SlideInProps } from './slide-in-props';

/** Slides its content into place as it mounts. */
export function SlideIn({ distance, duration, children }: SlideInProps): ReactElement {
  const entering = FadeInUp.duration(duration).withInitialValues({
    opacity: 1,
    transform: [{ translateY: -distance }],
  });
  return <Animated.View entering={entering}>{children}</Animated.View>;
}
