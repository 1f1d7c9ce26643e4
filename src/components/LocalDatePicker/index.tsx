import {endOfDay} from 'date-fns/endOfDay';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {DateTimeDialog} from 'components/DateTimeDialog';

/** A day on which no time zone changes its clock. */
const REFERENCE_DATE = '2027-01-13';

interface PickerProps {
  value: string;
  onChange(value: string): void;
  onClose(): void;
}

function createCallbacks({onChange, onClose}: PickerProps, pattern: string) {
  return {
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
  return (
    <DateTimeDialog
      {...createCallbacks(props, 'yyyy-MM-dd')}
      mode="date"
      value={parseISO(props.value)}
      minimumDate={minimum ? parseISO(minimum) : undefined}
      maximumDate={maximum ? endOfDay(parseISO(maximum)) : undefined}
    />
  );
}

/** The platform's time picker for an `HH:mm` value. It is shown while it is mounted. */
export function LocalTimePicker(props: PickerProps) {
  return (
    <DateTimeDialog
      {...createCallbacks(props, 'HH:mm')}
      mode="time"
      value={parseISO(`${REFERENCE_DATE}T${props.value}`)}
    />
  );
}
