import {View} from 'react-native';
import {Text} from 'components/Text';
import {TextField, type TextFieldProps} from 'components/TextField';
import {BUZZ_LIMITS} from 'data/queries/inbox';
import {countCharacters} from 'forms/fields';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

export function MessageField({error, ...props}: Omit<TextFieldProps, 'label'> & {value: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const limit = BUZZ_LIMITS.message.maxLength;
  const length = countCharacters(props.value);
  const isTooLong = length > limit;
  return (
    <View style={styles.message}>
      <TextField
        multiline
        label={t('buzz.new.message')}
        placeholder={t('buzz.defaultMessage')}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        error={isTooLong ? t('common.validation.tooLong', {limit}) : error}
        style={styles.messageInput}
        {...props}
      />
      <Text variant="caption" color={isTooLong ? 'primaryText' : 'textMuted'} align="right">
        {`${length}/${limit}`}
      </Text>
    </View>
  );
}
