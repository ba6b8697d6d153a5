import * as SecureStore from 'expo-secure-store';

export type VaultSlot = 'credentials' | 'sign-outs';

// The background task must read the token while the phone is locked. It must not follow a backup
// to another phone, since its queue does not.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (slot: VaultSlot): string => `this-device.${slot}`;

/** Release 0.1.0 let its item into backups, and writing to an item does not change that. */
async function moveReleasedItem(): Promise<void> {
  const released = await SecureStore.getItemAsync('credentials', OPTIONS);
  if (released === null) return;
  await writeVault('credentials', released);
  await SecureStore.deleteItemAsync('credentials', OPTIONS);
}

export async function readVault(slot: VaultSlot): Promise<string | null> {
  if (slot === 'credentials') await moveReleasedItem();
  return SecureStore.getItemAsync(keyOf(slot), OPTIONS);
}

export function writeVault(slot: VaultSlot, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(keyOf(slot), OPTIONS)
    : SecureStore.setItemAsync(keyOf(slot), value, OPTIONS);
}

/** Only a browser has other tabs that can sign in or out. */
export const onVaultChangedElsewhere: (listener: () => void) => void = () => {};
