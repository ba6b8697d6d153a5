import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';

import { prefer, useScannerPreferences } from '../preferences';
import { nextOf, type Camera, type CameraProblem, type CameraRequest } from './camera-contract';
import { readFrames, type FrameListeners } from './frame-reader';

// expo-camera looks at one frame every 300 ms in a browser, and at all of it.

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

type Running = { stream: MediaStream; stalled: boolean; torchOn: boolean };

async function openStream(cameraId: string | null): Promise<MediaStream> {
  const camera = cameraId ? { deviceId: { exact: cameraId } } : { facingMode: 'environment' };
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { ...camera, width: 1280, height: 720 },
    });
  } catch (error) {
    // The chosen camera may have been unplugged since.
    if (cameraId && PROBLEMS[(error as Error).name] === 'missing') return openStream(null);
    throw error;
  }
}

/** A browser names its cameras only once one has been allowed. */
async function listCameraIds(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.flatMap(({ kind, deviceId }) => (kind === 'videoinput' && deviceId) || []);
}

function Preview({ stream, ...listeners }: FrameListeners & { stream: MediaStream }): ReactElement {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const onCode = useEffectEvent(listeners.onCode);
  const onStall = useEffectEvent(listeners.onStall);
  const onDecoderFailure = useEffectEvent(listeners.onDecoderFailure);
  useEffect(() => {
    if (!video) return;
    Object.assign(video, { srcObject: stream });
    return readFrames(video, { onCode, onStall, onDecoderFailure });
  }, [video, stream]);
  return <video ref={setVideo} aria-hidden autoPlay muted playsInline style={fill} />;
}

/** Calls `onReturn` when the organizer comes back to the page or changes its camera permission. */
function useReturn(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => document.hidden || returned(), { signal });
    navigator.permissions?.query({ name: 'camera' }).then(
      (permission) => permission.addEventListener('change', () => returned(), { signal }),
      () => {},
    );
    return () => listening.abort();
  }, []);
}

export function useCamera({ active, onCode }: CameraRequest): Camera {
  const cameraId = useScannerPreferences((preferences) => preferences.cameraId);
  const [cameraIds, setCameraIds] = useState<string[]>([]);
  const [attempt, setAttempt] = useState(0);
  const [running, setRunning] = useState<Running | null>(null);
  const [failure, setFailure] = useState<CameraProblem | null>(null);
  const retry = (): void => setAttempt((count) => count + 1);
  const track = running?.stream.getVideoTracks()[0];

  useEffect(() => {
    if (!active || !window.isSecureContext) return;
    let wanted = true;
    const opening = openStream(cameraId).then(
      (stream) => {
        if (!wanted) return stream;
        // Unplugged, taken by another app or forbidden: opening it again tells which.
        stream.getVideoTracks()[0].onended = () => setAttempt((count) => count + 1);
        setRunning({ stream, stalled: false, torchOn: false });
        setFailure(null);
        return stream;
      },
      (error: DOMException) => void (wanted && setFailure(PROBLEMS[error.name] ?? 'busy')),
    );
    opening.then(listCameraIds).then(setCameraIds, () => {});
    return () => {
      wanted = false;
      setRunning(null);
      void opening.then((stream) => stream?.getTracks().forEach((each) => each.stop()));
    };
  }, [active, attempt, cameraId]);

  function note(change: Partial<Running>): void {
    setRunning((now) => (now && now.stream === running?.stream ? { ...now, ...change } : now));
  }

  /** Asks for the torch, and shows what the camera then says of it. */
  async function light(torch: boolean): Promise<void> {
    const advanced = [{ torch } as MediaTrackConstraintSet];
    await track?.applyConstraints({ advanced }).catch(() => {});
    note({ torchOn: track?.getSettings().torch === true });
  }

  useReturn(() => {
    if (failure) retry();
    // The system puts the torch out while the page is hidden.
    else if (running?.torchOn) void light(true);
  });

  const hasTorch = (track?.getCapabilities?.() as { torch?: boolean } | undefined)?.torch;
  const inUse = track?.getSettings().deviceId ?? cameraId;
  return {
    problem: window.isSecureContext ? failure : 'insecure',
    stalled: running?.stalled ?? false,
    blockedBy: null,
    torch:
      running && hasTorch
        ? { on: running.torchOn, toggle: () => void light(!running.torchOn) }
        : null,
    switchCamera:
      cameraIds.length > 1 ? () => void prefer({ cameraId: nextOf(cameraIds, inUse) }) : null,
    retry,
    preview: running && (
      <Preview
        stream={running.stream}
        onCode={onCode}
        onStall={(stalled) => note({ stalled })}
        onDecoderFailure={() => setFailure('decoder')}
      />
    ),
  };
}

const fill: CSSProperties = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};
