import { execFile } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { Authority } from '../../src/host/lan/authority';
import { openMailbox } from '../../src/lib/testing/mailbox';
import { expect, test } from '../support/server';
import { COMMAND, NO_SETTINGS } from '../support/server-process';

const APP_PASSWORD = 'p@ss/w%rd 1';

for (const [scheme, tls] of [
  ['smtps', { secure: true }],
  ['smtp', { hideSTARTTLS: false }],
] as const) {
  test(`mail-test signs in over ${scheme}:// with a trusted certificate, beside a running server`, async ({
    server,
  }) => {
    const folder = test.info().outputPath();
    const authority = await Authority.open(folder);
    const trusted = join(folder, 'trusted.pem');
    await writeFile(trusted, new X509Certificate(authority.download).toString());
    const { key, cert } = await authority.certify(['127.0.0.1']);
    const mailbox = await openMailbox({
      ...tls,
      key,
      cert,
      authOptional: false,
      onAuth: ({ username, password }, _session, done) =>
        username === 'ana@example.org' && password === APP_PASSWORD
          ? done(null, { user: username })
          : done(new Error('Wrong\npassword')),
    });

    function mailTest(password: string) {
      const env = {
        ...process.env,
        ...NO_SETTINGS,
        DATA_DIR: server.dataDir,
        NODE_EXTRA_CA_CERTS: trusted,
        SMTP_URL: `${scheme}://ana%40example.org:${encodeURIComponent(password)}@${mailbox.host}`,
        MAIL_FROM: 'ana@example.org',
      };
      return promisify(execFile)(process.execPath, [COMMAND, 'mail-test', 'bo@example.com'], {
        env,
      });
    }

    try {
      await expect(mailTest('guess')).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^Mail could not be sent: Invalid login.*app password\.\n$/),
      });
      expect((await mailTest(APP_PASSWORD)).stdout).toMatch(/^\S+ accepted a message .*\n$/);
      expect(mailbox.received).toMatchObject([{ overTls: true, recipients: ['bo@example.com'] }]);
    } finally {
      await mailbox.close();
    }
  });
}
