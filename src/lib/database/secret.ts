import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PrismaClient } from '@/generated/prisma/client';
import type { Settings } from '@/lib/settings';

// The secret stays out of the database, so that a copy of the database signs nobody in.

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

async function secretInFolder(dataDir: string): Promise<string> {
  const file = path.join(dataDir, 'secret');
  if (!existsSync(file)) {
    // A link appears whole and never replaces, so processes that start together read one secret.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, newSecret(), { mode: 0o600, flush: true });
    await link(draft, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return (await readFile(file, 'utf8')).trim();
}

/**
 * The secret that signs tokens. A PostgreSQL server remembers its fingerprint, so that a process
 * with a secret of its own does not start and then refuse the tokens of the others.
 */
export async function settleSecret(client: PrismaClient, settings: Settings): Promise<string> {
  const secret = settings.AUTH_SECRET ?? (await secretInFolder(settings.DATA_DIR));
  if (!settings.DATABASE_URL) return secret;
  const secretFingerprint = createHash('sha256').update(`fingerprint:${secret}`).digest('hex');
  await client.installation.createMany({
    data: { id: 1, secretFingerprint },
    skipDuplicates: true,
  });
  if (settings.AUTH_SECRET) await client.installation.updateMany({ data: { secretFingerprint } });
  if ((await client.installation.count({ where: { secretFingerprint } })) === 0)
    throw new Error(
      'This database is used with another signing secret. Set AUTH_SECRET to the text of the ' +
        "first server's DATA_DIR/secret, or to a new secret to sign everyone out.",
    );
  return secret;
}
