import { spawnSync } from 'node:child_process';
import { BlockList, isIPv6 } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';

export type Range = [network: string, prefix: number];

export const LOOPBACK_RANGES: Range[] = [
  ['127.0.0.0', 8],
  ['::1', 128],
];

/** The likeliest on a home's or a school's Wi-Fi first. */
export const PRIVATE_RANGES: Range[] = [
  ['192.168.0.0', 16],
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
];

// Bridges to containers and virtual machines, and tunnels, none of which a phone can reach.
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|VMware|VirtualBox|u?tun|tap|wg)/i;

const family = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

export function isWithin(ranges: Range[], address: string): boolean {
  const list = new BlockList();
  for (const [network, prefix] of ranges) list.addSubnet(network, prefix, family(network));
  return list.check(address, family(address));
}

/** This computer's private IPv4 addresses, the likeliest to be on a phone's network first. */
export function privateAddresses(interfaces = networkInterfaces()): string[] {
  return Object.entries(interfaces)
    .flatMap(([name, entries = []]) =>
      entries.map(({ address }) => ({
        address,
        virtual: Number(VIRTUAL.test(name)),
        range: PRIVATE_RANGES.findIndex((range) => isWithin([range], address)),
      })),
    )
    .filter(({ range }) => range >= 0)
    .sort((a, b) => a.virtual - b.virtual || a.range - b.range)
    .map(({ address }) => address);
}

function computerName(): string {
  if (process.platform !== 'darwin') return hostname();
  // A Mac takes its host name from the router, and announces another.
  return spawnSync('scutil', ['--get', 'LocalHostName'], { encoding: 'utf8' }).stdout?.trim() ?? '';
}

/** The name that this computer's own system announces on the network, if a URL can hold it. */
export function localName(computer = computerName()): string | undefined {
  const [label] = computer.toLowerCase().split('.');
  const usable = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/.test(label) && label !== 'localhost';
  return usable ? `${label}.local` : undefined;
}
