import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, expect, it, vi } from 'vitest';

import { readSettings } from '@/lib/settings';
import { withFreshDatabase } from '@/lib/testing/fresh-database';

import { DAY, fromNow, HOUR } from '../durations';
import { purgeExpired } from '../purge';
import { ana, call, registered } from './account-calls';

withFreshDatabase();

const inOutbox = (name = '') => path.join(readSettings().DATA_DIR, 'outbox', name);

beforeEach(async () => {
  vi.stubEnv('SMTP_URL', '');
  vi.spyOn(console, 'log').mockImplementation(() => {});
  await rm(inOutbox(), { recursive: true, force: true });
});

it("erases a deleted account's mail, to any of its addresses, and nobody else's", async () => {
  await call('verifyRequest', { token: await registered({ ...ana, email: `jo${ana.email}` }) });
  const others = await readdir(inOutbox());

  const token = await registered();
  await call('verifyRequest', { token });
  await call('changeEmail', { token, email: 'ana@example.org', password: ana.password });
  // As release 0.1.0 named its files.
  await writeFile(inOutbox('1799000000000-0b1c.eml'), `From: a@b.c\r\nTo: ${ana.email}\r\n\r\n`);
  expect(await readdir(inOutbox())).toHaveLength(4);

  await call('deleteMe', { token, password: ana.password });
  expect(await readdir(inOutbox())).toEqual(others);
});

it('erases filed mail after a day, and no file of another kind', async () => {
  await call('verifyRequest', { token: await registered() });
  const [recent] = await readdir(inOutbox());
  const mail = await readFile(inOutbox(recent));
  await utimes(inOutbox(recent), fromNow(HOUR - DAY), fromNow(HOUR - DAY));
  for (const name of ['old.eml', 'cut-short.eml.part', 'notes.txt']) {
    await writeFile(inOutbox(name), mail);
    await utimes(inOutbox(name), fromNow(-DAY - HOUR), fromNow(-DAY - HOUR));
  }
  await purgeExpired();
  expect((await readdir(inOutbox())).sort()).toEqual([recent, 'notes.txt']);
});
