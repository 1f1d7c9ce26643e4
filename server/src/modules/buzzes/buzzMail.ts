import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import {nl} from 'date-fns/locale/nl';
import {inLocalTime} from '../../clock.ts';
import type {Language} from '../../http/schemas.ts';
import type {MailContent} from '../../mail/renderMail.ts';
import type {Buzz} from './schemas.ts';

const messages = {
  en: {
    locale: enGB,
    createSubject: (name: string) => `${name} wants to play pétanque`,
    where: 'Where:',
    when: 'When:',
    question: 'Are you in? Answer in the app.',
    open: 'Open the Buzz',
    unsubscribe: 'Stop Buzz e-mails',
  },
  nl: {
    locale: nl,
    createSubject: (name: string) => `${name} wil pétanque spelen`,
    where: 'Waar:',
    when: 'Wanneer:',
    question: 'Doe je mee? Antwoord in de app.',
    open: 'Open de Buzz',
    unsubscribe: 'Geen Buzz-mails meer',
  },
  fr: {
    locale: fr,
    createSubject: (name: string) => `${name} propose une partie de pétanque`,
    where: 'Où\u00a0:',
    when: 'Quand\u00a0:',
    question: 'Vous en êtes\u00a0? Répondez dans l’application.',
    open: 'Ouvrir le Buzz',
    unsubscribe: 'Ne plus recevoir les Buzz par e-mail',
  },
};

export function createBuzzMail(
  {sender, message, location, proposedAt}: Buzz,
  language: Language,
  {buzzUrl, unsubscribeUrl}: {buzzUrl: string; unsubscribeUrl: string},
): MailContent {
  const text = messages[language];
  const subject = text.createSubject(sender.displayName);
  const time =
    proposedAt && format(proposedAt, 'EEEE d MMMM, HH:mm', {locale: text.locale, in: inLocalTime});
  return {
    language,
    subject,
    heading: subject,
    paragraphs: [
      ...(message ? [`“${message}”`] : []),
      ...(location ? [`${text.where} ${location.name}`] : []),
      ...(time ? [`${text.when} ${time}`] : []),
      text.question,
    ],
    action: {label: text.open, url: buzzUrl},
    unsubscribe: {label: text.unsubscribe, url: unsubscribeUrl},
  };
}
