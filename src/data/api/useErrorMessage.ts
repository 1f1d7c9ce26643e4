import {useTranslation} from 'i18n';
import {type Language, messages} from 'i18n/translate';
import {ApiError} from './apiError';

/** Looks `code` up in the `errors` of every feature's messages. */
export function translateErrorCode(language: Language, code: string): string {
  const errorTables: Record<string, string>[] = Object.values(messages[language]).map(
    feature => feature.errors,
  );
  return (
    errorTables.find(errors => code in errors)?.[code] ??
    messages[language].common.errors.internal_error
  );
}

/** Returns a function that describes any thrown value in the player's language. */
export function useErrorMessage(): (error: unknown) => string {
  const {language} = useTranslation();
  return error =>
    translateErrorCode(language, error instanceof ApiError ? error.code : 'internal_error');
}
