import {useTranslation} from 'i18n';
import {type DateTimePickerProps, useServices} from 'services';
import {useTheme} from 'theme';

/** The platform's date or time picker in the app's language and theme. It is shown while it is mounted. */
export function DateTimeDialog(
  props: Omit<DateTimePickerProps, 'language' | 'colorScheme' | 'confirmLabel' | 'cancelLabel'>,
) {
  const {DateTimePicker} = useServices();
  const {t, language} = useTranslation();
  const {colorScheme} = useTheme();
  return (
    <DateTimePicker
      {...props}
      language={language}
      colorScheme={colorScheme}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
    />
  );
}
