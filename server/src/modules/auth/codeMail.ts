import type {Language} from '../../http/schemas.ts';
import type {MailContent} from '../../mail/renderMail.ts';

const messages = {
  en: {
    subject: 'is your Carreau code',
    heading: 'Your sign-in code',
    paragraphs: [
      'It works once, for the next 10 minutes.',
      "Didn't ask for a code? You can ignore this e-mail.",
    ],
  },
  nl: {
    subject: 'is je Carreau-code',
    heading: 'Je inlogcode',
    paragraphs: [
      'De code werkt één keer en is 10 minuten geldig.',
      'Geen code aangevraagd? Dan kun je deze e-mail negeren.',
    ],
  },
  fr: {
    subject: 'est votre code Carreau',
    heading: 'Votre code de connexion',
    paragraphs: [
      'Il est valable une seule fois, pendant 10 minutes.',
      'Vous n’avez pas demandé de code ? Ignorez cet e-mail.',
    ],
  },
};

export function createCodeMail(code: string, language: Language): MailContent {
  const {subject, heading, paragraphs} = messages[language];
  return {language, subject: `${code} ${subject}`, heading, highlight: code, paragraphs};
}
