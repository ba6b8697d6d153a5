import * as SecureStore from 'expo-secure-store';

const KEY = 'credentials';
// The background task must read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeVault(value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, value, OPTIONS);
}

/** Only a browser has other tabs that can sign in or out. */
export const onVaultChangedElsewhere: (listener: () => void) => void = () => {};
