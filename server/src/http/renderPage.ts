import {fileURLToPath} from 'node:url';
import type {Request} from 'express';
import {renderTemplate} from '../templates.ts';
import {type Language, languageSchema} from './schemas.ts';

/** Served at /assets: style sheets, fonts and images. */
export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

/** Every string is plain text; the template escapes it. */
export interface MessagePage {
  language: Language;
  heading: string;
  paragraphs: string[];
  /** Shown large below the paragraphs, such as a sticker's code. */
  highlight?: string;
  action?: {label: string; url: string; method?: 'get' | 'post'};
  /** Shown small below the action. */
  footnote?: string;
}

export function renderMessagePage(page: MessagePage): string {
  return renderTemplate('page', page);
}

/** The best match for the request's Accept-Language header, else English. */
export function selectPageLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...languageSchema.options));
}
