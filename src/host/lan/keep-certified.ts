import type { Server } from 'node:tls';

import type { Authority } from './authority';

const LOOK_EVERY_MS = 10_000;
const RENEW_AFTER_MS = 30 * 86_400_000;

/** Gives `server` a certificate for `hosts()`, and a new one as it ages or they change. */
export async function keepCertified(
  server: Server,
  authority: Authority,
  hosts: () => string[],
  onNewHosts: () => void,
): Promise<void> {
  let issued: { hosts: string; at: number } | undefined;

  async function renewIfDue(): Promise<void> {
    const wanted = hosts();
    const previous = issued;
    const sameHosts = previous?.hosts === wanted.join();
    // A clock that was set back leaves the certificate not yet valid.
    const age = Date.now() - (previous?.at ?? 0);
    if (sameHosts && age >= 0 && age < RENEW_AFTER_MS) return;

    server.setSecureContext(await authority.certify(wanted));
    issued = { hosts: wanted.join(), at: Date.now() };
    if (previous && !sameHosts) onNewHosts();
  }

  await renewIfDue();
  const timer = setInterval(() => renewIfDue().catch(console.error), LOOK_EVERY_MS).unref();
  server.once('close', () => clearInterval(timer));
}
