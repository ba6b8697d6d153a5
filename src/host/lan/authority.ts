// The certificate library needs this loaded before it.
import 'reflect-metadata';

import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import path from 'node:path';

import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';

import { LOOPBACK_RANGES, PRIVATE_RANGES } from './this-computer';

export const AUTHORITY_FILE = 'lan-authority.pem';

const DAY_MS = 86_400_000;
const AUTHORITY_DAYS = 20 * 365;
// Well within Apple's limit, which is 825 days.
const SERVER_DAYS = 90;

const KEY_TYPE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

const newKeys = (): Promise<CryptoKeyPair> =>
  crypto.subtle.generateKey(KEY_TYPE, true, ['sign', 'verify']);

const keyText = async ({ privateKey }: CryptoKeyPair): Promise<string> =>
  x509.PemConverter.encode(await crypto.subtle.exportKey('pkcs8', privateKey), 'PRIVATE KEY');

const serversOnly = (): x509.Extension =>
  new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

function validFor(days: number): { notBefore: Date; notAfter: Date } {
  // From yesterday, for a phone whose clock is behind.
  const from = Date.now() - DAY_MS;
  return { notBefore: new Date(from), notAfter: new Date(from + days * DAY_MS) };
}

/** A kind of name with no entry is unconstrained, so `localhost` is listed in any case. */
function onlyFor(localName?: string): x509.Extension {
  const permitted = [
    ...['localhost', localName].filter(Boolean).map((dNSName) => ({ dNSName })),
    ...[...LOOPBACK_RANGES, ...PRIVATE_RANGES].map((range) => ({ iPAddress: range.join('/') })),
  ].map((name) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) }));
  const constraints = new asn1.NameConstraints({
    permittedSubtrees: new asn1.GeneralSubtrees(permitted),
  });
  return new x509.Extension(asn1.id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

async function newAuthorityText(localName?: string): Promise<string> {
  const keys = await newKeys();
  const { keyCertSign, cRLSign } = x509.KeyUsageFlags;
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // A phone may hold several, and its owner must be able to tell them apart.
    name: [{ CN: [`QR Attendance ${randomBytes(2).toString('hex').toUpperCase()}`] }],
    keys,
    signingAlgorithm: KEY_TYPE,
    ...validFor(AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
      serversOnly(),
      onlyFor(localName),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return `${certificate.toString('pem')}\n${await keyText(keys)}\n`;
}

export type ServerCertificate = { cert: string; key: string };

/** The certificate authority that phones are asked to trust. It can vouch for no public site. */
export class Authority {
  private constructor(
    private readonly certificate: x509.X509Certificate,
    private readonly signingKey: CryptoKey,
    /** SHA-256, in pairs of digits as phones show it. */
    readonly fingerprint: string,
  ) {}

  /** The one in `dataDir`. The first call makes it, for the computer's name at that time. */
  static async open(dataDir: string, localName?: string): Promise<Authority> {
    const file = path.join(dataDir, AUTHORITY_FILE);
    if (!existsSync(file)) {
      await mkdir(dataDir, { recursive: true, mode: 0o700 });
      await writeFile(`${file}.new`, await newAuthorityText(localName), {
        mode: 0o600,
        flush: true,
      });
      await rename(`${file}.new`, file);
    }
    return Authority.read(await readFile(file, 'utf8')).catch(() => {
      throw new Error(`${file} is damaged. Delete it, and set up each phone again.`);
    });
  }

  private static async read(text: string): Promise<Authority> {
    const [certificateBytes, keyBytes] = x509.PemConverter.decode(text);
    const certificate = new x509.X509Certificate(certificateBytes);
    const key = await crypto.subtle.importKey('pkcs8', keyBytes, KEY_TYPE, false, ['sign']);
    const digest = Buffer.from(await certificate.getThumbprint('SHA-256')).toString('hex');
    return new Authority(certificate, key, digest.toUpperCase().replace(/..\B/g, '$& '));
  }

  /** What a phone's settings call it. */
  get name(): string {
    return this.certificate.subjectName.getField('CN')[0];
  }

  /** The public certificate alone, in DER. */
  get download(): Buffer {
    return Buffer.from(this.certificate.rawData);
  }

  vouchesFor(hostName: string): boolean {
    const { value } = this.certificate.getExtension(asn1.id_ce_nameConstraints)!;
    const { permittedSubtrees = [] } = AsnConvert.parse(value, asn1.NameConstraints);
    return [...permittedSubtrees].some(({ base }) => base.dNSName === hostName);
  }

  /** A new key, and a server's certificate for `hosts`, which are names and addresses. */
  async certify(hosts: string[]): Promise<ServerCertificate> {
    const keys = await newKeys();
    const certificate = await x509.X509CertificateGenerator.create({
      subject: [{ CN: ['QR Attendance server'] }],
      issuer: this.certificate.subjectName,
      publicKey: keys.publicKey,
      signingKey: this.signingKey,
      signingAlgorithm: KEY_TYPE,
      ...validFor(SERVER_DAYS),
      extensions: [
        new x509.BasicConstraintsExtension(false, undefined, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
        serversOnly(),
        new x509.SubjectAlternativeNameExtension(
          hosts.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
        ),
        await x509.AuthorityKeyIdentifierExtension.create(this.certificate.publicKey),
        await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      ],
    });
    return { cert: certificate.toString('pem'), key: await keyText(keys) };
  }
}
