import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {DisplayNameField} from 'components/DisplayNameField';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useSignOut} from 'data/queries/auth';
import {useDisplayNameForm} from 'forms/useDisplayNameForm';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

export function ChooseNameScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const form = useDisplayNameForm();
  const signOut = useSignOut();
  return (
    <Screen
      hasGlow
      contentStyle={styles.content}
      footer={
        <Button
          label={t('signIn.submitName')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Avatar name={form.values.displayName.trim() || null} size={80} />
      <Text role="heading" variant="title">
        {t('signIn.nameTitle')}
      </Text>
      <Text variant="reading" color="textMuted">
        {t('signIn.nameMessage')}
      </Text>
      <DisplayNameField form={form} />
      <Button variant="text" label={t('signIn.useOtherAddress')} onPress={signOut} />
    </Screen>
  );
}
