import {type Ref, useImperativeHandle, useRef, useState} from 'react';
import {type StyleProp, TextInput, type TextInputProps, View, type ViewStyle} from 'react-native';
import {useScrollIntoView} from 'components/FormScrollView';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTheme} from 'theme';
import {useStyles} from './styles';

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur'> {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  onBlur?(): void;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
  /** From `getFieldProps`: lets the form focus this field when a submit finds it invalid. */
  formRef?: Ref<TextInput>;
}

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="label" color="primaryText">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ref,
  formRef,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const container = useScrollIntoView(isFocused, error);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useImperativeHandle(formRef, () => input.current as TextInput, []);
  return (
    <View ref={container} style={[styles.container, containerStyle]}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        ref={input}
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
