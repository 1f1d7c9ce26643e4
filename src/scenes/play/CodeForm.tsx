import Joi from 'joi';
import {Button} from 'components/Button';
import {TextField} from 'components/TextField';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

const schema = Joi.object({
  code: Joi.string()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .uppercase()
    .pattern(/^[A-Z\d]{12}$/, 'games.play.codeInvalid'),
});

export function CodeForm({
  autoFocus,
  onSubmit,
}: {
  autoFocus?: boolean;
  onSubmit(code: string): void;
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {code: ''},
    schema,
    onSubmit: async ({code}) => onSubmit(code),
  });
  return (
    <>
      <TextField
        label={t('games.play.codeLabel')}
        hint={t('games.play.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={styles.codeInput}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('code')}
      />
      <Button label={t('games.play.findCourt')} onPress={form.submit} />
    </>
  );
}
