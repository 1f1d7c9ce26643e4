import {ErrorBanner} from 'components/Banner';
import {TextField} from 'components/TextField';
import type {Form} from 'forms/useForm';
import {useTranslation} from 'i18n';

export function DisplayNameField({form}: {form: Form<{displayName: string}>}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('signIn.nameLabel')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('displayName')}
      />
      <ErrorBanner message={form.submitErrorMessage} />
    </>
  );
}
