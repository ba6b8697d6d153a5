import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { color, corner, space } from '@/constants/theme';
import type { Camera } from '@/lib/scanner/camera/camera-contract';
import { AIM_PERCENT } from '@/lib/scanner/camera/viewfinder';
import type { Door } from '@/lib/scanner/door';

import { ScanResults } from './scan-results';

// The heading, the counter, the sync status, two recent scans and the footer.
const REST_OF_SCREEN = 380;
const HEIGHT = { least: 120, most: 340 };

const HINTS = {
  'choosing day': 'Paused while you choose the date. Tap here to go on',
  undone: 'Taken back. To scan that card again, move it away first',
  'shown card': 'Move this card away, or the next may not be read',
  'hidden card': 'A card just outside the picture is in the way. Move it',
};

type Props = { camera: Camera; door: Door; choosingDay: boolean };

export function CameraPanel({ camera, door, choosingDay }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const spare = useWindowDimensions().height - top - bottom - REST_OF_SCREEN;
  const height = Math.min(HEIGHT.most, Math.max(HEIGHT.least, spare));
  const undoneInView = useStore(door.state, (state) => state.undoneInView);
  const { preview, stalled, blockedBy, torch, switchCamera } = camera;
  const hindrance = choosingDay ? 'choosing day' : undoneInView ? 'undone' : blockedBy;
  return (
    <View role="group" aria-label="Camera" style={[styles.panel, { height }]}>
      {preview}
      {stalled ? (
        <View role="alert" style={styles.stalled}>
          <AppText kind="heading" ink="onDark" style={styles.centred}>
            The camera gives no picture
          </AppText>
          <AppText kind="caption" ink="onDark" style={styles.centred}>
            Another app may be using it. No card is being read.
          </AppText>
          <Button small label="Try again" onPress={camera.retry} />
        </View>
      ) : (
        <View style={styles.frame}>{!preview && <AppText ink="onDark">Starting…</AppText>}</View>
      )}
      <ScanResults door={door} />
      <View style={styles.top}>
        {hindrance ? (
          <AppText role="alert" kind="label" ink="onDark" style={styles.hint}>
            {HINTS[hindrance]}
          </AppText>
        ) : null}
        {switchCamera && (
          <IconButton onDark label="Switch camera" icon={SwitchCamera} onPress={switchCamera} />
        )}
        {torch && (
          <IconButton
            onDark
            label={torch.on ? 'Turn torch off' : 'Turn torch on'}
            icon={torch.on ? FlashlightOff : Flashlight}
            onPress={torch.toggle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    backgroundColor: color.dark,
    borderRadius: corner.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: {
    alignItems: 'center',
    aspectRatio: 1,
    borderColor: color.onDark,
    borderRadius: corner.card,
    borderWidth: 2,
    height: `${AIM_PERCENT}%`,
    justifyContent: 'center',
  },
  stalled: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: color.dark,
    gap: space.sm,
    justifyContent: 'center',
    padding: space.lg,
  },
  centred: { textAlign: 'center' },
  top: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'flex-end',
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
    top: space.md,
  },
  hint: { backgroundColor: color.dark, borderRadius: corner.control, flex: 1, padding: space.sm },
});
