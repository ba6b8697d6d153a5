import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { Camera, CameraProblem, CameraRequest } from './camera-contract';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** expo-camera gives only a message. After a reset, iOS has already started the camera again. */
function problemIn(message: string): CameraProblem | null {
  if (/session was reset/i.test(message)) return null;
  return /no available camera|unable to resolve a camera/i.test(message) ? 'missing' : 'busy';
}

export function useCamera({ active, torch, onCode }: CameraRequest): Camera {
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const [failure, setFailure] = useState<CameraProblem | null>(null);

  useEffect(() => {
    // Back from settings, or from the app that held the camera. Asking here would loop on
    // Android, where the permission prompt itself sends the app to the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setFailure(null);
      void recheck();
    });
    return () => subscription.remove();
  }, [recheck]);

  const problem = permission?.granted === false ? 'denied' : failure;
  return {
    problem,
    hasTorch: true,
    retry() {
      setFailure(null);
      void ask();
    },
    preview:
      active && permission && !problem ? (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={({ message }) => setFailure(problemIn(message))}
          style={StyleSheet.absoluteFill}
        />
      ) : null,
  };
}
