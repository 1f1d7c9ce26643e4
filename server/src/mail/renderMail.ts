import type {Language} from '../http/schemas.ts';
import {renderTemplate} from '../templates.ts';

interface Link {
  label: string;
  url: string;
}

/** Every string is plain text; the template escapes it. */
export interface MailContent {
  language: Language;
  subject: string;
  heading: string;
  /** Shown large below the heading, such as a sign-in code. */
  highlight?: string;
  paragraphs: string[];
  action?: Link;
  unsubscribe?: Link;
}

export function renderMail(content: MailContent): {text: string; html: string} {
  const links = [content.action, content.unsubscribe].map(
    link => link && `${link.label}: ${link.url}`,
  );
  return {
    text: [content.heading, content.highlight, ...content.paragraphs, ...links]
      .filter(Boolean)
      .join('\n\n'),
    html: renderTemplate('mail', content),
  };
}
