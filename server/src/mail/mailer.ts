import nodemailer from 'nodemailer';
import type {Config} from '../config.ts';
import {type MailContent, renderMail} from './renderMail.ts';

export interface Mail extends MailContent {
  to: string;
  calendarEvent?: {filename: string; method: string; content: string};
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({smtpUrl, mailFrom}: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        from: mailFrom,
        to: {name: '', address: mail.to},
        subject: mail.subject,
        ...renderMail(mail),
        icalEvent: mail.calendarEvent,
        headers: mail.unsubscribe && {
          'List-Unsubscribe': `<${mail.unsubscribe.url}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        },
      });
    },
  };
}
