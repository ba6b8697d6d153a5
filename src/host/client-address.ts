import type { IncomingMessage } from 'node:http';

import proxyAddr from 'proxy-addr';

/** Finds a caller's address, believing X-Forwarded-For only as far as `trustProxy` wrote it. */
export function clientAddressReader(trustProxy?: string): (request: IncomingMessage) => string {
  try {
    const trusted = proxyAddr.compile(trustProxy?.split(',').map((entry) => entry.trim()) ?? []);
    return (request) => proxyAddr(request, trusted);
  } catch {
    throw new Error('TRUST_PROXY: List addresses or ranges, such as loopback,10.0.0.0/8');
  }
}
