import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { screenOptions } from '@/components/shell/screen-options';

/** Gives `[roomId]` a navigator of its own; without one, the router takes any two rooms for the same. */
export default function RoomsLayout(): ReactElement {
  return <Stack screenOptions={screenOptions} />;
}
