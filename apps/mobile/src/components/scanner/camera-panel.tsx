import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { color, corner, space } from '@/constants/theme';
import type { Camera } from '@/lib/scanner/camera-contract';
import type { ShownResult } from '@/lib/scanner/use-door';

type Props = {
  camera: Camera;
  results: ShownResult[];
  torch: boolean;
  onTorch: (on: boolean) => void;
};

export function CameraPanel({ camera, results, torch, onTorch }: Props): ReactElement {
  const height = Math.max(220, useWindowDimensions().height * 0.38);
  return (
    <View role="group" aria-label="Camera" style={[styles.panel, { height }]}>
      {camera.preview}
      <View style={styles.frame} />
      {camera.hasTorch && (
        <IconButton
          onDark
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          icon={torch ? FlashlightOff : Flashlight}
          onPress={() => onTorch(!torch)}
          style={styles.torch}
        />
      )}
      <View role="status" aria-label="Scan result" style={styles.results}>
        {results.map(({ key, tone, title, detail }) => (
          <Notice key={key} large tone={tone} title={title} detail={detail} />
        ))}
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
    aspectRatio: 1,
    borderColor: color.onDark,
    borderRadius: corner.card,
    borderWidth: 2,
    height: '64%',
  },
  torch: { position: 'absolute', right: space.md, top: space.md },
  results: {
    bottom: space.sm,
    gap: space.xs,
    left: space.sm,
    position: 'absolute',
    right: space.sm,
  },
});
