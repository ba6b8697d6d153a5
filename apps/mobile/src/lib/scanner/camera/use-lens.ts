import type { CameraViewProps } from 'expo-camera';
import { hasPlatformFeatureAsync } from 'expo-device';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { prefer, useScannerPreferences } from '../preferences';
import { nextOf } from './camera-contract';

// Any other id is the name of one of an iPhone's back lenses. Android offers no choice among those.
const BACK = 'back';
const FRONT = 'front';

type Hardware = { torch: boolean; front: boolean };

/** expo-camera cannot tell. Every iPhone has both; most iPads have no torch. */
async function findHardware(): Promise<Hardware> {
  if (Platform.OS === 'ios') return { torch: !Platform.isPad, front: true };
  return {
    torch: await hasPlatformFeatureAsync('android.hardware.camera.flash'),
    front: await hasPlatformFeatureAsync('android.hardware.camera.front'),
  };
}

export type Lens = {
  id: string;
  hasTorch: boolean;
  next: (() => void) | null;
  props: Pick<CameraViewProps, 'facing' | 'selectedLens' | 'onAvailableLensesChanged'>;
};

/** Which of a phone's cameras is in use. */
export function useLens(): Lens {
  const id = useScannerPreferences(({ cameraId }) => cameraId) ?? BACK;
  const [hardware, setHardware] = useState<Hardware>({ torch: false, front: false });
  const [backLenses, setBackLenses] = useState<string[]>([]);
  useEffect(() => void findHardware().then(setHardware), []);

  const facing = id === FRONT ? FRONT : BACK;
  const ids = [
    BACK,
    ...(backLenses.length > 1 ? backLenses : []),
    ...(hardware.front ? [FRONT] : []),
  ];
  const following = nextOf(ids, id);
  return {
    id,
    hasTorch: hardware.torch && facing === BACK,
    next: following === id ? null : () => void prefer({ cameraId: following }),
    props: {
      facing,
      selectedLens: id === facing ? undefined : id,
      onAvailableLensesChanged: ({ lenses }) => facing === BACK && setBackLenses(lenses),
    },
  };
}
