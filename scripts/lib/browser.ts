import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, or a Chromium on PATH. Without either, Playwright uses a download of its own. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    (NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined)
  );
}
