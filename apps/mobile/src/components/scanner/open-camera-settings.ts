import { openSettings } from 'expo-linking';

/** A phone restarts the camera when the app comes back, so it has no use for `retry`. */
export const openCameraSettings: (retry: () => void) => Promise<void> = () => openSettings();
