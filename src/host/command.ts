import { Command } from 'commander';

import { readSettings } from '@/lib/settings';

import manifest from '../../package.json';
import { serve } from './serve';

const SETTINGS = `
Settings are environment variables:
  PORT, HOST           where to listen (3000, 127.0.0.1)
  DATA_DIR             the embedded database, signing secret and mail outbox (./data)
  DATABASE_URL         a PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM  send mail, in place of filing it in the outbox
  TRUST_PROXY          addresses of the reverse proxies in front of the server
  AUTH_SECRET          the signing secret, for servers that share no DATA_DIR`;

// The libraries take their slower development paths otherwise.
Object.assign(process.env, { NODE_ENV: 'production' });

const program = new Command('qr-attendance')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS);

program
  .command('start', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(readSettings()));

program.parseAsync().then(
  () => process.exit(0),
  (error: Error) => program.error(error.message),
);
