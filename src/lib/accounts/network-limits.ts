import { getIP } from 'better-auth/api';

import { withAddressLock } from './address-lock';
import { Attempts, limitReached, type Limit } from './attempts';
import { HOUR } from './durations';
import { purgeExpired } from './purge';

// The server's entry overwrites this header on every request.
const ADDRESS_HEADER = 'x-client-address';

// Generous, because a whole school shares one address.
const networkLimits = {
  register: { kind: 'network-register', max: 100, period: HOUR },
  signIn: { kind: 'network-sign-in', max: 1000, period: HOUR },
  codeRequest: { kind: 'network-code-request', max: 300, period: HOUR },
  codeTry: { kind: 'network-code-try', max: 1000, period: HOUR },
} satisfies Record<string, Limit>;

/** Counts the request against its network address, or refuses it with a 429. */
export async function limitNetwork(
  request: Request,
  action: keyof typeof networkLimits,
): Promise<void> {
  // Every route that adds a short-lived row comes through here, so the purge keeps pace with them.
  await purgeExpired();

  const given = request.headers.get(ADDRESS_HEADER);
  if (!given) return;
  // This reduces an IPv6 address to its /64, all of which one subscriber holds.
  const address =
    getIP(request, { advanced: { ipAddress: { ipAddressHeaders: [ADDRESS_HEADER] } } }) ?? given;

  await withAddressLock([address], async (tx) => {
    const attempts = new Attempts(tx, networkLimits[action], address);
    const { wait } = await attempts.standing();
    if (wait) throw limitReached('too_many_tries', 'Too many requests from this network', wait);
    await attempts.record();
  });
}
