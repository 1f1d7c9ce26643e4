import {useState} from 'react';
import {useToast} from 'components/Toast';
import {hasErrorCode} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {
  RESEND_DELAY_SECONDS,
  useCodeRequestErrorMessage,
  useRequestCode,
  useVerifyCode,
} from 'data/queries/auth';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {useTranslation} from 'i18n';
import {useRouteParams} from 'navigation/hooks';

export const CODE_LENGTH = 6;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_attempts_exceeded'];

/** Input that does not fit after `currentCode`, typed or pasted, replaces it. */
function extractCode(text: string, currentCode: string): string {
  const digits = text.replace(/\D/g, '');
  const hasOverflow = digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return (hasOverflow ? digits.slice(currentCode.length) : digits).slice(0, CODE_LENGTH);
}

export function useVerifyCodeViewModel() {
  const {email, resendDelaySeconds} = useRouteParams<'VerifyCode'>();
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const getRequestErrorMessage = useCodeRequestErrorMessage();
  const isOnline = useIsOnline();
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const now = useNow(500);
  const [code, setCode] = useState('');
  const [resendTime, setResendTime] = useState(() => Date.now() + resendDelaySeconds * 1000);

  function changeCode(text: string) {
    const digits = extractCode(text, code);
    if (digits === code || verifyCode.isPending) {
      return;
    }
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH && isOnline) {
      verifyCode.mutate({email, code: digits});
    }
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        changeCode('');
        setResendTime(Date.now() + RESEND_DELAY_SECONDS * 1000);
        showToast(t('signIn.resent'));
      },
    });
  }

  return {
    email,
    code,
    changeCode,
    codeError: verifyCode.error ? getErrorMessage(verifyCode.error) : undefined,
    isNewCodeRequired: UNUSABLE_CODE_ERRORS.some(errorCode =>
      hasErrorCode(verifyCode.error, errorCode),
    ),
    // Sending a refused code again would only use up an attempt.
    canSubmit:
      isOnline && code.length === CODE_LENGTH && !hasErrorCode(verifyCode.error, 'code_invalid'),
    isSubmitting: verifyCode.isPending,
    submit: () => verifyCode.mutate({email, code}),
    isOnline,
    secondsUntilResend: Math.min(RESEND_DELAY_SECONDS, Math.ceil((resendTime - now) / 1000)),
    isResending: requestCode.isPending,
    resendError: requestCode.error ? getRequestErrorMessage(requestCode.error) : undefined,
    resendCode,
  };
}
