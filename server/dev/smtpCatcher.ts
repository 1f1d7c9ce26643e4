import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headerLines: string[];
  attachments: {filename?: string; content: string}[];
}

export interface SmtpCatcher {
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** While false, the catcher refuses connections, as an SMTP server does during an outage. */
  isAvailable: boolean;
  stop(): Promise<void>;
}

/** A loopback SMTP server that keeps mail in memory and forwards none. */
export async function startSmtpCatcher(
  port = 0,
  onMail?: (mail: CaughtMail) => void,
): Promise<SmtpCatcher> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(catcher.isAvailable ? undefined : new Error('Service unavailable')),
    async onData(stream, session, callback) {
      const parsed = await simpleParser(stream);
      const mail = {
        to: session.envelope.rcptTo.map(({address}) => address).join(', '),
        subject: parsed.subject ?? '',
        text: parsed.text ?? '',
        html: parsed.html || '',
        headerLines: parsed.headerLines.map(({line}) => line),
        attachments: parsed.attachments.map(({filename, content}) => ({
          filename,
          content: content.toString(),
        })),
      };
      catcher.mails.push(mail);
      onMail?.(mail);
      callback();
    },
  });
  // A sender that disconnects in the middle of a mail is no reason to end the process.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const catcher: SmtpCatcher = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    isAvailable: true,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
  return catcher;
}
