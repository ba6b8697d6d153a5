import type { VaultSlot } from './credential-vault';

const keyOf = (slot: VaultSlot): string => `qr-attendance/${slot}`;

export async function readVault(slot: VaultSlot): Promise<string | null> {
  return localStorage.getItem(keyOf(slot));
}

export async function writeVault(slot: VaultSlot, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(keyOf(slot));
  else localStorage.setItem(keyOf(slot), value);
}

export function onVaultChangedElsewhere(listener: () => void): void {
  window.addEventListener('storage', ({ key }) => key === keyOf('credentials') && listener());
}
