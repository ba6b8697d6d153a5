import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MessagePanel } from '@/components/ui/panel';
import type { Camera, CameraProblem } from '@/lib/scanner/camera/camera-contract';

import { openCameraSettings } from './open-camera-settings';

const EXPLANATIONS: Record<CameraProblem, { title: string; hint: string }> = {
  denied: {
    title: 'Camera permission is denied',
    hint: 'The camera is needed to read the QR cards. Allow it in settings, or mark people below.',
  },
  missing: { title: 'No camera found', hint: 'Connect a camera, or mark people below.' },
  busy: {
    title: 'The camera is busy',
    hint: 'Close the app or tab that is using it, or mark people below.',
  },
  insecure: {
    title: 'The camera needs HTTPS',
    hint: 'A browser offers the camera only to pages at an https:// address. Open this page there, or mark people below.',
  },
  decoder: {
    title: 'The QR reader did not load',
    hint: 'Connect to the internet once and try again, or mark people below.',
  },
};

export function CameraTrouble({ camera }: { camera: Camera }): ReactElement | null {
  const { problem, retry, switchCamera } = camera;
  if (!problem) return null;
  const unavailable = problem === 'missing' || problem === 'busy';
  return (
    <MessagePanel icon={CameraOff} ink="amber" {...EXPLANATIONS[problem]}>
      {(unavailable || problem === 'denied') && (
        <Button small label="Open settings" onPress={() => openCameraSettings(retry)} />
      )}
      {problem !== 'insecure' && <Button small look="soft" label="Try again" onPress={retry} />}
      {unavailable && switchCamera && (
        <Button small look="soft" label="Switch camera" onPress={switchCamera} />
      )}
    </MessagePanel>
  );
}
