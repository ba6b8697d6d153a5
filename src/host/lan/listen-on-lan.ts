import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import path from 'node:path';

import QRCode from 'qrcode';

import { listen } from '../connections';
import { ALL_ADDRESSES, origin, type OpenListeners } from '../serve';
import { Authority, AUTHORITY_FILE } from './authority';
import { keepCertified } from './keep-certified';
import { onlyForThisComputer, withPhonePage, type SecureApp } from './phone-routes';
import {
  isWithin,
  localName,
  LOOPBACK_RANGES,
  PRIVATE_RANGES,
  privateAddresses,
} from './this-computer';

/** Finds the addresses at which phones reach a server that listens on `host`. */
function addressesOn(host: string): () => string[] {
  if (ALL_ADDRESSES.includes(host)) return privateAddresses;
  if (isWithin([...LOOPBACK_RANGES, ...PRIVATE_RANGES], host)) return () => [host];
  throw new Error(
    'HOST: For `lan`, leave it unset or give a private address, such as 192.168.1.20',
  );
}

async function invitation(pages: string[], { authority }: SecureApp): Promise<string> {
  const [page, ...others] = pages;
  if (!page) return 'This computer is on no private network. Join one, and a QR code appears here.';
  return [
    'On a phone on the same network, point the camera at this code:\n',
    await QRCode.toString(page, { type: 'terminal', small: true }),
    `It opens ${page}`,
    ...others.map((other) => `If that does not load, try ${other}`),
    `The phone's settings must show this SHA-256 fingerprint for "${authority.name}":`,
    authority.fingerprint,
  ].join('\n');
}

/** The app over HTTPS for the local network, and over HTTP the page that gets a phone there. */
export const listenOnLan: OpenListeners = async (settings, app) => {
  const { HOST = '0.0.0.0', PORT, HTTPS_PORT, DATA_DIR } = settings;
  const host = HOST === 'localhost' ? '127.0.0.1' : HOST;
  const addresses = addressesOn(host);
  const name = localName();
  const authority = await Authority.open(DATA_DIR, name);
  const renamed = name !== undefined && !authority.vouchesFor(name);

  let securePort = HTTPS_PORT;
  const secure: SecureApp = {
    authority,
    localName: renamed ? undefined : name,
    at: (where) => origin('https', where, securePort),
  };
  const secureServer = createSecureServer(withPhonePage(secure, app));
  const plainServer = createServer(withPhonePage(secure, onlyForThisComputer(app)));
  securePort = await listen(secureServer, { host, port: HTTPS_PORT, setting: 'HTTPS_PORT' });
  const port = await listen(plainServer, { host, port: PORT, setting: 'PORT' });

  const names = secure.localName ? [secure.localName] : [];
  const invite = (): Promise<string> =>
    invitation(
      addresses().map((address) => `${origin('http', address, port)}/phone`),
      secure,
    );
  await keepCertified(
    secureServer,
    authority,
    () => [...new Set([...names, ...addresses(), 'localhost', '127.0.0.1'])],
    async () => console.log(`\nThis computer's address has changed.\n${await invite()}`),
  );

  async function announce(): Promise<void> {
    const onLoopback = [...ALL_ADDRESSES, '127.0.0.1'].includes(host);
    const forPhones = secure.at([...names, ...addresses(), 'localhost'][0]);
    const lines = [
      `QR Attendance is running at ${onLoopback ? origin('http', '127.0.0.1', port) : forPhones}`,
      `Phones that are set up use ${forPhones}`,
      renamed &&
        `The certificate was made before this computer was called ${name}. To use that name, ` +
          `delete ${path.join(DATA_DIR, AUTHORITY_FILE)} and set up each phone again.`,
      `\n${await invite()}`,
    ];
    console.log(lines.filter(Boolean).join('\n'));
  }

  return { servers: [secureServer, plainServer], announce };
};
