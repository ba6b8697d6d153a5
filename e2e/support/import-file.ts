import type { Page } from '@playwright/test';

/** Answers the Import screen's file picker. */
export async function chooseFile(page: Page, contents: string | Buffer, name = 'judo.csv') {
  const opened = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Change) file$/ }).click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
  await (await opened).setFiles(file);
}
