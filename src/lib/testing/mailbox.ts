import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
  overTls: boolean;
  /** The code, which stands on a line of its own. */
  code: string;
}

export interface Mailbox {
  /** `127.0.0.1:port`. */
  host: string;
  /** Whether it takes messages, turns them away, never answers them, or turns connections away. */
  behaviour: 'accept' | 'refuse' | 'hang' | 'closed';
  received: ReceivedMail[];
  /** For each message left unanswered, a way to turn it away after all. */
  hanging: (() => void)[];
  to: (address: string) => ReceivedMail[];
  close: () => Promise<void>;
}

/** A real SMTP server on a free local port, without TLS or a password unless `options` add them. */
export async function openMailbox(options: SMTPServerOptions = {}): Promise<Mailbox> {
  const server = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(mailbox.behaviour === 'closed' ? new Error('Not in service') : undefined),
    onData(stream, session, done): void {
      simpleParser(stream).then((mail) => {
        if (mailbox.behaviour === 'hang')
          return mailbox.hanging.push(() => done(new Error('Late')));
        if (mailbox.behaviour === 'refuse') return done(new Error('Not accepted'));
        mailbox.received.push({
          ...mail,
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          overTls: session.secure,
          code: /^\d{6}$/m.exec(mail.text ?? '')?.[0] ?? '',
        });
        done();
      }, done);
    },
    ...options,
  });
  // A client that rejects the certificate hangs up, which the server reports as an error.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailbox: Mailbox = {
    host: `127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    behaviour: 'accept',
    received: [],
    hanging: [],
    to: (address) => mailbox.received.filter((mail) => mail.recipients.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}

export function otherThan(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
