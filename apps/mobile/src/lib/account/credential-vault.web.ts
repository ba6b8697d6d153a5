const KEY = 'qr-attendance/credentials';

export async function readVault(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeVault(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}

export function onVaultChangedElsewhere(listener: () => void): void {
  window.addEventListener('storage', ({ key }) => key === KEY && listener());
}
