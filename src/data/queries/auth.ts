import {useMutation} from '@tanstack/react-query';
import {hasErrorCode, useApi} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';

export const RESEND_DELAY_SECONDS = 30;

export function getRetryDelaySeconds(error: unknown): number | undefined {
  return hasErrorCode(error, 'too_many_code_requests')
    ? error.problem.retryAfterSeconds
    : undefined;
}

export function useCodeRequestErrorMessage(): (error: unknown) => string {
  const {t, formatDuration} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return error => {
    const delaySeconds = getRetryDelaySeconds(error);
    return delaySeconds === undefined
      ? getErrorMessage(error)
      : t('signIn.tooManyRequests', {duration: formatDuration(Math.ceil(delaySeconds / 60))});
  };
}

export function useRequestCode() {
  const api = useApi();
  const {language} = useTranslation();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/request-code', {body: {email, language}}),
  });
}

export function useVerifyCode() {
  const api = useApi();
  const {language} = useTranslation();
  const {startSession} = useSession();
  return useMutation({
    mutationFn: async (input: {email: string; code: string}) =>
      startSession(await api.post('/auth/verify', {body: {...input, language}})),
  });
}

/** Signs out on this phone also when the server is unreachable; that session then expires unused. */
export function useSignOut() {
  const api = useApi();
  const {endSession} = useSession();
  return function signOut() {
    api.post('/auth/sign-out').catch(() => {});
    endSession('signed_out');
  };
}
