import {TextInput, View} from 'react-native';
import {useScrollIntoView} from 'components/FormScrollView';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {useStyles} from './styles';
import {CODE_LENGTH} from './useVerifyCodeViewModel';

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** Six cells under one transparent input, which receives typing, paste and autofill. */
export function CodeInput({code, error, onChange}: CodeInputProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const container = useScrollIntoView(true, error);
  return (
    <View ref={container} style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}>
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.codeLabel')}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          value={code}
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
