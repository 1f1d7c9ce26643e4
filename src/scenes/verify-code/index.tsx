import {ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {CodeInput} from './CodeInput';
import {useStyles} from './styles';
import {useVerifyCodeViewModel} from './useVerifyCodeViewModel';

export function VerifyCodeScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useVerifyCodeViewModel();
  const isWaiting = viewModel.secondsUntilResend > 0;
  const resendButton = (
    <Button
      variant={viewModel.isNewCodeRequired ? 'primary' : 'text'}
      label={
        isWaiting
          ? t('signIn.resendIn', {seconds: viewModel.secondsUntilResend})
          : t('signIn.resend')
      }
      isDisabled={isWaiting || !viewModel.isOnline}
      isLoading={viewModel.isResending}
      onPress={viewModel.resendCode}
    />
  );
  return (
    <Screen
      hasGlow
      header={<Header />}
      contentStyle={styles.content}
      footer={
        viewModel.isNewCodeRequired ? (
          resendButton
        ) : (
          <Button
            label={t('signIn.submitCode')}
            isDisabled={!viewModel.canSubmit}
            isLoading={viewModel.isSubmitting}
            onPress={viewModel.submit}
          />
        )
      }>
      <Text role="heading" variant="title">
        {t('signIn.codeTitle')}
      </Text>
      <Text variant="reading" color="textMuted">
        {t('signIn.codeMessage', {email: viewModel.email})}
      </Text>
      <OfflineBanner message={t('signIn.offline')} />
      <CodeInput
        code={viewModel.code}
        error={viewModel.codeError}
        onChange={viewModel.changeCode}
      />
      <ErrorBanner message={viewModel.resendError} />
      {!viewModel.isNewCodeRequired && resendButton}
    </Screen>
  );
}
