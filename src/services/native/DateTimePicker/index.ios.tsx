import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {darkColors, lightColors} from 'theme/colors';
import {getMaxFontScale, typography} from 'theme/typography';
import type {DateTimePickerProps} from '../../views';

/** Each has a 24-hour clock and starts the week on Monday. */
const LOCALES = {en: 'en-GB', nl: 'nl-NL', fr: 'fr-FR'};

function ActionButton({label, color, onPress}: {label: string; color: string; onPress(): void}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.action, pressed && styles.pressed]}>
      <Text
        maxFontSizeMultiplier={getMaxFontScale(typography.button.fontSize)}
        style={[typography.button, {color}]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** UIDatePicker is an inline view, so it is presented in a sheet with its own buttons. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  const insets = useSafeAreaInsets();
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.container, {backgroundColor: colors.scrim}]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, {backgroundColor: colors.surface, paddingBottom: insets.bottom}]}>
          <NativeDateTimePicker
            style={styles.picker}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={LOCALES[language]}
            themeVariant={colorScheme}
            accentColor={colors.primaryText}
            onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          />
          <View style={styles.actions}>
            <ActionButton label={cancelLabel} color={colors.textMuted} onPress={onCancel} />
            <ActionButton
              label={confirmLabel}
              color={colors.primaryText}
              onPress={() => onConfirm(selectedValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {borderTopLeftRadius: 24, borderTopRightRadius: 24, paddingTop: 12},
  picker: {alignSelf: 'center'},
  actions: {flexDirection: 'row'},
  action: {flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.6},
});
