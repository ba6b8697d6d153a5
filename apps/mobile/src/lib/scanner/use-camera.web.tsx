import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';

import type { Camera, CameraProblem, CameraRequest } from './camera-contract';
import { readFrames } from './frame-reader';

// expo-camera looks at one frame every 300 ms in a browser; this looks at each of them.

const BACK_CAMERA = { video: { facingMode: 'environment', width: 1280, height: 720 } };

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

type PreviewProps = { stream: MediaStream; onCode: (text: string) => void; onFailure: () => void };

function Preview({ stream, onCode, onFailure }: PreviewProps): ReactElement {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const see = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    if (!video) return;
    return readFrames(Object.assign(video, { srcObject: stream }), see, fail);
  }, [video, stream]);
  return <video ref={setVideo} aria-hidden autoPlay muted playsInline style={fill} />;
}

/** Calls `retry` when the organizer comes back to the page or changes its camera permission. */
function useRetryOnReturn(waiting: boolean, retry: () => void): void {
  const onReturn = useEffectEvent(retry);
  useEffect(() => {
    if (!waiting) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => document.hidden || onReturn(), { signal });
    navigator.permissions?.query({ name: 'camera' }).then(
      (permission) => permission.addEventListener('change', () => onReturn(), { signal }),
      () => {},
    );
    return () => listening.abort();
  }, [waiting]);
}

export function useCamera({ active, torch, onCode }: CameraRequest): Camera {
  const [attempt, setAttempt] = useState(0);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const [failure, setFailure] = useState<CameraProblem | null>(null);
  const retry = (): void => setAttempt((count) => count + 1);
  const track = stream?.getVideoTracks()[0];
  const hasTorch = Boolean(track?.getCapabilities && 'torch' in track.getCapabilities());

  useEffect(() => {
    if (!active || !window.isSecureContext) return;
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA).then(
      (opened) => {
        if (!wanted) return opened;
        // Unplugged, taken by another app or forbidden: opening it again tells which.
        opened.getVideoTracks()[0].onended = () => setAttempt((count) => count + 1);
        setStream(opened);
        setFailure(null);
        return opened;
      },
      (error: DOMException) => void (wanted && setFailure(PROBLEMS[error.name] ?? 'busy')),
    );
    return () => {
      wanted = false;
      setStream(null);
      void opening.then((opened) => opened?.getTracks().forEach((each) => each.stop()));
    };
  }, [active, attempt]);

  useEffect(() => {
    if (hasTorch)
      track?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, hasTorch, torch]);

  useRetryOnReturn(failure !== null, retry);

  return {
    problem: window.isSecureContext ? failure : 'insecure',
    hasTorch,
    retry,
    preview: stream && (
      <Preview stream={stream} onCode={onCode} onFailure={() => setFailure('decoder')} />
    ),
  };
}

const fill: CSSProperties = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};
