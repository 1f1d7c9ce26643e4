import {useWindowDimensions, View} from 'react-native';
import {Banner, ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {BoulesIllustration} from 'components/Illustration';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {Wordmark} from 'components/Wordmark';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const {form, errorMessage, hasSessionExpired, isOnline, openRules} = useSignInViewModel();
  return (
    <Screen hasGlow contentStyle={styles.content}>
      {!isKeyboardVisible && !isLargeText && (
        <View style={styles.illustration}>
          <BoulesIllustration height={Math.min(200, height * 0.23)} />
        </View>
      )}
      <View style={styles.introduction}>
        <Wordmark />
        <Text variant="reading" color="textMuted">
          {t('signIn.tagline')}
        </Text>
      </View>
      <OfflineBanner message={t('signIn.offline')} />
      {!isOnline && <Button icon="book" label={t('signIn.readRules')} onPress={openRules} />}
      {hasSessionExpired && <Banner icon="log-in" message={t('common.errors.unauthorized')} />}
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={isOnline ? form.submit : undefined}
        {...form.getFieldProps('email')}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label={t('signIn.sendCode')}
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('signIn.noPassword')}
      </Text>
      <View style={styles.rulesLink}>
        {isOnline && <Button variant="text" label={t('signIn.readRules')} onPress={openRules} />}
      </View>
    </Screen>
  );
}
