import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { request, type RequestOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { connect, createServer, type Server } from 'node:tls';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';

import { startLan, type RunningLan } from '../../../e2e/support/server-lan';
import { Authority, AUTHORITY_FILE } from '../lan/authority';
import { keepCertified } from '../lan/keep-certified';
import { localName, privateAddresses } from '../lan/this-computer';
import { ACCOUNT, emptySettings, run } from './operator';

const DAY = 86_400_000;

async function newAuthority() {
  const { DATA_DIR } = await emptySettings();
  return { DATA_DIR, authority: await Authority.open(DATA_DIR, 'desk.local') };
}

async function onLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

/** The server's certificate, if a client that trusts only `authority` finds its chain valid. */
async function handshake(port: number, authority: Authority) {
  const ca = new X509Certificate(authority.download).toString();
  const socket = connect({ host: '127.0.0.1', port, ca, checkServerIdentity: () => undefined });
  await once(socket, 'secureConnect');
  const certificate = socket.getPeerX509Certificate()!;
  socket.end();
  return certificate;
}

describe.skipIf(postgresUrl)('the authority', () => {
  test('is made once, privately, and keeps to the name that it was made for', async () => {
    const { DATA_DIR, authority } = await newAuthority();
    const again = await Authority.open(DATA_DIR, 'renamed.local');
    const { fingerprint256 } = new X509Certificate(authority.download);
    expect(again.fingerprint).toBe(fingerprint256.replaceAll(':', ' '));
    expect(['desk.local', 'renamed.local'].map((name) => again.vouchesFor(name))).toEqual([
      true,
      false,
    ]);
    expect((await stat(path.join(DATA_DIR, AUTHORITY_FILE))).mode & 0o777).toBe(0o600);
  });

  test('is never replaced unasked', async () => {
    const { DATA_DIR } = await newAuthority();
    const file = path.join(DATA_DIR, AUTHORITY_FILE);
    await writeFile(file, 'torn');
    await expect(Authority.open(DATA_DIR)).rejects.toThrow('is damaged');
    expect(await readFile(file, 'utf8')).toBe('torn');
  });

  // The names are only written into certificates. Every connection is to 127.0.0.1.
  test("vouches for this computer and private addresses, by Apple's rules", async () => {
    const { authority } = await newAuthority();
    const hosts = ['desk.local', 'localhost', '::1', '10.1.2.3', '172.31.0.1', '192.168.1.20'];
    const port = await onLoopback(createServer(await authority.certify(hosts)));
    const { keyUsage, validFrom, validTo, subjectAltName, ca } = await handshake(port, authority);
    expect([keyUsage, ca]).toEqual([['1.3.6.1.5.5.7.3.1'], false]);
    expect(subjectAltName?.split(', ')).toHaveLength(hosts.length);
    expect(Date.parse(validTo) - Date.parse(validFrom)).toBeLessThan(398 * DAY);
  });

  test.each(['example.com', 'other.local', '203.0.113.5', '172.32.0.1', '2001:db8::1'])(
    'cannot vouch for %s',
    async (host) => {
      const { authority } = await newAuthority();
      const port = await onLoopback(createServer(await authority.certify([host])));
      await expect(handshake(port, authority)).rejects.toThrow('permitted subtree violation');
    },
  );

  test("renews the server's certificate when the addresses change, and when it ages", async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
    onTestFinished(() => void vi.useRealTimers());
    // The handshakes run by the real clock, at which the last certificate must be valid.
    vi.setSystemTime(Date.now() - 31 * DAY);
    const { authority } = await newAuthority();
    const server = createServer();
    const port = await onLoopback(server);
    const served = () => handshake(port, authority);
    const moved = vi.fn();
    let address = '127.0.0.1';
    await keepCertified(server, authority, () => [address], moved);

    address = '127.0.0.2';
    vi.advanceTimersByTime(10_000);
    await vi.waitFor(() => expect(moved).toHaveBeenCalledOnce(), 10_000);
    const { subjectAltName, validTo } = await served();
    expect(subjectAltName).toBe('IP Address:127.0.0.2');

    vi.setSystemTime(Date.now() + 31 * DAY);
    vi.advanceTimersByTime(10_000);
    await vi.waitFor(async () => {
      expect(Date.parse((await served()).validTo)).toBeGreaterThan(Date.parse(validTo) + 30 * DAY);
    }, 10_000);
    expect(moved).toHaveBeenCalledOnce();
  });
});

describe.skipIf(postgresUrl)('this computer', () => {
  test("offers phones the Wi-Fi's address first, and no public one", () => {
    const on = (...addresses: string[]) =>
      addresses.map((address) => ({ address }) as NetworkInterfaceInfo);
    const interfaces = {
      lo: on('127.0.0.1'),
      virbr0: on('192.168.122.1'),
      eth0: on('203.0.113.5'),
      wlan0: on('fe80::1', '10.0.0.7'),
    };
    expect(privateAddresses(interfaces)).toEqual(['10.0.0.7', '192.168.122.1']);
  });

  test.each([
    ['Anas-Laptop.example.org', 'anas-laptop.local'],
    ['localhost', undefined],
    ['büro_pc', undefined],
  ])('called %s has the name %s', (computer, name) => {
    expect(localName(computer)).toBe(name);
  });
});

describe.skipIf(postgresUrl)('`lan` over plain HTTP', () => {
  let lan: RunningLan;
  beforeAll(async () => void (lan = await startLan()));
  afterAll(() => lan.dispose());

  async function ask(address: string, options: RequestOptions, body?: string) {
    const [reply] = await once(request(lan.url + address, options).end(body), 'response');
    return { status: reply.statusCode, to: reply.headers.location, body: await text(reply) };
  }

  test('serves this computer the app', async () => {
    expect((await ask('/health', {})).status).toBe(200);
  });

  const others: [string, RequestOptions][] = [
    ['a forwarded port', { headers: { host: 'desk.local' } }],
  ];
  // Only Linux has a second loopback address to call from.
  if (process.platform === 'linux') others.push(['another address', { localAddress: '127.0.0.2' }]);

  test.each(others)('gives a caller from %s only the page for phones', async (_, from) => {
    const register = await ask(
      '/auth/register',
      { ...from, method: 'POST' },
      JSON.stringify(ACCOUNT),
    );
    expect([register.status, JSON.parse(register.body).code]).toEqual([403, 'https_required']);
    const page = { ...from, headers: { ...from.headers, accept: 'text/html' } };
    expect(await ask('/sign-in', page)).toMatchObject({ status: 302, to: '/phone' });
    expect((await ask('/phone', page)).body).toContain('Set up this phone');
  });

  test('a taken HTTPS_PORT is refused in one line', async () => {
    const env = { ...(await emptySettings()), HOST: '127.0.0.1', HTTPS_PORT: lan.securePort };
    expect((await run(['lan'], env)).stderr).toMatch(/^Port \d+ is in use\..*HTTPS_PORT\.\n$/);
  });
});
