import {
  CameraView,
  useCameraPermissions,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { STALL_MS, type Camera, type CameraProblem, type CameraRequest } from './camera-contract';
import { useBlockingCard } from './use-blocking-card';
import { useLens } from './use-lens';
import { isShown } from './viewfinder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** One start of the camera. expo-camera never says that a torch went out, so each begins unlit. */
type Run = { key: string | null; phase: 'starting' | 'stalled' | 'ready'; torchOn: boolean };

/** expo-camera gives only a message. */
function problemIn(message: string): CameraProblem {
  return /no available camera|unable to resolve a camera/i.test(message) ? 'missing' : 'busy';
}

export function useCamera({ active, onCode }: CameraRequest): Camera {
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const [failure, setFailure] = useState<CameraProblem | null>(null);
  const [attempt, setAttempt] = useState(0);
  const lens = useLens();
  const blocking = useBlockingCard();
  const panel = useRef({ width: 0, height: 0 });

  const problem = permission?.granted === false ? 'denied' : failure;
  const key = active && permission && !problem ? `${attempt} ${lens.id}` : null;
  const [run, setRun] = useState<Run>({ key, phase: 'starting', torchOn: false });
  if (run.key !== key) setRun({ key, phase: 'starting', torchOn: false });

  useEffect(() => {
    // Back from settings, or from the app that held the camera. Asking here would loop on
    // Android, where the permission prompt itself sends the app to the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setFailure(null);
      setAttempt((count) => count + 1);
      void recheck();
    });
    return () => subscription.remove();
  }, [recheck]);

  useEffect(() => {
    if (!run.key || run.phase !== 'starting') return;
    // Android waits for a busy camera without any error, and opens it once it is free.
    const timer = setTimeout(() => setRun({ ...run, phase: 'stalled' }), STALL_MS);
    return () => clearTimeout(timer);
  }, [run]);

  function restart(): void {
    setFailure(null);
    setAttempt((count) => count + 1);
  }

  function scanned({ data, cornerPoints }: BarcodeScanningResult): void {
    const shown = isShown(cornerPoints, panel.current);
    blocking.note(data, shown);
    if (shown) onCode(data);
  }

  const { next } = lens;
  return {
    problem,
    stalled: run.phase === 'stalled',
    blockedBy: blocking.card,
    torch:
      lens.hasTorch && run.phase === 'ready'
        ? { on: run.torchOn, toggle: () => setRun({ ...run, torchOn: !run.torchOn }) }
        : null,
    switchCamera:
      next &&
      (() => {
        setFailure(null);
        next();
      }),
    retry() {
      restart();
      void ask();
    },
    preview: key ? (
      <CameraView
        key={key}
        {...lens.props}
        enableTorch={run.torchOn}
        barcodeScannerSettings={QR_ONLY}
        onLayout={({ nativeEvent }) => (panel.current = nativeEvent.layout)}
        onCameraReady={() => setRun((now) => ({ ...now, phase: 'ready' }))}
        onBarcodeScanned={scanned}
        onMountError={({ message }) =>
          /session was reset/i.test(message) ? restart() : setFailure(problemIn(message))
        }
        style={StyleSheet.absoluteFill}
      />
    ) : null,
  };
}
