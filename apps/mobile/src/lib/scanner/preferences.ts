import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preferences = {
  muted: boolean;
  /** Null for the back camera that the system picks. */
  cameraId: string | null;
};

/** These belong to the device, whoever is signed in. */
export const useScannerPreferences = create<Preferences>()(
  persist((): Preferences => ({ muted: false, cameraId: null }), {
    name: 'scanner-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export async function prefer(change: Partial<Preferences>): Promise<void> {
  try {
    await useScannerPreferences.setState(change);
  } catch {
    // On a full device the choice still holds until the app is closed.
  }
}
