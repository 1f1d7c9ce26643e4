import Joi from 'joi';
import {Keyboard} from 'react-native';
import {
  getRetryDelaySeconds,
  RESEND_DELAY_SECONDS,
  useCodeRequestErrorMessage,
  useRequestCode,
} from 'data/queries/auth';
import {useSession} from 'data/session';
import {useForm} from 'forms/useForm';
import {useIsOnline} from 'hooks/useIsOnline';
import {useStackNavigation} from 'navigation/hooks';

/** The server's rule: the mailbox syntax of RFC 5321 without quoting or IP addresses. */
const EMAIL_PATTERN =
  /^(?=[^@]{1,64}@)[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]{0,61}[a-z\d]$/;
const MAX_EMAIL_LENGTH = 254;

const schema = Joi.object({
  email: Joi.string()
    .trim()
    .lowercase()
    .max(MAX_EMAIL_LENGTH)
    .pattern(EMAIL_PATTERN, 'signIn.emailInvalid'),
});

export function useSignInViewModel() {
  const navigation = useStackNavigation();
  const requestCode = useRequestCode();
  const getErrorMessage = useCodeRequestErrorMessage();
  const form = useForm({
    initialValues: {email: ''},
    schema,
    async onSubmit({email}) {
      // Android reports a keyboard only as it opens, so the next screen would not avoid an open one.
      Keyboard.dismiss();
      const resendDelaySeconds = await requestCode.mutateAsync(email).then(
        () => RESEND_DELAY_SECONDS,
        error => {
          // A code went out moments ago, so the player can still enter it.
          const delaySeconds = getRetryDelaySeconds(error);
          if (delaySeconds !== undefined && delaySeconds <= RESEND_DELAY_SECONDS) {
            return delaySeconds;
          }
          throw error;
        },
      );
      navigation.navigate('VerifyCode', {email, resendDelaySeconds});
    },
  });

  return {
    form,
    errorMessage: form.submitError ? getErrorMessage(form.submitError) : undefined,
    hasSessionExpired: useSession().hasExpired,
    isOnline: useIsOnline(),
    openRules: () => navigation.navigate('RulesOverview'),
  };
}
