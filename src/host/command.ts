import { existsSync } from 'node:fs';
import path from 'node:path';

import { Argument, Command } from 'commander';

import { setPlan } from '@/lib/accounts/users';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { writeBackup } from '@/lib/backup/write-backup';
import { closeDatabase, openDatabase } from '@/lib/database/open';
import { testMail } from '@/lib/mail/mail-test';
import { readSettings } from '@/lib/settings';

import manifest from '../../package.json';
import { DATABASE_FILES } from './installed-files';
import { serve } from './serve';

const NOTES = `
Settings are environment variables:
  PORT, HOST           where to listen (3000, 127.0.0.1; for lan, every address)
  HTTPS_PORT           where lan serves HTTPS (3443)
  DATA_DIR             the embedded database, signing secret and mail outbox (./data)
  DATABASE_URL         a PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM  send mail, in place of filing it in the outbox
  TRUST_PROXY          addresses of the reverse proxies in front of the server
  AUTH_SECRET          the signing secret, for servers that share no DATA_DIR

One process at a time can open the embedded database, so stop the server before
plan, backup and restore. Devices keep scanning meanwhile and sync afterwards.
On PostgreSQL, only restore needs the servers stopped.`;

async function withDatabase<Result>(work: () => Promise<Result>): Promise<Result> {
  await openDatabase(readSettings(), DATABASE_FILES);
  return work().finally(closeDatabase);
}

/** Run from the wrong folder, a command would otherwise make an empty database and back that up. */
function requireExistingData(): void {
  const { DATA_DIR, DATABASE_URL } = readSettings();
  if (!DATABASE_URL && !existsSync(path.join(DATA_DIR, 'database')))
    throw new Error(`${DATA_DIR} has no database. Use the server's DATA_DIR or DATABASE_URL.`);
}

const accounts = (count: number): string => `${count} account${count === 1 ? '' : 's'}`;

const program = new Command('qr-attendance')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', NOTES);

program
  .command('start')
  .description('serve the API and the web app (the default)')
  .action(() => serve(readSettings()));

program
  .command('lan')
  .description('serve phones on the local network, over HTTPS')
  .action(async () => {
    // Only this command needs the certificate library, which is slow to load.
    const { listenOnLan } = await import('./lan/listen-on-lan');
    await serve(readSettings(), listenOnLan);
  });

program
  .command('plan')
  .description("set an account's plan")
  .argument('<email>', "the account's e-mail address")
  .addArgument(new Argument('<plan>', 'paid lifts the limit on rooms').choices(['free', 'paid']))
  .hook('preAction', requireExistingData)
  .action(async (email: string, plan: 'free' | 'paid') => {
    const user = await withDatabase(() => setPlan(email, plan));
    console.log(`${user.email} is on the ${user.plan} plan.`);
  });

program
  .command('backup')
  .description('write all accounts and attendance to a new file')
  .argument('<file>')
  .hook('preAction', requireExistingData)
  .action(async (file: string) => {
    const count = await withDatabase(() => writeBackup(file, manifest.version));
    console.log(`Backed up ${accounts(count)} to ${file}.`);
  });

program
  .command('restore')
  .description('load a backup into the database')
  .argument('<file>')
  .option('--replace', 'erase what the database holds now')
  .action(async (file: string, options: { replace?: boolean }) => {
    const count = await withDatabase(() => restoreBackup(file, options));
    console.log(`Restored ${accounts(count)}. Devices will send again what the backup lacks.`);
  });

program
  .command('mail-test')
  .description('send a test message through SMTP_URL')
  .argument('<address>')
  .action(async (address: string) => console.log(await testMail(address)));

// Not commander's default command, which would take a mistyped one for an argument of `start`.
const given = process.argv.slice(2);
program.parseAsync(given.length > 0 ? given : ['start'], { from: 'user' }).then(
  () => process.exit(0),
  (error: Error) => program.error(error.message),
);
