import {createContext, useContext} from 'react';
import {createFormatters} from './formatters';
import {createTranslate, type Language} from './translate';

export {
  type Language,
  LANGUAGES,
  type MessageKey,
  selectLanguage,
  type Translate,
} from './translate';

function createTranslator(language: Language) {
  const t = createTranslate(language);
  return {language, t, ...createFormatters(language, t)};
}

export type Translator = ReturnType<typeof createTranslator>;

export const translators: Record<Language, Translator> = {
  en: createTranslator('en'),
  nl: createTranslator('nl'),
  fr: createTranslator('fr'),
};

export const LanguageContext = createContext<Language>('en');

export function useTranslation(): Translator {
  return translators[useContext(LanguageContext)];
}
