import path from 'node:path';

import { describeInvalid } from '@qr-attendance/rules';
import * as z from 'zod';

const PORT_MESSAGE = 'Must be a number from 0 to 65535';

const port = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65535, PORT_MESSAGE);

const environment = z.object({
  PORT: port.default(3000),
  HTTPS_PORT: port.default(3443),
  // `start` and `lan` each have a default of their own.
  HOST: z.string().optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must look like postgresql://user:password@host/database')
    .optional(),
  AUTH_SECRET: z.string().min(32, 'Use at least 32 characters').optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'Must look like smtps://user:password@host:465',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Must hold an e-mail address').optional(),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.output<typeof environment>;

/** Throws one line that names the variable at fault. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined> = process.env): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(describeInvalid(parsed.error));
  return parsed.data;
}
