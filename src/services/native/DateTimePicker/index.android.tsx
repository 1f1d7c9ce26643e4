import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../views';

/** The system dialog, which follows the phone's language and theme. */
export function DateTimePicker(props: DateTimePickerProps) {
  const {mode, value, minimumDate, maximumDate, confirmLabel, cancelLabel} = props;
  const confirmValue = useEffectEvent((selectedValue: Date) => props.onConfirm(selectedValue));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: 1,
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelDialog(),
    }),
  );

  // The library's component reopens the dialog when a callback changes, which resets the selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
