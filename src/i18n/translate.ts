import {I18n} from 'i18n-js';
import en from './en';
import fr from './fr';
import nl from './nl';
import type {MessageArguments, MessagePath} from './types';

export const LANGUAGES = ['nl', 'fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];
export type MessageKey = MessagePath<typeof en>;
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...parameters: MessageArguments<typeof en, Key>
) => string;

export const messages = {en, nl, fr};

const i18n = new I18n(messages);
i18n.pluralization.register('fr', (_i18n, count) => [Math.abs(count) < 2 ? 'one' : 'other']);

// The default substitutes one placeholder at a time, so it would also replace "{{name}}" inside a player's text.
i18n.interpolate = (_i18n, message, parameters) =>
  message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(parameters[name]));

export function createTranslate(language: Language): Translate {
  return (key: MessageKey, ...[parameters]: [object?]) =>
    i18n.t(key, {...parameters, locale: language});
}

/** The first of the phone's languages that the app speaks, else English. */
export function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.split('-')[0] === language),
  );
  return matches[0] ?? 'en';
}
