import type {ReactNode, Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {useStyles} from './styles';

interface SearchFieldProps extends TextInputProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Replaces the search icon. */
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({leading, ...inputProps}: SearchFieldProps) {
  const styles = useStyles();
  const {colors, colorScheme} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      {leading ?? (
        <View style={styles.icon}>
          <Icon name="search" size={20} color="textMuted" />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={80}
        maxFontSizeMultiplier={2}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryText}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </View>
  );
}
