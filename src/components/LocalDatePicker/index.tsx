import {endOfDay} from 'date-fns/endOfDay';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useTheme} from 'theme';

/** A day on which no time zone changes its clock. */
const REFERENCE_DATE = '2027-01-13';

interface PickerProps {
  value: string;
  onChange(value: string): void;
  onClose(): void;
}

function useDialogProps({onChange, onClose}: PickerProps, pattern: string) {
  const {t, language} = useTranslation();
  return {
    language,
    colorScheme: useTheme().colorScheme,
    confirmLabel: t('common.done'),
    cancelLabel: t('common.cancel'),
    onCancel: onClose,
    onConfirm(value: Date) {
      onClose();
      onChange(format(value, pattern));
    },
  };
}

/** The platform's date picker for a `yyyy-MM-dd` value. It is shown while it is mounted. */
export function LocalDatePicker({
  minimum,
  maximum,
  ...props
}: PickerProps & {minimum?: string; maximum?: string}) {
  const {DateTimePicker} = useServices();
  return (
    <DateTimePicker
      {...useDialogProps(props, 'yyyy-MM-dd')}
      mode="date"
      value={parseISO(props.value)}
      minimumDate={minimum ? parseISO(minimum) : undefined}
      maximumDate={maximum ? endOfDay(parseISO(maximum)) : undefined}
    />
  );
}

/** The platform's time picker for an `HH:mm` value. It is shown while it is mounted. */
export function LocalTimePicker(props: PickerProps) {
  const {DateTimePicker} = useServices();
  return (
    <DateTimePicker
      {...useDialogProps(props, 'HH:mm')}
      mode="time"
      value={parseISO(`${REFERENCE_DATE}T${props.value}`)}
    />
  );
}
