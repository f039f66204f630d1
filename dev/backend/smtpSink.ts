import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../ports';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
  links: string[];
}

export interface SmtpSink {
  port: number;
  stop(): Promise<void>;
}

/** Accepts mail on a free loopback port and passes it to `onMail`. Nothing is delivered. */
export async function startSmtpSink(onMail: (mail: Mail) => void): Promise<SmtpSink> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
        onMail({ recipients, subject, text, links: text.match(/https?:\/\/\S+/g) ?? [] });
        acknowledge();
      }, acknowledge);
    },
  });
  const server = sink.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => sink.close(resolve)),
  };
}
