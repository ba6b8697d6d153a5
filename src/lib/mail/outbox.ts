import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTransport } from 'nodemailer';

import { readSettings } from '@/lib/settings';

import type { Message } from './messages';

// A server without SMTP files its mail here, for whoever runs it.

const FILED_MAIL = /\.eml(\.part)?$/;

function outbox(): string {
  return path.join(readSettings().DATA_DIR, 'outbox');
}

export async function fileInOutbox(
  { accountId, ...message }: Message,
  from: string,
): Promise<void> {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const composed = await composer.sendMail({ ...message, from });

  const file = path.join(outbox(), `${Date.now()}-${accountId}-${randomUUID()}.eml`);
  await mkdir(outbox(), { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, composed.message, { mode: 0o600 });
  await rename(`${file}.part`, file);

  console.log(
    `SMTP_URL is not set, so mail to ${message.to} was filed in ${file}: ${message.subject}`,
  );
}

/** A folder that cannot be tidied is logged, and fails no sign-in or deletion. */
async function eraseWhere(isUnwanted: (file: string) => Promise<boolean>): Promise<void> {
  function report({ code, message }: NodeJS.ErrnoException): void {
    // There is no outbox, or another request was first.
    if (code !== 'ENOENT') console.error(`Filed mail could not be erased: ${message}`);
  }
  const folder = outbox();
  for (const name of (await readdir(folder).catch(report)) ?? []) {
    if (!FILED_MAIL.test(name)) continue;
    const file = path.join(folder, name);
    await isUnwanted(file)
      .then((unwanted) => (unwanted ? rm(file) : undefined))
      .catch(report);
  }
}

export function eraseOldMail(filedBefore: Date): Promise<void> {
  return eraseWhere(async (file) => (await stat(file)).mtime <= filedBefore);
}

/** The account's mail to any address that it had or asked for, and all mail to its present one. */
export function eraseMailOf({ id, email }: { id: string; email: string }): Promise<void> {
  return eraseWhere(async (file) => {
    if (path.basename(file).includes(`-${id}-`)) return true;
    return /^To:\s+(\S+)/m.exec(await readFile(file, 'utf8'))?.[1] === email;
  });
}
